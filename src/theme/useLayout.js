import {useWindowDimensions} from 'react-native';
import {MAX_FONT_SCALE} from './typography.js';

const TWO_PANES_FROM = 720;
const NARROW_BELOW = 350;
const LARGE_TEXT_FROM = 1.4;

export function useLayout() {
  const {width, fontScale: systemScale} = useWindowDimensions();
  const fontScale = Math.min(systemScale, MAX_FONT_SCALE);
  return {
    fontScale,
    twoPanes: width / fontScale >= TWO_PANES_FROM,
    narrow: width / fontScale < NARROW_BELOW,
    largeText: fontScale >= LARGE_TEXT_FROM,
  };
}
