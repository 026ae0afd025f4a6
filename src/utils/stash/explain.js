import {sizedName, sizeShift} from '../hooks/answerText.js';
import {materialLabel, sizeLabel} from '../materials/describe.js';
import {formatSize} from '../hooks/sizes.js';
import {titled} from '../words/titled.js';

const asTyped = words => [...new Set(words.map(word => word.text))].join(' ');

/** The query's words as the screen shows them, against the item with `mask`. */
export function wordStates({words}, mask) {
  const states = [];
  for (const word of words) {
    const state = mask & word.bit ? 'matched' : word.optional ? 'skipped' : 'missing';
    const last = states[states.length - 1];
    const readAs =
      word.role === 'number' || word.text.startsWith(word.term) ? undefined : word.term;
    if (last?.text !== word.text) states.push({text: word.text, state, readAs});
    else Object.assign(last, {readAs: undefined, state: state === 'missing' ? state : last.state});
  }
  return states;
}

/** How `material`, which has the words of `mask`, differs from what was asked for. */
export function whatDiffers({asked, model}, material, mask) {
  const of = part => asked.filter(word => word.part === part && !word.optional);
  const lacks = part => of(part).some(word => !(mask & word.bit));
  if (lacks('kind')) return `The nearest that you have is ${materialLabel(material)}`;

  const size = asTyped(of('size'));
  const colourDiffers = lacks('colour') || (!lacks('size') && !lacks('maker'));
  const traits = [
    colourDiffers && [material.colour, titled(asTyped(of('colour')))],
    lacks('size') && [sizeLabel(material), model ? formatSize(size) : size],
  ].filter(Boolean);
  const maker = titled(asTyped(of('maker')));
  if (traits.some(([held]) => !held) || (lacks('maker') && (traits.length || !material.brand))) {
    return `The nearest that you have is ${materialLabel(material)}`;
  }
  if (!traits.length) return `You have it from ${material.brand}, not ${maker}`;
  const side = at => traits.map(trait => trait[at]).join(' ');
  return `You have it in ${side(0)}, not ${side(1)}`;
}

export function standInText(best, size) {
  const name = sizedName(best.hook, best.size);
  if (best.grade === 'other-size')
    return `Not this one, but your ${name} is a match ${sizeShift(best, size)}`;
  return `Not this one, but your ${name} is a ${best.grade === 'substitute' ? 'substitute' : 'close match'}`;
}
