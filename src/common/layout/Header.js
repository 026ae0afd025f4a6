import {StyleSheet, View} from 'react-native';
import {sizes, space} from '../../theme/spacing.js';
import {Text} from '../display/Text.js';

export function Header({title, leading, actions}) {
  return (
    <View style={[styles.header, leading && styles.withLeading]}>
      {leading}
      <Text role="heading" aria-level={1} variant="title" style={styles.title}>
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.row,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  withLeading: {paddingLeft: space.xs},
  title: {flex: 1},
  actions: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
});
