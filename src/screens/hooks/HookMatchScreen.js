import {useDeferredValue, useMemo, useState} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '../../common/controls/Button.js';
import {ButtonRow} from '../../common/controls/ButtonRow.js';
import {EmptyState} from '../../common/display/EmptyState.js';
import {Block} from '../../common/layout/Block.js';
import {useLayout} from '../../theme/useLayout.js';
import {hookMatch} from '../../utils/hooks/hookMatch.js';
import {hookMaterialDraft, hookName} from '../../utils/hooks/names.js';
import {sizeKey} from '../../utils/hooks/sizes.js';
import {DetailPage} from '../navigation/DetailPage.js';
import {useAdd} from '../navigation/useAdd.js';
import {NearestList, OwnedList, SwapList} from './MatchLists.js';
import {OverlaySheet} from './OverlaySheet.js';
import {OwnedAnswer} from './OwnedAnswer.js';
import {SizePicker} from './SizePicker.js';
import {SourceHook} from './SourceHook.js';
import {useHookQuestion} from './useHookQuestion.js';

export function HookMatchScreen({navigation, route: {params}}) {
  const {largeText} = useLayout();
  const [size, setSize] = useState(sizeKey(params.size) || null);
  const [filters, setFilters] = useState({});
  const [overlaid, setOverlaid] = useState(null);
  const add = useAdd('material', navigation.push);
  const question = useHookQuestion(params.hookId, size);
  const {hook: source, owned} = question;
  const match = useMemo(
    () => question.hook && hookMatch({...question, filters}),
    [question, filters],
  );
  // The verdict is drawn first, and the rows below the fold follow.
  const listsAreDue = useDeferredValue(true, false);

  if (!source) {
    return (
      <DetailPage title="Hook Match">
        <EmptyState
          icon="sync"
          title="This hook has not arrived yet"
          message="It was described on another device. Sync to fetch it."
        />
      </DetailPage>
    );
  }

  const own = hook => add(hookMaterialDraft(hook, size));
  const row = hook => ({
    source,
    size,
    hook,
    holdings: owned.get(hook.id),
    onPress: () => setOverlaid(hook),
  });

  return (
    <DetailPage title={hookName(source)}>
      <ScrollView>
        <Block tight>
          <OwnedAnswer variant={largeText ? 'body' : 'title'} hookId={source.id} size={size} />
          <SizePicker hook={source} size={size} onChange={setSize} />
          <SourceHook hook={source} holdings={owned.get(source.id)} />
          <ButtonRow>
            <Button kind="secondary" label="I own this" onPress={() => own(source)} />
            <Button
              kind="secondary"
              label={source.own ? 'Edit ratings' : 'Correct ratings'}
              onPress={() => navigation.push('HookEditor', {hookId: source.id})}
            />
          </ButtonRow>
        </Block>
        <OwnedList graded={match.graded} size={size} row={row} />
        {listsAreDue && source.rated ? (
          <NearestList nearest={match.nearest} filters={filters} onFilter={setFilters} row={row} />
        ) : null}
        {listsAreDue ? <SwapList swaps={match.swaps} row={row} /> : null}
        <Block tight>
          <Button
            kind="plain"
            label="About this chart"
            onPress={() => navigation.push('AboutChart')}
          />
        </Block>
      </ScrollView>
      {overlaid ? (
        <OverlaySheet
          source={source}
          hook={overlaid}
          size={size}
          onOwn={own}
          onClose={() => setOverlaid(null)}
        />
      ) : null}
    </DetailPage>
  );
}
