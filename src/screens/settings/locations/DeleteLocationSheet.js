import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {SelectField} from '../../../common/controls/Select.js';
import {ConfirmSheet} from '../../../common/layout/ConfirmSheet.js';
import {deletePlace} from '../../../store/locations/editPlaces.js';
import {selectPlaceOptions} from '../../../store/locations/selectors.js';

export function DeleteLocationSheet({place, onClose}) {
  const dispatch = useDispatch();
  const others = useSelector(selectPlaceOptions).filter(({value}) => value !== place.id);
  const [intoId, setIntoId] = useState(others.length === 1 ? others[0].value : null);
  const [error, setError] = useState(null);

  const confirm = () => {
    const result = dispatch(deletePlace(place, intoId));
    if (result.ok) onClose();
    else setError(result.errors.movedTo);
  };

  return (
    <ConfirmSheet
      title={`Delete ${place.name}?`}
      confirmLabel="Delete location"
      onConfirm={confirm}
      onCancel={onClose}>
      <SelectField
        label="Move its materials to"
        options={others}
        value={intoId}
        error={intoId ? null : error}
        onChange={setIntoId}
      />
    </ConfirmSheet>
  );
}
