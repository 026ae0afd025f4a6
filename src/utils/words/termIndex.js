import {VOCABULARY} from './readWords.js';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

function addTo(lists, key, value) {
  const list = lists.get(key);
  if (!list) lists.set(key, [value]);
  else if (list[list.length - 1] !== value) list.push(value);
}

const vocabularyByLetter = new Map();
for (const word of VOCABULARY) addTo(vocabularyByLetter, word[0], word);

/** Every text that is one dropped, added, changed or swapped letter away from `word`. */
function* oneSlipFrom(word) {
  for (let at = 0; at <= word.length; at++) {
    const [head, tail, rest] = [word.slice(0, at), word.slice(at), word.slice(at + 1)];
    if (tail) yield head + rest;
    if (rest) yield head + rest[0] + tail[0] + rest.slice(1);
    for (const letter of LETTERS) {
      yield head + letter + tail;
      if (tail) yield head + letter + rest;
    }
  }
}

/** Which numbered things have which terms. It only grows. */
export function createTermIndex() {
  const postings = new Map();
  const byLetter = new Map();
  const slips = new Map();
  const knows = word => postings.has(word) || VOCABULARY.has(word);

  return {
    knows,
    holds: term => postings.has(term),
    slotsOf: term => postings.get(term),

    /** Whether anything has both terms. */
    together(one, other) {
      const slots = new Set(postings.get(one));
      return (postings.get(other) ?? []).some(slot => slots.has(slot));
    },

    /** Slots must be added in rising order. */
    add(term, slot) {
      const slots = postings.get(term);
      if (slots) {
        if (slots[slots.length - 1] !== slot) slots.push(slot);
        return;
      }
      postings.set(term, [slot]);
      if (!VOCABULARY.has(term)) addTo(byLetter, term[0], term);
      if (slips.size) slips.clear();
    },

    /** The longer words, here or in the vocabulary, that begin with `start`. */
    completions: start =>
      [...(vocabularyByLetter.get(start[0]) ?? []), ...(byLetter.get(start[0]) ?? [])].filter(
        word => word.length > start.length && word.startsWith(start),
      ),

    nearWords(word) {
      if (!slips.has(word)) {
        const near = new Set();
        for (const other of oneSlipFrom(word)) if (other !== word && knows(other)) near.add(other);
        slips.set(word, [...near]);
      }
      return slips.get(word);
    },
  };
}
