let masks = new Int32Array(0);

/**
 * Calls `visit(slot, mask)` for each item that has any of the question's required words, where
 * `mask` holds the bits of all the words that it has.
 */
export function visitMatches({terms, items, entries}, {asked}, visit) {
  if (masks.length < items.length) masks = new Int32Array(items.length * 2);
  const found = masks;
  const touched = [];
  const mark = (term, {bit, optional}, exceptHooks) => {
    const slots = terms.slotsOf(term);
    for (let at = 0, end = slots ? slots.length : 0; at < end; at++) {
      const slot = slots[at];
      if (exceptHooks && entries[slot].hook) continue;
      if (found[slot] === 0) {
        if (optional) continue;
        touched.push(slot);
      }
      found[slot] |= bit;
    }
  };
  for (const word of asked) {
    for (const term of word.terms) mark(term, word, false);
    for (const term of word.plainTerms ?? []) mark(term, word, true);
  }
  for (let at = 0; at < touched.length; at++) {
    const slot = touched[at];
    const mask = found[slot];
    found[slot] = 0;
    if (items[slot] !== null) visit(slot, mask);
  }
}
