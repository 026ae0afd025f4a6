import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../common/controls/Button.js';
import {IconButton} from '../../common/controls/IconButton.js';
import {EmptyState} from '../../common/display/EmptyState.js';
import {Text} from '../../common/display/Text.js';
import {Block} from '../../common/layout/Block.js';
import {ConfirmSheet} from '../../common/layout/ConfirmSheet.js';
import {List} from '../../common/layout/List.js';
import {deletePattern} from '../../store/patterns/editPatterns.js';
import {selectLinesByPattern} from '../../store/patterns/selectors.js';
import {selectTable} from '../../store/records/selectors.js';
import {inRecipeOrder} from '../../utils/patterns/lines.js';
import {DetailPage} from '../navigation/DetailPage.js';
import {StoredPhoto} from '../photos/StoredPhoto.js';
import {PatternBadge} from './PatternBadge.js';
import {RecipeRow} from './RecipeRow.js';
import {usePlaceFilter} from './usePlaceFilter.js';

export function PatternDetailScreen({navigation, route: {params}}) {
  const {patternId} = params;
  const dispatch = useDispatch();
  const pattern = useSelector(state => selectTable.pattern(state)[patternId]);
  const lines = useSelector(selectLinesByPattern).get(patternId);
  const [placeId, placeFilter] = usePlaceFilter(params.placeId);
  const [deleting, setDeleting] = useState(false);

  if (!pattern || pattern.deleted) {
    return (
      <DetailPage title="Pattern">
        <EmptyState icon="feather" title="This pattern has been deleted" />
      </DetailPage>
    );
  }

  const remove = () => {
    navigation.goBack();
    dispatch(deletePattern(patternId));
  };

  const header = (
    <Block tight>
      <StoredPhoto photoKey={pattern.photoKey} label={pattern.name} />
      <PatternBadge patternId={patternId} placeId={placeId} />
      {placeFilter}
    </Block>
  );
  const footer = (
    <Block>
      {pattern.notes ? <Text selectable>{pattern.notes}</Text> : null}
      <Button kind="danger" label="Delete" onPress={() => setDeleting(true)} />
    </Block>
  );

  return (
    <DetailPage
      title={pattern.name}
      actions={
        <IconButton
          icon="pencil-outline"
          label="Edit"
          onPress={() => navigation.push('PatternEditor', {patternId})}
        />
      }>
      <List
        data={inRecipeOrder(pattern, lines)}
        renderItem={({item}) => <RecipeRow line={item} placeId={placeId} />}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      {deleting ? (
        <ConfirmSheet
          title={`Delete ${pattern.name}?`}
          message="Your materials stay as they are."
          confirmLabel="Delete pattern"
          onConfirm={remove}
          onCancel={() => setDeleting(false)}
        />
      ) : null}
    </DetailPage>
  );
}
