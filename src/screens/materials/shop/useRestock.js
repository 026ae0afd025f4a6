import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useToast} from '../../../common/display/Toast.js';
import {adjustQuantity} from '../../../store/materials/editMaterials.js';
import {materialLabel} from '../../../utils/materials/describe.js';
import {formatQuantity} from '../../../utils/materials/quantity.js';
import {isSoldByCount} from '../../../utils/materials/restock.js';
import {BoughtSheet} from './BoughtSheet.js';

/**
 * "Bought it" for an owned item: one tap where there is nothing to ask, else a sheet, which the
 * screen renders as `question`. Either way it can be undone.
 */
export function useRestock(query) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [asking, setAsking] = useState(null);

  /** Returns why it could not be added, if it could not. */
  const add = (material, amount) => {
    const result = dispatch(adjustQuantity(material.id, amount));
    if (!result.ok) return result.errors.quantity;
    setAsking(null);
    showToast({
      message: `Added ${formatQuantity(amount, material.unit)} to ${materialLabel(material)}`,
      action: {label: 'Undo', onPress: () => dispatch(adjustQuantity(material.id, -amount))},
    });
  };

  const restock = item => {
    const [material, ...elsewhere] = item.materials;
    if (elsewhere.length || isSoldByCount(material) || add(material, 1)) setAsking(item);
  };

  const question = asking && (
    <BoughtSheet item={asking} query={query} onAdd={add} onClose={() => setAsking(null)} />
  );
  return {restock, question};
}
