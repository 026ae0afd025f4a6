import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Field} from '../../../common/controls/Field.js';
import {ConfirmSheet} from '../../../common/layout/ConfirmSheet.js';
import {addPlace, renamePlace} from '../../../store/locations/editPlaces.js';

/** Renames `place`, or without one adds a location and gives its id to `onAdded`. */
export function LocationNameSheet({place, onAdded, onClose}) {
  const dispatch = useDispatch();
  const [name, setName] = useState(place?.name ?? '');
  const [error, setError] = useState(null);

  const save = () => {
    const result = dispatch(place ? renamePlace(place, name) : addPlace(name));
    if (!result.ok) return setError(result.errors.name);
    if (!place) onAdded?.(result.record.id);
    onClose();
  };

  return (
    <ConfirmSheet
      title={place ? 'Rename location' : 'New location'}
      kind="primary"
      confirmLabel="Save location"
      onConfirm={save}
      onCancel={onClose}>
      <Field
        label="Location name"
        placeholder="Top drawer, Travel kit…"
        autoFocus
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={save}
      />
    </ConfirmSheet>
  );
}
