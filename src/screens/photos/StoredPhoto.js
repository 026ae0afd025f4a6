import {useEffect, useState} from 'react';
import {Image, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Icon} from '../../common/display/Icon.js';
import {watchPhoto} from '../../store/photos/photos.js';
import {sizes} from '../../theme/spacing.js';
import {themedStyles} from '../../theme/useTheme.js';

function Photo({photoKey, size, label}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const [uri, setUri] = useState(null);
  useEffect(() => dispatch(watchPhoto(photoKey, setUri)), [dispatch, photoKey]);
  const frame = [styles.frame, size ? {width: size, height: size} : styles.wide];
  if (uri) {
    return (
      <Image
        testID="photo"
        accessibilityLabel={`Photo of ${label}`}
        source={{uri}}
        resizeMode={size ? 'cover' : 'contain'}
        style={frame}
      />
    );
  }
  return (
    <View role="img" aria-label="Photo not on this device yet" style={frame}>
      <Icon name="image-sync-outline" tone="muted" />
    </View>
  );
}

/** A square thumbnail of `size`, or without one the whole photo. Nothing without a key. */
export const StoredPhoto = props =>
  props.photoKey ? <Photo key={props.photoKey} {...props} /> : null;

const useStyles = themedStyles(palette => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.corner,
    backgroundColor: palette.pressed,
  },
  wide: {width: '100%', height: 220},
}));
