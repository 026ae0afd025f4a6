import {wordList} from './lists.js';

/** Before a number: it is a size. */
export const SIZE_MARKS = wordList('size sizes sz no nr');

/** After a number. A pack's count or length says nothing about which material it is. */
export const UNITS = {
  mm: wordList('mm millimetre millimeter'),
  cm: ['cm'],
  inch: wordList('" inch inches in'),
  denier: wordList('d den denier'),
  rating: wordList('x xl xs xf xh xw xst'),
  amount: wordList(`
    pack packs pk pcs pc pieces ct count qty per spool spools yd yds yard yards m metre metres meter
    meters ft feet oz g gr gram grams ml`),
};

/** A bead's size in inches, and the millimetre sizes that it is sold as. */
export const BEAD_SIZES = [
  [1 / 16, [1.5, 1.6]],
  [5 / 64, [2]],
  [3 / 32, [2.3, 2.4]],
  [7 / 64, [2.7, 2.8]],
  [1 / 8, [3.2, 3.3]],
  [9 / 64, [3.5]],
  [5 / 32, [3.8, 4]],
  [3 / 16, [4.5, 4.6, 4.8]],
  [7 / 32, [5.5]],
  [1 / 4, [6.3, 6.4]],
];

/** Millimetre sizes that are one bead under two makers' names. */
export const SAME_MILLIMETRES = [3.2, 3.3];
