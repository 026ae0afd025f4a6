import {capitalised} from '../text/phrases.js';
import {INITIALS} from './vocabulary/spellings.js';

/** Typed words as a packet would print them: "UV Hot Orange". */
export const titled = text =>
  text
    .split(' ')
    .map(word => (INITIALS.includes(word) ? word.toUpperCase() : capitalised(word)))
    .join(' ');
