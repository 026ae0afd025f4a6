import {StyleSheet, View} from 'react-native';
import {space} from '../../theme/spacing.js';
import {statuses} from '../../theme/statuses.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';

export function StatusBadge({status, icon, label}) {
  const look = statuses[status];
  return (
    <View style={styles.badge}>
      <Icon name={icon ?? look.icon} size={20} tone={look.tone} style={styles.icon} />
      <Text variant="detail" bold tone={look.tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {flexDirection: 'row', gap: space.xs, flexShrink: 1},
  icon: {alignSelf: 'center'},
  label: {flexShrink: 1},
});
