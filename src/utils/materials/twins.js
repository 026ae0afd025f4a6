import {sizeKey} from '../hooks/sizes.js';

export const foldCase = text => (text ?? '').trim().toLowerCase();

/** One material kept in two places is two records with the same key. */
export function twinKey({category, name, brand, colour, size, hookId}) {
  const sizeText = hookId ? sizeKey(size) : foldCase(size);
  return [category, foldCase(name), foldCase(brand), foldCase(colour), sizeText, hookId].join('\n');
}
