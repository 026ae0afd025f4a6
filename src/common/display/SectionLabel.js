import {View} from 'react-native';
import {space} from '../../theme/spacing.js';
import {themedStyles} from '../../theme/useTheme.js';
import {Text} from './Text.js';

/** A heading framed like the label on a drawer. `inset` gives it a list's margins. */
export function SectionLabel({title, note, inset}) {
  const styles = useStyles();
  return (
    <View style={[styles.line, inset && styles.inset]}>
      <View style={styles.frame}>
        <Text role="heading" aria-level={2} variant="detail" bold>
          {title}
        </Text>
      </View>
      {note ? (
        <Text variant="detail" tone="muted" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm},
  inset: {paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.sm},
  frame: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: 2,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  note: {flexShrink: 1},
}));
