import {BEAD_SIZES, SAME_MILLIMETRES, SIZE_MARKS, UNITS} from './vocabulary/measures.js';

// A number's term is its meaning: "14", "8/0", "2.8mm", "0.125in". Numbers are never fuzzy.

const UNIT_OF = new Map(
  Object.entries(UNITS).flatMap(([unit, forms]) => forms.map(form => [form, unit])),
);
const MARKS = new Set(['#', ...SIZE_MARKS]);
const THINNEST_NOT_IN_INCHES = 0.06; // Lead wire is sold as .015, with no unit.

export const isSizeMark = token => MARKS.has(token.raw);

function unitAfter(token, next, afterNext) {
  const unit = next && !next.hooks ? UNIT_OF.get(next.raw) : undefined;
  if (!unit || next.glued) return unit;
  // Apart from their number, these letters are more often words: "14 in olive", "2 x small".
  if (next.raw === 'in') return !afterNext || token.raw.includes('/') ? unit : undefined;
  if (next.raw === 'm' || next.raw === 'd') return Number(token.raw) >= 20 ? unit : undefined;
  return unit === 'rating' ? undefined : unit;
}

function measure(raw, unit) {
  const [top, bottom] = raw.replace(',', '.').split('/').map(Number);
  if (bottom === 0 || (top === 0 && bottom)) return {term: `${top || bottom}/0`, unit: 'aught'};
  if (bottom) return {term: `${top / bottom}in`, unit: 'inch'};
  if (unit === 'mm' || unit === 'cm')
    return {term: `${unit === 'cm' ? top * 10 : top}mm`, unit: 'mm'};
  if (unit === 'inch' || (top > 0 && top < THINNEST_NOT_IN_INCHES)) {
    return {term: `${top}in`, unit: 'inch'};
  }
  return {term: raw.length > 15 ? raw : String(top), unit};
}

/** Reads the number at `tokens[at]` with its unit: `{word, length}`, `length` in tokens. */
export function readNumber(tokens, at) {
  const [token, next] = [tokens[at], tokens[at + 1]];
  if (/^[1-9]$/.test(token.raw) && /^[13]\/[24]$/.test(next?.raw ?? '')) {
    const rest = readNumber(tokens, at + 1);
    const term = `${Number(token.raw) + parseFloat(rest.word.term)}in`;
    return {
      word: {...rest.word, term, text: `${token.raw} ${rest.word.text}`},
      length: rest.length + 1,
    };
  }

  const before = tokens[at - 1];
  const unit = unitAfter(token, next, tokens[at + 2]);
  const text = unit ? `${token.raw}${next.glued ? '' : ' '}${next.raw}` : token.raw;
  const length = unit ? 2 : 1;
  if (unit === 'rating')
    return {word: {text, term: token.raw + next.raw, role: 'hookWord'}, length};

  const marked = before !== undefined && isSizeMark(before);
  const isCount = before?.raw === 'x' || before?.raw === 'qty' || (before?.raw === 'of' && at > 1);
  if ((unit === 'amount' && !marked) || (isCount && !unit && /^\d+$/.test(token.raw))) {
    return {word: {text, term: '', role: 'filler'}, length};
  }
  const {term, unit: measured} = measure(token.raw, unit === 'amount' ? undefined : unit);
  const hooks = unit ? undefined : token.hooks;
  return {word: {text, term, role: 'number', unit: measured, marked, hooks}, length};
}

/** The terms that mean the same size as the number `word`, its own first. */
export function sameSizes({term, unit, marked}) {
  if (unit === 'aught' || unit === 'denier' || marked) return [term];
  const value = parseFloat(term);
  if (unit === 'inch') {
    const sold = BEAD_SIZES.find(([inches]) => inches === value)?.[1] ?? [];
    return [term, ...sold.map(mm => `${mm}mm`)];
  }
  if (!unit && Number.isInteger(value)) return [term, `${value}mm`, `${value}in`];
  const millimetres = SAME_MILLIMETRES.includes(value) ? SAME_MILLIMETRES : [value];
  const inches = BEAD_SIZES.find(([, sold]) => sold.includes(value))?.[0];
  return [
    term,
    ...millimetres.map(mm => `${mm}mm`),
    ...(Number.isInteger(value) ? [] : [String(value)]),
    ...(inches ? [`${inches}in`] : []),
  ];
}
