import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme/spacing.js';

/** Buttons that share a line, and stack when their labels no longer fit. */
export function ButtonRow({children}) {
  return (
    <View style={styles.row}>
      {Children.map(children, child => (child ? <View style={styles.cell}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  cell: {flexGrow: 1, maxWidth: '100%'},
});
