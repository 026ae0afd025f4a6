import {StyleSheet, View} from 'react-native';
import {sizes, space} from '../../theme/spacing.js';
import {statuses} from '../../theme/statuses.js';
import {usePalette} from '../../theme/useTheme.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';

/**
 * A message in icon, word and colour, which screen readers announce. `variant` is the title's
 * step of the type scale: "verdict" or "title" for the answer that heads a screen.
 */
export function Notice({status = 'neutral', icon, title, variant = 'body', children, testID}) {
  const palette = usePalette();
  const look = statuses[status];
  const colours = {backgroundColor: palette[look.wash], borderColor: palette[look.tone]};
  return (
    <View role="status" aria-live="polite" testID={testID} style={[styles.notice, colours]}>
      <View style={styles.heading}>
        <Icon name={icon ?? look.icon} size={variant === 'body' ? 24 : 32} tone={look.tone} />
        <Text variant={variant} bold tone={look.tone} style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {padding: space.md, gap: space.sm, borderWidth: 1, borderRadius: sizes.corner},
  heading: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  title: {flex: 1},
});
