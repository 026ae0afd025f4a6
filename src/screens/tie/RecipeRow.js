import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import {Icon} from '../../common/display/Icon.js';
import {StatusBadge} from '../../common/display/StatusBadge.js';
import {Text} from '../../common/display/Text.js';
import {Row} from '../../common/layout/Row.js';
import {linkLine} from '../../store/patterns/editPatterns.js';
import {selectBench} from '../../store/patterns/selectors.js';
import {sizedName} from '../../utils/hooks/answerText.js';
import {describeDifference} from '../../utils/hooks/difference.js';
import {materialLabel} from '../../utils/materials/describe.js';
import {formatStock} from '../../utils/materials/quantity.js';
import {twinGroups} from '../../utils/materials/twins.js';
import {needLabel} from '../../utils/patterns/lines.js';
import {checkLine} from '../../utils/patterns/readiness.js';
import {nameFits} from '../../utils/patterns/supply.js';
import {capitalised} from '../../utils/text/phrases.js';
import {OwnedAnswer} from '../hooks/OwnedAnswer.js';
import {LinkSuggestions} from './LinkSuggestions.js';

const STATES = {have: 'Have', substitute: 'Substitute owned', missing: 'Missing'};

function whatMeetsIt({need, materials, substitute}, placeOf) {
  if (substitute) {
    const {hook, wanted, size} = substitute;
    const difference = describeDifference(wanted, hook);
    return `${sizedName(hook, size)}, ${formatStock(substitute.materials, placeOf)}. ${capitalised(difference)}`;
  }
  if (need.kind !== 'text') return formatStock(materials, placeOf);
  const [item] = twinGroups(materials.slice(0, 1), materials);
  return `${materialLabel(materials[0])}, ${formatStock(item.materials, placeOf)}`;
}

export function RecipeRow({line, placeId}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const bench = useSelector(selectBench);
  const check = checkLine(bench, line, placeId);
  const {need, state} = check;
  const elsewhere = state === 'missing' && bench.supply(need);
  const needsHook = state !== 'have' && need.hookId;
  // Colour and size alone can meet a line with the wrong thing: brown marabou for brown biots.
  const canLink = need.kind === 'text' && !bench.supply(need).some(each => nameFits(need, each));

  return (
    <Row
      testID="line"
      trailing={needsHook ? <Icon name="chevron-right" tone="action" /> : null}
      footer={
        canLink && (
          <LinkSuggestions
            text={need}
            limit={1}
            onLink={material => dispatch(linkLine(line, material))}
          />
        )
      }
      onPress={
        needsHook
          ? () => navigation.push('HookMatch', {hookId: need.hookId, size: need.hookSize})
          : undefined
      }>
      <Text variant="detail" tone="muted">
        {line.role}
        {line.quantityNeeded === 1 ? '' : ` ×${line.quantityNeeded}`}
      </Text>
      <Text bold>{capitalised(needLabel(need, bench.catalogue))}</Text>
      <StatusBadge status={state} label={STATES[state]} />
      {state === 'missing' ? null : (
        <Text variant="detail">{whatMeetsIt(check, bench.placeOf)}</Text>
      )}
      {elsewhere?.length ? (
        <Text variant="detail">
          Elsewhere: {whatMeetsIt({need, materials: elsewhere}, bench.placeOf)}
        </Text>
      ) : null}
      {needsHook && elsewhere?.length === 0 ? (
        <OwnedAnswer hookId={need.hookId} size={need.hookSize} />
      ) : null}
    </Row>
  );
}
