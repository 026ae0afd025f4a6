import {makerKey} from '../hooks/codes.js';
import {termsOfHook} from '../hooks/hookTerms.js';
import {readHookQuery} from '../hooks/search.js';
import {isHookSize} from '../hooks/sizes.js';
import {endsUnsettled, readQuery} from '../words/readQuery.js';
import {queryTokens} from '../words/textSearch.js';
import {DESCRIBES_HOOKS} from '../words/vocabulary/roles.js';
import {hookTerm, isColourWord} from './entry.js';

const MOST_WORDS = 30; // One bit each.

/** `part` says what a word asks about: colour, size, maker, model, or the kind of thing. */
function partOf(word, index) {
  if (isColourWord(word)) return 'colour';
  if (word.role === 'number' || word.role === 'size') return 'size';
  if (word.role === 'maker') return 'maker';
  const held = word.terms.filter(index.terms.holds);
  return !word.role && held.length && held.every(term => index.colourTerms.has(term))
    ? 'colour'
    : 'kind';
}

const describesHook = word => word.role === 'hookWord' || DESCRIBES_HOOKS.has(word.term);

/** The model number asked for, unless the other words show that it is just a number: "GSP 100". */
function modelWord(words) {
  const code = words.find(word => word.hooks);
  if (!code) return undefined;
  const isItsMaker = ({term}) => code.hooks.some(hook => makerKey(hook.manufacturer) === term);
  if (words.some(isItsMaker)) return code;
  const fitsHook = word =>
    describesHook(word) ||
    word.role === 'filler' ||
    (word.role === 'number' && (!word.unit || isHookSize(word.term))) ||
    code.hooks.some(hook => word.terms.some(term => termsOfHook(hook).includes(term)));
  const isOtherThing = word => ['maker', 'form', 'source'].includes(word.role) && !fitsHook(word);
  // A short plain number is as often a denier or a shade, so it needs every word on its side.
  return (/^\d{1,3}$/.test(code.text) ? words.every(fitsHook) : !words.some(isOtherThing))
    ? code
    : undefined;
}

function askForModel(words, model) {
  for (const word of words) {
    if (word.hooks) {
      // "R50-94840" gives one hook's new and old numbers, and either will do.
      if (word !== model) model.hooks = [...model.hooks, ...word.hooks];
      word.optional = word !== model;
    }
    if (describesHook(word)) word.optional = true;
  }
  model.part = 'model';
  model.terms = model.hooks.map(hook => hookTerm(hook.id));
}

/**
 * A query as the stash check understands it. Each word has a `bit`; a material must have the
 * words of `required` to be the thing asked for, and the rest may be passed over.
 */
export function readQuestion(index, query) {
  const tokens = queryTokens(query);
  const withCodes = readHookQuery(tokens, index.catalogue, index.terms);
  const isJustANumber = withCodes.some(word => word.hooks) && !modelWord(withCodes);
  const read = isJustANumber ? readQuery(tokens, index.terms) : withCodes;
  const words = read.map(word => ({
    ...word,
    part: partOf(word, index),
    optional: word.role === 'filler',
  }));

  const model = modelWord(words);
  const plainMeaning = model && !words.some(word => word.role === 'maker') ? model.terms : [];
  if (model) askForModel(words, model);
  // With no maker named, "100" may also be a thread's size or Whiting's 100's.
  if (model) model.plainTerms = plainMeaning;

  // Hareline Dubbin is the maker's full name, unless it is all that says what the thing is.
  const dubbin = words.find(
    (word, at) => word.text === 'dubbin' && words[at - 1]?.term === 'hareline',
  );
  if (dubbin && words.some(word => word !== dubbin && word.part === 'kind' && !word.optional)) {
    dubbin.optional = true;
  }
  if (words.every(word => word.optional)) words.forEach(word => (word.optional = !word.term));

  const counted = [
    ...words.filter(word => !word.optional),
    ...words.filter(word => word.optional && word.term),
  ];
  const asked = counted.slice(0, MOST_WORDS);
  asked.forEach((word, at) => (word.bit = 1 << at));
  const bitsOf = test =>
    asked.reduce((bits, word) => (!word.optional && test(word) ? bits | word.bit : bits), 0);

  const size =
    model && words.find(word => word.part === 'size' && !word.optional && isHookSize(word.term));
  return {
    words,
    asked,
    bitsOf,
    required: bitsOf(() => true),
    tooLong: counted[MOST_WORDS]?.optional === false,
    model,
    hookSize: size?.term,
    mayBeHook:
      Boolean(model) ||
      words.some(word => describesHook(word) && word.role !== 'size' && word.role !== 'other') ||
      !words.some(word => word.role === 'form'),
    unsettled: endsUnsettled(query, tokens, index.terms),
  };
}
