import {hookMaterialDraft} from '../hooks/names.js';
import {titled} from '../words/titled.js';
import {CATEGORY_OF_WORD} from '../words/vocabulary/categories.js';
import {checkStash} from './check.js';
import {readQuestion} from './question.js';

/** A word as it should be stored: a slip or a beginning is written out. */
const spelt = word =>
  word.token?.raw && !word.token.raw.startsWith(word.token.form) ? word.token.form : word.text;

function phrase(words) {
  const parts = [...new Set(words.map(word => (word.role === 'number' ? word.text : spelt(word))))];
  return titled(parts.join(' '));
}

/** What "Bought it" fills the Material Editor with. */
export function draftFromQuery(index, query) {
  const {words, model, hookSize} = readQuestion(index, query);
  const {items, hookAnswer} = checkStash(index, query);
  const [nearest] = items[0]?.materials ?? [];
  const hook = hookAnswer?.hook ?? (model && index.catalogue.byId.get(nearest?.hookId));
  if (hook) return hookMaterialDraft(hook, hookSize);

  const told = words.filter(word => !word.optional);
  const firstSize = told.findIndex(word => word.part === 'size');
  // "Medium" belongs to the colour that follows it, where there is one: Medium Dun.
  const isColour = (word, at) =>
    word.part === 'colour' || (word.term === 'medium' && told[at + 1]?.term === 'dun');
  const of = part =>
    told.filter((word, at) => (isColour(word, at) ? 'colour' : word.part) === part);
  const traits = {colour: phrase(of('colour')), size: firstSize < 0 ? '' : phrase(of('size'))};

  const product = nearest && index.entries[index.indexed.get(nearest)].product;
  const forms =
    product?.name.kinds.filter(word => word.role === 'form' || word.role === 'source') ?? [];
  const isAsked = ({term}) => words.some(word => word.terms.includes(term));
  const isSameProduct =
    product &&
    (!of('kind').length || !forms.length || forms.some(isAsked)) &&
    [...of('kind'), ...of('maker')].every(word =>
      word.terms.some(term => product.terms.includes(term)),
    );
  if (isSameProduct) {
    const {category, name, brand, unit, hookId} = nearest;
    return {category, name, brand, unit, hookId, ...traits};
  }
  const category = of('kind').reduce(
    (found, word) => CATEGORY_OF_WORD.get(word.term) ?? found,
    undefined,
  );
  return {
    category: category ?? 'other',
    name: phrase(of('kind')),
    brand: phrase(of('maker')),
    ...traits,
  };
}
