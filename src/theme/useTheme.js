import {StyleSheet, useColorScheme} from 'react-native';
import {palettes} from './palettes.js';

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const usePalette = () => palettes[useScheme()];

/** `const useStyles = themedStyles(palette => ({…}))`, built once for each scheme. */
export function themedStyles(build) {
  const sheets = {};
  const sheetFor = scheme => (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
