import {useState} from 'react';
import {Linking, View} from 'react-native';
import {Button} from '../../common/controls/Button.js';
import {Chip} from '../../common/controls/Chip.js';
import {ChipRow} from '../../common/controls/ChipRow.js';
import {IconButton} from '../../common/controls/IconButton.js';
import {SectionLabel} from '../../common/display/SectionLabel.js';
import {Text} from '../../common/display/Text.js';
import {Block} from '../../common/layout/Block.js';
import {sizeShift} from '../../utils/hooks/answerText.js';
import {groupBy} from '../../utils/records/groupBy.js';
import {MatchRow} from './MatchRow.js';

// The three lists of Hook Match. `row(hook)` gives the props that their rows share.

const FIRST_OWNED = 3;
const GRADES = {same: 'Same hook', substitute: 'Substitute', close: 'Close match'};
const TOGGLES = {ownedOnly: 'Owned only', barbless: 'Barbless', stillMade: 'Still made'};
const SWAP_KINDS = {
  chart: 'Listed as equal by',
  recipe: 'In a recipe at',
  advice: 'Recommended at',
};

const siteOf = address => address.split('/')[2].replace(/^www\./, '');

export function OwnedList({graded, size, row}) {
  const [showAll, setShowAll] = useState(false);
  const groups = [...groupBy(graded, entry => entry.hook).values()];
  if (!groups.length) return null;
  return (
    <View testID="on-your-bench">
      <SectionLabel inset title="On your bench" note="likeliest first" />
      {(showAll ? groups : groups.slice(0, FIRST_OWNED)).map(entries => {
        const [best] = entries;
        const holdings = entries.filter(({grade}) => grade === best.grade);
        const note =
          GRADES[best.grade] ?? (holdings.length > 1 ? 'one size off' : sizeShift(best, size));
        return (
          <MatchRow
            key={best.hook.id}
            {...row(best.hook)}
            size={null}
            holdings={holdings}
            note={note}
          />
        );
      })}
      {!showAll && groups.length > FIRST_OWNED ? (
        <Button kind="plain" label={`Show all ${groups.length}`} onPress={() => setShowAll(true)} />
      ) : null}
    </View>
  );
}

export function NearestList({nearest, filters, onFilter, row}) {
  return (
    <View testID="nearest">
      <SectionLabel inset title="Nearest in the chart" note="score 0 is alike" />
      <Block tight>
        <ChipRow scrolls>
          {Object.entries(TOGGLES).map(([name, label]) => (
            <Chip
              key={name}
              role="checkbox"
              label={label}
              selected={filters[name]}
              onPress={() => onFilter({...filters, [name]: !filters[name]})}
            />
          ))}
        </ChipRow>
        {nearest.length ? null : <Text tone="muted">No hook passes these filters.</Text>}
      </Block>
      {nearest.map(({hook, score}) => (
        <MatchRow key={hook.id} {...row(hook)} note={`Score ${score}`} />
      ))}
    </View>
  );
}

export function SwapList({swaps, row}) {
  if (!swaps.length) return null;
  return (
    <View testID="swaps">
      <SectionLabel inset title="Tiers also use" note="published swaps" />
      {swaps.map(({hook, kind, source}) => (
        <MatchRow
          key={hook.id}
          {...row(hook)}
          accessory={
            <IconButton
              icon="open-in-new"
              label={`Open ${siteOf(source)}`}
              onPress={() => Linking.openURL(source)}
            />
          }>
          <Text variant="detail" tone="muted">
            {SWAP_KINDS[kind]} {siteOf(source)}
          </Text>
        </MatchRow>
      ))}
    </View>
  );
}
