import {LIMITS} from '../records/limits.js';
import {readQuery} from './readQuery.js';
import {readTerms} from './readWords.js';
import {createTermIndex} from './termIndex.js';
import {splitTokens} from './tokens.js';

/** The slots that have one of the terms of each of `words`; null when no word narrows them. */
export function slotsWithAll(words, index) {
  let found = null;
  for (const {terms, role} of words) {
    if (role === 'filler' && (words.length > 1 || !terms.some(index.holds))) continue;
    const next = new Set();
    for (const term of terms) {
      for (const slot of index.slotsOf(term) ?? []) if (!found || found.has(slot)) next.add(slot);
    }
    found = next;
  }
  return found;
}

export const queryTokens = query => splitTokens(query.slice(0, LIMITS.text));

/** `query => items`, in their own order, for a plain search box. The index waits for a query. */
export function createTextSearch(items, textOf) {
  let index = null;
  return query => {
    if (!query.trim()) return items;
    if (!index) {
      index = createTermIndex();
      items.forEach((item, slot) => readTerms(textOf(item)).forEach(term => index.add(term, slot)));
    }
    const found = slotsWithAll(readQuery(queryTokens(query), index), index);
    return found ? items.filter((_, slot) => found.has(slot)) : items;
  };
}
