import {StyleSheet, View} from 'react-native';
import {space} from '../../theme/spacing.js';

/** The page's margins around whatever is not a list row. `tight` suits controls above a list. */
export function Block({tight, style, children}) {
  return <View style={[styles.block, tight && styles.tight, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  block: {padding: space.md, gap: space.md},
  tight: {paddingVertical: space.sm, gap: space.sm},
});
