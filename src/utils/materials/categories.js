import {CATEGORIES} from '../records/choices.js';
import {capitalised} from '../text/phrases.js';

export const CATEGORY_LABELS = Object.fromEntries(
  CATEGORIES.map(each => [each, capitalised(each)]),
);

export const CATEGORY_OPTIONS = CATEGORIES.map(value => ({value, label: CATEGORY_LABELS[value]}));

/** How each kind of material is usually counted. */
export const DEFAULT_UNITS = {
  hook: 'pcs',
  feather: 'pack',
  cape: 'cape',
  hackle: 'pack',
  thread: 'spool',
  dubbing: 'pack',
  bead: 'pcs',
  wire: 'spool',
  flash: 'pack',
  tinsel: 'spool',
  other: 'pcs',
};
