import {addPlace, deletePlace, renamePlace} from '../../src/store/locations/editPlaces.js';
import {selectPlaces} from '../../src/store/locations/selectors.js';
import {deleteMaterial} from '../../src/store/materials/editMaterials.js';
import {deletePattern, savePattern} from '../../src/store/patterns/editPatterns.js';
import {selectLinesByPattern} from '../../src/store/patterns/selectors.js';
import {selectLive} from '../../src/store/records/selectors.js';
import {writeRecord} from '../../src/store/records/writeRecords.js';
import {inRecipeOrder} from '../../src/utils/patterns/lines.js';

/** The thunk for something that a user might do next on a device in `state`. */
export function randomEdit(state, random) {
  const word = `w${random.below(1e6)}`;
  const places = selectPlaces(state);
  const material = random.pick(selectLive.material(state));
  const pattern = random.pick(selectLive.pattern(state));
  const line = {role: word, category: 'other', description: word, quantityNeeded: 1};
  const editRecipe = change => () => {
    const initial = {
      ...pattern,
      lines: inRecipeOrder(pattern, selectLinesByPattern(state).get(pattern.id)),
    };
    return savePattern({
      patternId: pattern.id,
      initial,
      form: {...initial, lines: change(initial.lines)},
    });
  };
  const choices = [
    () =>
      writeRecord('material', {
        category: 'other',
        name: word,
        quantity: 1,
        unit: 'pcs',
        locationId: random.pick(places).id,
      }),
    () => savePattern({form: {name: word, lines: [line, {...line}]}, initial: {lines: []}}),
    () => addPlace(`Box ${random.below(4)}`),
    () => renamePlace(random.pick(places), `Box ${random.below(6)}`),
    () => deletePlace(random.pick(places), random.pick(places).id),
    material && (() => writeRecord('material', {id: material.id, quantity: random.below(99)})),
    material && (() => writeRecord('material', {id: material.id, notes: word})),
    material && random.chance(0.4) && (() => deleteMaterial(material.id)),
    pattern && editRecipe(lines => [...lines].reverse()),
    pattern && editRecipe(lines => [...lines.slice(1), line]),
    pattern && random.chance(0.2) && (() => deletePattern(pattern.id)),
  ];
  return random.pick(choices.filter(Boolean))();
}
