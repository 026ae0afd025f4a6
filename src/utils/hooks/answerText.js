import {formatStock} from '../materials/quantity.js';
import {capitalised} from '../text/phrases.js';
import {describeDifference, restsOnEstimate} from './difference.js';
import {hookName} from './names.js';
import {materialsIn} from './owned.js';
import {formatSize, sizeKey, sizeStep} from './sizes.js';

const HEADLINES = {
  same: 'You own this hook',
  substitute: 'You own a substitute',
  close: 'You own a close match',
};

export const sizedName = (hook, size) => `${hookName(hook)} ${formatSize(size ?? '')}`.trim();

export const sizesText = holdings =>
  holdings.map(({size}) => formatSize(size) || 'no size').join(', ');

/** "one size larger" or "one size smaller", for a hook graded `other-size`. */
export const sizeShift = (entry, size) =>
  `one size ${entry.step < sizeStep(sizeKey(size)) ? 'larger' : 'smaller'}`;

function whatToBuy(source, size, buy) {
  if (!source.rated) return 'Fill in its ratings to find matches.';
  const other = buy && sizedName(buy, size);
  if (!source.discontinued && !source.own) {
    return `Buy the ${sizedName(source, size)}${buy ? `, or else the ${other}` : ''}.`;
  }
  return buy ? `Best to buy: ${other}.` : 'The chart has nothing like it that is still made.';
}

/** The owned-hook check's verdict as `{status, headline, detail, caution}`. */
export function answerText({source, size, answer: {verdict, graded, buy}, placeOf}) {
  if (verdict === 'none') {
    const headline = `You own nothing that will do${size ? ` in ${formatSize(size)}` : ''}`;
    return {status: 'missing', headline, detail: whatToBuy(source, size, buy)};
  }
  const [best] = graded;
  const holdings = size ? [best] : graded.filter(({hook}) => hook === best.hook);
  const difference = describeDifference(source, best.hook);
  const stock = formatStock(materialsIn(holdings), placeOf);
  const inOtherSize = best.modelGrade === 'same' ? 'You own it' : 'You own a match';
  return {
    status: verdict === 'same' ? 'have' : 'substitute',
    headline: HEADLINES[verdict] ?? `${inOtherSize} ${sizeShift(best, size)}`,
    detail: `${hookName(best.hook)} ${sizesText(holdings)}${holdings.length > 1 ? '. In all' : ''}, ${stock}.${difference ? ` ${capitalised(difference)}.` : ''}`,
    caution: restsOnEstimate(source, best.hook) ? 'Some of these ratings are estimated.' : null,
  };
}
