import {twinKey} from '../materials/twins.js';
import {createTermIndex} from '../words/termIndex.js';
import {createEntryReader} from './entry.js';

const UNDYED = ['natural'];
const METALS = {nickel: 'silver', silver: 'nickel'};

/**
 * The bench's words, kept up to date one record at a time. An item is one material in all its
 * places: `{key, materials, inStock}`, stored under a slot that the term index refers to.
 */
export function createStash() {
  const terms = createTermIndex();
  const readEntry = createEntryReader();
  const items = [];
  const entries = [];
  const slotOfKey = new Map();
  const indexed = new Map();
  // Words that this bench uses for colours and makers, beyond those in the vocabulary.
  const colourTerms = new Set();
  let indexedCatalogue = null;

  function addEntry(material, hook) {
    const slot = entries.length;
    const entry = readEntry(material, hook);
    entry.hook = hook;
    entries.push(entry);
    const {product, colour, sizeTerms} = entry;
    for (const term of product.terms) terms.add(term, slot);
    for (const term of sizeTerms) terms.add(term, slot);
    for (const term of colour.terms.length || product.name.colours.length ? colour.terms : UNDYED) {
      terms.add(term, slot);
      colourTerms.add(term);
    }
    if (material.category === 'bead' && colour.terms.length === 1 && METALS[colour.terms[0]]) {
      terms.add(METALS[colour.terms[0]], slot);
    }
    return slot;
  }

  function setItem(slot, key, materials) {
    if (materials.length > 1) materials.sort((a, b) => b.quantity - a.quantity);
    items[slot] = materials.length ? {key, materials, inStock: materials[0].quantity > 0} : null;
  }

  function add(material, catalogue) {
    const key = twinKey(material);
    const hook = catalogue.byId.get(material.hookId);
    let slot = slotOfKey.get(key);
    if (slot === undefined || entries[slot].hook !== hook)
      slotOfKey.set(key, (slot = addEntry(material, hook)));
    setItem(slot, key, items[slot] ? [...items[slot].materials, material] : [material]);
    indexed.set(material, slot);
  }

  function remove(material) {
    const slot = indexed.get(material);
    setItem(
      slot,
      items[slot].key,
      items[slot].materials.filter(other => other !== material),
    );
    indexed.delete(material);
  }

  /** Takes in whichever of the live `materials` have changed, and gives the index to ask. */
  return function update(materials, catalogue, owned) {
    if (catalogue !== indexedCatalogue) {
      for (const [material, slot] of indexed) {
        if (entries[slot].hook !== catalogue.byId.get(material.hookId)) remove(material);
      }
      indexedCatalogue = catalogue;
    }
    const fresh = materials.filter(material => !indexed.has(material));
    if (materials.length - fresh.length < indexed.size) {
      const live = new Set(materials);
      indexed.forEach((_, material) => live.has(material) || remove(material));
    }
    for (const material of fresh) add(material, catalogue);
    return {terms, items, entries, indexed, colourTerms, materials, catalogue, owned};
  };
}
