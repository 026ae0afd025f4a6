import {palettes} from './palettes.js';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [lighter, darker] = [luminance(a), luminance(b)].sort((x, y) => y - x);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT = ['ink', 'muted', 'action', 'copper', 'have', 'substitute', 'missing'];
const GROUNDS = ['page', 'card', 'pressed', 'haveWash', 'substituteWash', 'missingWash'];

describe.each(Object.entries(palettes))('%s', (_, palette) => {
  test.each(TEXT)('%s can be read on every ground', token => {
    for (const ground of GROUNDS) {
      expect(contrast(palette[token], palette[ground])).toBeGreaterThanOrEqual(4.5);
    }
  });

  test('buttons and the borders of controls stand out', () => {
    expect(contrast(palette.onAction, palette.action)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(palette.outline, palette.page)).toBeGreaterThanOrEqual(3);
    expect(contrast(palette.outline, palette.card)).toBeGreaterThanOrEqual(3);
  });
});
