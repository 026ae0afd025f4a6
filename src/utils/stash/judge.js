// Whether a material is the thing asked for, or only like it.
import {isColourWord} from './entry.js';

// These never make another colour: "dun" is Medium Dun, and a maker's shade number is no word.
const changesColour = word =>
  word.role !== 'filler' && word.role !== 'number' && word.term !== 'medium';

/**
 * `entry => whether its colour is the one asked for, whole`. Olive is not Olive Dun. A shade such
 * as mahogany does mean Mahogany Brown, but not Dark Mahogany.
 */
export function colourTest({asked}) {
  const named = asked.filter(word => word.part === 'colour' && word.role !== 'modifier');
  if (!named.length) return () => true;
  const isAsked = term => asked.some(word => word.terms.includes(term));
  const namesHue = named.some(word => word.role === 'hue');
  const isWhole = (run, nameTerms) =>
    !run.some(({term}) => named.some(word => word.terms.includes(term))) ||
    run.every(
      word =>
        isAsked(word.term) ||
        !changesColour(word) ||
        (!namesHue && word.role !== 'modifier') ||
        (!isColourWord(word) && nameTerms.includes(word.term)) ||
        (word.term === 'natural' && run.length > 1),
    );
  return ({colour, product: {name}, hook}) =>
    Boolean(hook) ||
    (colour.words.length
      ? isWhole(colour.words, name.terms)
      : name.colours.every(run => isWhole(run, [])));
}

const isOneBit = bits => (bits & (bits - 1)) === 0;

const isLength = word =>
  (word?.unit === 'inch' && parseFloat(word.term) >= 2) ||
  (word?.unit === 'mm' && parseFloat(word.term) >= 50);

/**
 * `(entry, mask) => the bits of sizes that may be passed over`, or null if there are none. A packet
 * may give a thread's size twice, "50D 12/0", or the length, 5-7", of what is kept without a size.
 */
export function spareSizeTest({asked, bitsOf}) {
  const [denier, aught] = ['denier', 'aught'].map(unit => asked.find(word => word.unit === unit));
  const lengths = bitsOf(
    word => word.role === 'number' && (isLength(word) || isLength(asked[asked.indexOf(word) + 1])),
  );
  if (!lengths && !(denier && aught)) return null;
  return (entry, mask) => {
    const stated = [...entry.size.words, ...entry.product.name.words].filter(
      word => word.role === 'number' || word.role === 'size',
    );
    if (!stated.length) return lengths;
    if (stated.length > 1 || !denier || !aught) return 0;
    return mask & aught.bit ? denier.bit : mask & denier.bit ? aught.bit : 0;
  };
}

/**
 * `mask => whether an item with those words is the same kind of thing`: true, false, or 'if named'
 * where that rests on the query holding the item's whole name.
 */
export function kindTest({asked, bitsOf, model, required}) {
  const kinds = bitsOf(word => word.part === 'kind');
  const sources = bitsOf(word => word.role === 'source');
  const makers = bitsOf(word => word.part === 'maker');
  const telling = bitsOf(word => word.unit === 'aught' || word.unit === 'denier');
  const qualifiers = bitsOf(word => word.role === 'other');
  const anchors = makers | bitsOf(word => word.role === 'number');
  const forms = asked.filter(word => word.role === 'form' && !word.optional);
  // In "bead tweezers" and "dubbing wax" the last such word says what the thing is.
  const form = forms.length ? forms[forms.length - 1].bit : 0;
  const dubbing = form & bitsOf(word => word.term === 'dubbing');

  return mask => {
    if (model) return (mask & model.bit) !== 0;
    if (!kinds) return makers ? (mask & makers) !== 0 : (mask & telling) !== 0;
    if ((mask & kinds) === kinds) return true;
    // Short of one qualifier (countersunk, thin), and right in maker or size and in something else.
    const lacking = kinds & ~mask;
    if (isOneBit(lacking) && lacking & qualifiers && mask & anchors && !isOneBit(mask & required))
      return true;
    if (mask & dubbing) return true; // Whatever fur it is made of.
    if ((mask & sources) !== sources || !(mask & kinds)) return false;
    if (mask & form || (sources && !form)) return true;
    return form ? false : 'if named';
  };
}

export const isNamedWhole = ({asked}, {product: {name}}) =>
  name.kinds.length > 0 &&
  name.kinds.every(({term}) => asked.some(word => word.terms.includes(term)));
