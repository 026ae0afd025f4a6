import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../../theme/spacing.js';

/** Chips that wrap or, with `scrolls`, keep to one line that runs to the screen's edges. */
export function ChipRow({scrolls, children, ...viewProps}) {
  if (!scrolls) {
    return (
      <View style={[styles.row, styles.wraps]} {...viewProps}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.row, styles.scrolled]}
      {...viewProps}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.sm},
  wraps: {flexWrap: 'wrap'},
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md},
  scrolled: {paddingHorizontal: space.md},
});
