import {sizeKey} from '../hooks/sizes.js';
import {twinGroups} from '../materials/twins.js';
import {hookTerm} from './entry.js';
import {readQuestion} from './question.js';
import {rankItems} from './rank.js';

const MOST_ITEMS = 10;

function alike(index, {name, brand, colour, size, hookId, category}) {
  if (hookId) {
    const ofHook = (index.terms.slotsOf(hookTerm(hookId)) ?? []).flatMap(
      slot => index.items[slot]?.materials ?? [],
    );
    return ofHook.filter(material => sizeKey(material.size) === sizeKey(size));
  }
  if (!name.trim()) return [];
  const question = readQuestion(index, [brand, name, colour, size].join(' ; '));
  // Until the draft says as much as the material does, it may yet be another colour or size.
  const isAsFull = material =>
    material.category === category &&
    (!material.size || size.trim()) &&
    (!material.colour || colour.trim());
  return rankItems(index, question, {limit: MOST_ITEMS})
    .same.rows.flatMap(({slot}) => index.items[slot].materials)
    .filter(isAsFull);
}

/** The items that the editor's draft repeats, in any place. */
export function findDuplicates(index, draft) {
  const others = alike(index, draft).filter(material => material.id !== draft.id);
  return twinGroups(others, others);
}
