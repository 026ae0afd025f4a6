import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Chip} from '../../common/controls/Chip.js';
import {ChipRow} from '../../common/controls/ChipRow.js';
import {Labelled} from '../../common/controls/Labelled.js';
import {PermissionDenied} from '../../common/display/PermissionDenied.js';
import {pickPhoto} from '../../store/photos/photos.js';
import {StoredPhoto} from './StoredPhoto.js';

export function PhotoField({value, onChange}) {
  const dispatch = useDispatch();
  const [{denied, error}, setTrouble] = useState({});

  const pick = async (source, permission) => {
    const result = await dispatch(pickPhoto(source)).catch(failure => ({error: failure.message}));
    setTrouble({denied: result.denied && permission, error: result.error});
    if (result.key) onChange(result.key);
  };

  return (
    <Labelled label="Photo" error={error}>
      <StoredPhoto photoKey={value} label="this item" />
      <ChipRow>
        <Chip
          icon="camera-outline"
          label="Take photo"
          onPress={() => pick('camera', 'the camera')}
        />
        <Chip
          icon="image-outline"
          label="Choose photo"
          onPress={() => pick('library', 'your photos')}
        />
        {value ? (
          <Chip icon="close" label="Remove photo" onPress={() => onChange(undefined)} />
        ) : null}
      </ChipRow>
      {denied ? <PermissionDenied what={denied} /> : null}
    </Labelled>
  );
}
