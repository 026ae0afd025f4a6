import {useSelector} from 'react-redux';
import {EmptyState} from '../../../common/display/EmptyState.js';
import {SectionLabel} from '../../../common/display/SectionLabel.js';
import {StatusBadge} from '../../../common/display/StatusBadge.js';
import {Text} from '../../../common/display/Text.js';
import {List} from '../../../common/layout/List.js';
import {selectShoppingList} from '../../../store/materials/selectors.js';
import {listed} from '../../../utils/text/phrases.js';
import {ItemRow} from './ItemRow.js';
import {ShopRow} from './ShopRow.js';

const nothingToBuy = (
  <EmptyState
    icon="basket-check-outline"
    title="Nothing on your shopping list"
    message="Type or scan what a packet says to see whether you have it. Whatever runs out, or a pattern is missing, is listed here."
  />
);

const section = (heading, entries) =>
  entries.length ? [{key: heading, heading, count: entries.length}, ...entries] : [];

function NeededFor({patternNames}) {
  if (!patternNames.length) return null;
  return (
    <Text variant="detail" tone="muted">
      For {listed(patternNames)}
    </Text>
  );
}

export function ShoppingList({itemAction, onAdd}) {
  const {runOut, needs} = useSelector(selectShoppingList);
  const entries = [...section('Run out', runOut), ...section('Missing from patterns', needs)];

  const renderEntry = ({item: entry}) => {
    if (entry.heading) {
      return <SectionLabel inset title={entry.heading} note={String(entry.count)} />;
    }
    if (entry.materials) {
      return (
        <ItemRow item={entry} action={itemAction(entry)}>
          <NeededFor patternNames={entry.patternNames} />
        </ItemRow>
      );
    }
    return (
      <ShopRow
        subject={entry.label}
        action={{label: 'Bought it', onPress: () => onAdd(entry.draft)}}>
        <Text bold>{entry.label}</Text>
        <NeededFor patternNames={entry.patternNames} />
        {entry.hasSubstitute ? <StatusBadge status="substitute" label="Substitute owned" /> : null}
      </ShopRow>
    );
  };

  return (
    <List
      testID="shopping-list"
      data={entries}
      initialNumToRender={8}
      renderItem={renderEntry}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={nothingToBuy}
    />
  );
}
