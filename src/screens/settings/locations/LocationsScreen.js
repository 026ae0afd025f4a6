import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button} from '../../../common/controls/Button.js';
import {IconButton} from '../../../common/controls/IconButton.js';
import {Text} from '../../../common/display/Text.js';
import {Block} from '../../../common/layout/Block.js';
import {List} from '../../../common/layout/List.js';
import {Row} from '../../../common/layout/Row.js';
import {selectPlaceCounts, selectPlaces} from '../../../store/locations/selectors.js';
import {counted} from '../../../utils/text/phrases.js';
import {DetailPage} from '../../navigation/DetailPage.js';
import {DeleteLocationSheet} from './DeleteLocationSheet.js';
import {LocationNameSheet} from './LocationNameSheet.js';

const onlyOneNote = (
  <Block>
    <Text tone="muted">
      Add each drawer, box or travel kit, and the app can say where a material is and what one kit
      can tie. The last location cannot be deleted.
    </Text>
  </Block>
);

export function LocationsScreen() {
  const places = useSelector(selectPlaces);
  const counts = useSelector(selectPlaceCounts);
  const [naming, setNaming] = useState(null);
  const [deleting, setDeleting] = useState(null);
  const onlyOne = places.length === 1;

  const renderPlace = ({item: place}) => (
    <Row
      accessory={
        <>
          <IconButton
            icon="pencil-outline"
            label={`Rename ${place.name}`}
            onPress={() => setNaming({place})}
          />
          <IconButton
            icon="trash-can-outline"
            label={`Delete ${place.name}`}
            disabled={onlyOne}
            onPress={() => setDeleting(place)}
          />
        </>
      }>
      <Text bold>{place.name}</Text>
      <Text variant="detail" tone="muted">
        {counted(counts.get(place.id) ?? 0, 'material')}
      </Text>
    </Row>
  );

  return (
    <DetailPage
      title="Locations"
      footer={<Button icon="plus" label="Add location" onPress={() => setNaming({})} />}>
      <List
        data={places}
        renderItem={renderPlace}
        ListFooterComponent={onlyOne ? onlyOneNote : null}
      />
      {naming ? <LocationNameSheet place={naming.place} onClose={() => setNaming(null)} /> : null}
      {deleting ? <DeleteLocationSheet place={deleting} onClose={() => setDeleting(null)} /> : null}
    </DetailPage>
  );
}
