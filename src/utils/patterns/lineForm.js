import {parseQuantity} from '../materials/quantity.js';
import {readDraft} from '../records/schema.js';
import {readTerms} from '../words/readWords.js';
import {CATEGORY_OF_WORD} from '../words/vocabulary/categories.js';
import {lineFields} from './lines.js';

export const ROLES = [
  'Hook',
  'Thread',
  'Bead',
  'Tail',
  'Rib',
  'Body',
  'Thorax',
  'Wing',
  'Hackle',
  'Legs',
  'Head',
];

const UNMET = {
  hook: need =>
    !need.hookId
      ? {need: 'Choose a hook'}
      : !need.hookSize?.trim() && {hookSize: 'Hook size is required'},
  material: need => !need.material && {need: 'Choose a material'},
  text: need => !need.description?.trim() && {need: 'Description is required'},
};

/** The category that a description's words suggest. */
export const likelyCategory = description =>
  readTerms(description).reduce((found, term) => CATEGORY_OF_WORD.get(term) ?? found, 'other');

/** The line editor's form as `{fields}`, or `{errors}` by field; `need` is the thing required. */
export function readLineForm({role, quantity, need}) {
  const unmet = UNMET[need.kind](need);
  const fields = {
    role,
    quantityNeeded: parseQuantity(quantity),
    ...(unmet ? {} : lineFields[need.kind](need.kind === 'material' ? need.material : need)),
  };
  const wrong = Object.entries(readDraft('recipeLine', fields) ?? {}).filter(
    ([name]) => name in fields,
  );
  return wrong.length || unmet ? {errors: {...Object.fromEntries(wrong), ...unmet}} : {fields};
}
