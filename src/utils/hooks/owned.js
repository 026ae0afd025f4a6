import {perRecord} from '../records/perRecord.js';
import {compareSizes, sizeKey, sizeStep} from './sizes.js';

const sizeOf = perRecord(material => sizeKey(material.size));

/** The hooks in stock: by hook id, `[{size, step, materials}]`, largest first. */
export function ownedHooksOf(materials) {
  const owned = new Map();
  for (const material of materials) {
    if (!material.hookId || material.deleted || !(material.quantity > 0)) continue;
    if (!owned.has(material.hookId)) owned.set(material.hookId, []);
    const holdings = owned.get(material.hookId);
    const size = sizeOf(material);
    const holding = holdings.find(each => each.size === size);
    if (holding) holding.materials.push(material);
    else holdings.push({size, step: sizeStep(size), materials: [material]});
  }
  for (const holdings of owned.values()) holdings.sort((a, b) => compareSizes(a.size, b.size));
  return owned;
}

export const materialsIn = holdings => holdings.flatMap(holding => holding.materials);
