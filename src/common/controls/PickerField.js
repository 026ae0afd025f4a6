import {Pressable} from 'react-native';
import {Icon} from '../display/Icon.js';
import {Text} from '../display/Text.js';
import {useInputStyles} from './inputStyles.js';
import {Labelled} from './Labelled.js';

/** Looks like a Field and shows a choice; pressing it opens whatever makes the choice. */
export function PickerField({label, value, placeholder = 'Choose', error, hint, style, onPress}) {
  const styles = useInputStyles();
  return (
    <Labelled label={label} error={error} hint={hint} style={style}>
      <Pressable
        role="button"
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={({pressed}) => [styles.box, error && styles.invalid, pressed && styles.pressed]}>
        <Text tone={value ? 'ink' : 'muted'} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" tone="action" style={styles.trailing} />
      </Pressable>
    </Labelled>
  );
}
