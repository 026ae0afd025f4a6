import {StyleSheet, View} from 'react-native';
import {Notice} from '../../../common/display/Notice.js';
import {Text} from '../../../common/display/Text.js';
import {space} from '../../../theme/spacing.js';
import {useLayout} from '../../../theme/useLayout.js';
import {ItemName, ItemPhoto, ItemStock} from './ItemSummary.js';

const LOOKS = {
  have: {status: 'have', title: 'You have this'},
  out: {status: 'missing', icon: 'basket-remove-outline', title: 'You’ve run out'},
  similar: {status: 'substitute', title: 'Something similar'},
  none: {status: 'missing', title: 'Not in your stash'},
  new: {status: 'neutral', icon: 'barcode', title: 'New barcode'},
  refused: {status: 'neutral', icon: 'help-circle-outline', title: 'Can’t check that'},
  typing: {status: 'neutral', icon: 'dots-horizontal-circle-outline', title: 'Keep typing'},
};

/** The one answer. `item` is what it is about, when that is a single thing. */
export function ShopVerdict({verdict, item, message, children}) {
  const {largeText} = useLayout();
  return (
    <Notice testID="verdict" variant={largeText ? 'title' : 'verdict'} {...LOOKS[verdict]}>
      {message ? <Text bold={verdict === 'similar'}>{message}</Text> : null}
      {item ? (
        <>
          <ItemStock headline item={item} />
          <View style={styles.item}>
            <ItemPhoto item={item} size={72} />
            <View style={styles.name}>
              <ItemName item={item} />
            </View>
          </View>
        </>
      ) : null}
      {children}
    </Notice>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  name: {flex: 1},
});
