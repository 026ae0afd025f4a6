import {visitMatches} from './findSlots.js';
import {readQuestion} from './question.js';
import {rankItems} from './rank.js';

/** Every material that has all of the query's words, for lists and pickers. */
export function searchMaterials(index, query) {
  const question = readQuestion(index, query);
  const {required} = question;
  if (!required) return index.materials;
  const found = [];
  visitMatches(index, question, (slot, mask) => {
    if ((mask & required) === required) found.push(...index.items[slot].materials);
  });
  return found;
}

/** The items in stock that are nearest to a recipe's line, however loosely it is written. */
export function suggestMaterials(index, {description, colour, size, category}, limit) {
  const query = [description, colour, size].filter(Boolean).join(' ');
  const {same, like} = rankItems(index, readQuestion(index, query), {
    limit: limit * 8,
    loose: true,
  });
  const bonus = ({slot}) => (index.items[slot].materials[0].category === category ? 3 : 0);
  return [...same.rows, ...like.rows.sort((a, b) => b.score + bonus(b) - a.score - bonus(a))]
    .map(({slot}) => index.items[slot])
    .filter(item => item.inStock)
    .slice(0, limit);
}
