import {KeyboardAvoidingView, Modal, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, space} from '../../theme/spacing.js';
import {useLayout} from '../../theme/useLayout.js';
import {themedStyles} from '../../theme/useTheme.js';
import {IconButton} from '../controls/IconButton.js';
import {Header} from './Header.js';

/**
 * A modal panel, shown for as long as it is mounted: at the foot of a phone, in the middle of a
 * tablet. `tall` keeps its height while a search inside it changes the number of rows.
 */
export function Sheet({title, tall, onClose, children}) {
  const styles = useStyles();
  const {twoPanes} = useLayout();
  const insets = useSafeAreaInsets();
  const close = <IconButton icon="close" label="Close" onPress={onClose} />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, twoPanes && styles.centred, {paddingTop: insets.top + space.md}]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View
          style={[
            styles.sheet,
            tall && styles.tall,
            twoPanes ? styles.floating : {paddingBottom: insets.bottom},
          ]}>
          <Header title={title} actions={close} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  centred: {justifyContent: 'center'},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.form,
    overflow: 'hidden',
    borderTopLeftRadius: sizes.corner,
    borderTopRightRadius: sizes.corner,
    backgroundColor: palette.page,
  },
  tall: {flexGrow: 1},
  floating: {marginBottom: space.md, borderRadius: sizes.corner},
}));
