import {Text as NativeText, StyleSheet} from 'react-native';
import {fonts, MAX_FONT_SCALE, typeScale} from '../../theme/typography.js';
import {themedStyles} from '../../theme/useTheme.js';

/** `variant` is a step of the type scale and `tone` a palette token. */
export function Text({variant = 'body', tone = 'ink', bold, centred, tabular, style, ...rest}) {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        tones[tone],
        bold && styles.bold,
        centred && styles.centred,
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}

const useTones = themedStyles(palette =>
  Object.fromEntries(Object.entries(palette).map(([token, color]) => [token, {color}])),
);

const styles = StyleSheet.create({
  ...typeScale,
  bold: {fontFamily: fonts.bold},
  centred: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});
