import {parseQuantity} from '../materials/quantity.js';
import {CATEGORIES, UNITS} from '../records/choices.js';
import {LIMITS} from '../records/limits.js';
import {singular} from '../words/tokens.js';
import {unguarded} from './formulas.js';

const UNIT_WORDS = new Map([
  ...UNITS.map(unit => [unit, unit]),
  ...['pc', 'piece', 'ea', 'each'].map(word => [word, 'pcs']),
  ...['pk', 'pkt', 'pkg', 'packet'].map(word => [word, 'pack']),
]);
const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\\.?';
const DATE = new RegExp(
  `^(\\d{1,2}[-./ ]+${MONTH}([-./ ]\\d+)?|${MONTH}[-./ ]\\d+|\\d{1,4}[-./]\\d{1,2}[-./]\\d{2,4}( [\\d:]+)?)$`,
  'i',
);
const LENGTHS = {
  name: LIMITS.text,
  brand: LIMITS.text,
  colour: LIMITS.text,
  size: LIMITS.text,
  hook_manufacturer: LIMITS.text,
  hook_model: LIMITS.text,
  location: LIMITS.locationName,
  notes: LIMITS.notes,
};
const LENGTH_LIST = Object.entries(LENGTHS);

const word = cell => singular(cell.toLowerCase().replace(/\.$/, ''));

function quantityProblem(cell, quantity) {
  if (!cell) return 'The quantity is empty';
  if (/^\d+,\d{3}$/.test(cell) && Number.isNaN(quantity)) {
    return `The quantity "${cell}" could be read two ways. Write it without the comma`;
  }
  if (Number.isNaN(quantity)) return `The quantity "${cell.slice(0, 40)}" is not a number`;
  if (quantity < 0) return 'The quantity is negative';
  if (quantity > LIMITS.quantity) return `The quantity is above ${LIMITS.quantity}`;
}

/** `cells => {values, warnings}`, or `{values, problem}` for a row that must be skipped. */
export function createRowReader(headers, mapping) {
  const mapped = Object.entries(mapping).filter(([, at]) => at !== null);
  const hasQuantity = mapped.some(([column]) => column === 'quantity');

  return cells => {
    const values = {
      category: '',
      name: '',
      brand: '',
      colour: '',
      size: '',
      quantity: '',
      unit: '',
      location: '',
      hook_manufacturer: '',
      hook_model: '',
      notes: '',
    };
    for (const [column, at] of mapped) {
      if (cells[at]) values[column] = unguarded(cells[at].trim());
    }
    const {category, unit, size, quantity: typed} = values;
    values.quantity = hasQuantity ? parseQuantity(typed) : 1;

    const tooLong = LENGTH_LIST.find(([column, most]) => values[column].length > most);
    const problem =
      (cells.length > headers.length &&
        cells.slice(headers.length).some(cell => cell.trim()) &&
        'The row has more cells than the header. Put quotes around any cell that holds a comma') ||
      (!values.name && 'The name is empty') ||
      (hasQuantity && quantityProblem(typed, values.quantity)) ||
      (tooLong && `The ${tooLong[0].replace('_', ' ')} is longer than ${tooLong[1]} characters`);
    if (problem) return {values, problem};

    const warnings = [];
    const impliedCategory = !category && values.hook_model ? 'hook' : 'other';
    values.category = CATEGORIES.includes(word(category)) ? word(category) : impliedCategory;
    if (category && values.category !== word(category))
      warnings.push(`The category "${category.slice(0, 40)}" became other`);
    values.unit = UNIT_WORDS.get(word(unit)) ?? 'pcs';
    if (unit && !UNIT_WORDS.has(word(unit)))
      warnings.push(`The unit "${unit.slice(0, 40)}" became pcs`);
    if (size.length > 4 && DATE.test(size)) {
      warnings.push(
        `The size "${size}" looks like a date: a spreadsheet turns 1/8 into 8-Jan. Correct it in the material`,
      );
    }
    return {values, warnings};
  };
}
