import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {MAX_FONT_SCALE} from '../../theme/typography.js';
import {usePalette} from '../../theme/useTheme.js';
import {Icon} from '../display/Icon.js';
import {useInputStyles} from './inputStyles.js';

/** The bordered text input inside a Field or a SearchField. */
export function InputBox({label, icon, invalid, trailing, onFocus, onBlur, ...inputProps}) {
  const styles = useInputStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {icon ? <Icon name={icon} tone="muted" style={styles.leading} /> : null}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.muted}
        cursorColor={palette.action}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
