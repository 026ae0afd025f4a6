import {StyleSheet, View} from 'react-native';
import {space} from '../../theme/spacing.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';

/** Says what is not here and what to do next. Its children are the buttons that do it. */
export function EmptyState({icon, title, message, children}) {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={56} tone="copper" style={styles.icon} />
      <Text variant="title" centred>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" centred>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
    gap: space.sm,
  },
  icon: {alignSelf: 'center'},
  actions: {marginTop: space.sm, gap: space.sm},
});
