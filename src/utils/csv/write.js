import Papa from 'papaparse';
import {COLUMNS} from './columns.js';
import {NEEDS_GUARD} from './formulas.js';

/** A material as the eleven columns. */
export function toColumns(material, {catalogue, placeOf}) {
  const hook = catalogue.byId.get(material.hookId);
  const values = {
    ...material,
    location: placeOf(material.locationId).name,
    hook_manufacturer: hook?.manufacturer,
    hook_model: hook?.model,
  };
  return Object.fromEntries(COLUMNS.map(column => [column, values[column] ?? '']));
}

/** The byte-order mark is what makes Excel read accents as UTF-8. */
export const writeCsv = rows =>
  `\ufeff${Papa.unparse({fields: COLUMNS, data: rows}, {escapeFormulae: NEEDS_GUARD})}\r\n`;
