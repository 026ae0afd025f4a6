import {sizeKey} from '../hooks/sizes.js';
import {twinGroups} from './twins.js';

const hookKey = (hookId, size) => `${hookId}\n${sizeKey(size)}`;

/**
 * What to buy: `runOut`, the materials with none left anywhere, and `needs`, whatever else a
 * pattern is missing. A need that restocking would meet is listed once, with its material.
 */
export function shoppingList(materials, missingNeeds) {
  const empty = materials.filter(({quantity}) => quantity === 0);
  const runOut = twinGroups(empty, materials)
    .filter(({inStock}) => !inStock)
    .map(item => ({...item, patternNames: []}));

  const itemFor = new Map();
  for (const item of runOut) {
    for (const {id, hookId, size} of item.materials) {
      itemFor.set(id, item);
      if (hookId) itemFor.set(hookKey(hookId, size), item);
    }
  }

  const needs = [];
  for (const need of missingNeeds) {
    const item = itemFor.get(need.materialId ?? hookKey(need.hookId, need.hookSize));
    if (item) item.patternNames = [...new Set([...item.patternNames, ...need.patternNames])];
    else needs.push(need);
  }
  return {runOut, needs};
}
