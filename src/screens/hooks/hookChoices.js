import {TRAIT_WORDS} from '../../utils/hooks/traits.js';
import {EYES, GAPES, HOOK_TYPES, SHAPES} from '../../utils/records/choices.js';
import {capitalised} from '../../utils/text/phrases.js';

const range = (from, to) => Array.from({length: to - from + 1}, (_, at) => from + at);

const trait = (name, label, values) => ({
  name,
  label,
  options: values.map(value => ({value, label: capitalised(TRAIT_WORDS[name](value))})),
});

/** The ratings as a tier picks them, for the editor, the filters and Compare's rows. */
export const RATING_CHOICES = [
  trait('shankX', 'Shank length', range(-5, 10)),
  trait('wireX', 'Wire strength', range(-4, 6)),
  trait('gapeClass', 'Gape', GAPES),
  trait('eye', 'Eye type', EYES),
  trait('shape', 'Shape', SHAPES),
  trait('type', 'Type', HOOK_TYPES),
];

export const optionsOf = name => RATING_CHOICES.find(choice => choice.name === name).options;
