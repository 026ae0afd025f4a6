import {useNavigation} from '@react-navigation/native';
import {materialLabel} from '../../../utils/materials/describe.js';
import {ItemName, ItemPhoto, ItemStock} from './ItemSummary.js';
import {ShopRow} from './ShopRow.js';

export function ItemRow({item, action, children}) {
  const navigation = useNavigation();
  const [material] = item.materials;
  return (
    <ShopRow
      action={action}
      subject={materialLabel(material)}
      leading={<ItemPhoto item={item} size={56} />}
      onPress={() => navigation.push('MaterialEditor', {materialId: material.id})}>
      <ItemName item={item} />
      <ItemStock item={item} />
      {children}
    </ShopRow>
  );
}
