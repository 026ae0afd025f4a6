import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {usePalette} from '../../theme/useTheme.js';

/** Decoration: the word beside an icon, or its button's label, is what a screen reader says. */
export function Icon({name, size = 24, tone = 'ink', style}) {
  const palette = usePalette();
  return (
    <MaterialDesignIcons name={name} size={size} color={palette[tone]} style={style} aria-hidden />
  );
}
