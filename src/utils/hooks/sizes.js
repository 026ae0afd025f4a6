/** Hook sizes compare by meaning: "#14", "14" and "sz 14" all give "14"; "1" and "1/0" differ. */
export const sizeKey = text =>
  String(text ?? '')
    .toLowerCase()
    .replace(/\s+/g, '')
    .replace(/^(size|sz|no|nr)?\.?#?/, '')
    .replace(/^0(?=\d)|\.0$/, '');

export const isHookSize = key => /^([1-9]|[12]\d|3[0-2])$|^([1-9]|1[0-2])\/0$/.test(key);

export const formatSize = text => (isHookSize(sizeKey(text)) ? `#${sizeKey(text)}` : text);

/** A size's place on the ladder 2/0, 1/0, 1, 2, 4, 6…, one for each step; NaN for anything else. */
export function sizeStep(key) {
  if (!isHookSize(key)) return NaN;
  if (key.endsWith('/0')) return -parseInt(key, 10);
  return key === '1' ? 0 : key / 2;
}

const stepOrLast = text => {
  const step = sizeStep(sizeKey(text));
  return Number.isNaN(step) ? 99 : step;
};

/** Largest hook first. */
export const compareSizes = (a, b) => stepOrLast(a) - stepOrLast(b);

/** The sizes that any hook can be asked for in, since the chart's own lists are approximate. */
export const ALL_SIZES = [
  ...Array.from({length: 10}, (_, at) => `${10 - at}/0`),
  ...Array.from({length: 22}, (_, at) => String(at + 1)),
  ...['24', '26', '28', '30', '32'],
];
