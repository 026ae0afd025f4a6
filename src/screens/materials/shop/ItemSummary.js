import {useSelector} from 'react-redux';
import {StatusBadge} from '../../../common/display/StatusBadge.js';
import {Text} from '../../../common/display/Text.js';
import {selectPlaceOf} from '../../../store/locations/selectors.js';
import {materialDetail} from '../../../utils/materials/describe.js';
import {formatStock} from '../../../utils/materials/quantity.js';
import {listed} from '../../../utils/text/phrases.js';
import {StoredPhoto} from '../../photos/StoredPhoto.js';

// An item is one material in all the places that it is kept: `{key, materials, inStock}`.

export function ItemPhoto({item: {materials}, size}) {
  const photoKey = materials.find(material => material.photoKey)?.photoKey;
  return <StoredPhoto photoKey={photoKey} size={size} label={materials[0].name} />;
}

export function ItemName({item: {materials}}) {
  const detail = materialDetail(materials[0]);
  return (
    <>
      <Text bold>{materials[0].name}</Text>
      {detail ? <Text variant="detail">{detail}</Text> : null}
    </>
  );
}

/** `headline` is for the item that a verdict is about, whose card already has the icon. */
export function ItemStock({item: {materials, inStock}, headline}) {
  const placeOf = useSelector(selectPlaceOf);
  const placeNames = [...new Set(materials.map(({locationId}) => placeOf(locationId).name))];
  const stock = inStock ? formatStock(materials, placeOf) : `None left in ${listed(placeNames)}`;
  if (headline) return <Text variant="title">{stock}</Text>;
  if (!inStock) return <StatusBadge status="missing" label={stock} />;
  return (
    <Text variant="detail" bold tone="muted">
      {stock}
    </Text>
  );
}
