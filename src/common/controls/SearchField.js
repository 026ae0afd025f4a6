import {IconButton} from './IconButton.js';
import {InputBox} from './InputBox.js';

export function SearchField({label, placeholder = label, value, onChangeText, ...inputProps}) {
  const clear = (
    <IconButton icon="close" label="Clear search" tone="muted" onPress={() => onChangeText('')} />
  );
  return (
    <InputBox
      icon="magnify"
      label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="search"
      trailing={value ? clear : null}
      {...inputProps}
    />
  );
}
