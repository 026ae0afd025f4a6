import {shallowEqual, useSelector} from 'react-redux';
import {ConfirmSheet} from '../../../common/layout/ConfirmSheet.js';
import {selectPatternNamesUsing} from '../../../store/patterns/selectors.js';
import {listed} from '../../../utils/text/phrases.js';

export function DeleteMaterialSheet({material, onConfirm, onCancel}) {
  const patterns = useSelector(state => selectPatternNamesUsing(state, material.id), shallowEqual);
  const inRecipes = patterns.length ? ` Its line in ${listed(patterns)} stays, as text.` : '';
  return (
    <ConfirmSheet
      title={`Delete ${material.name}?`}
      message={`If it has only run out, set its quantity to 0 and it joins your shopping list.${inRecipes}`}
      confirmLabel="Delete material"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
