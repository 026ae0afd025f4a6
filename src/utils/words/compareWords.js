import {sameSizes} from './numbers.js';
import {readWords} from './readWords.js';

const tellingWords = text => readWords(text).filter(word => word.role !== 'filler');

/** `terms => whether they hold every telling word of description`, by meaning. */
export function wordsTest(description) {
  const wanted = tellingWords(description).map(word =>
    word.role === 'number' ? sameSizes(word) : [word.term],
  );
  return terms => wanted.length > 0 && wanted.every(any => any.some(term => terms.includes(term)));
}
