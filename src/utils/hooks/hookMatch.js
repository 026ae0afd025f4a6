import {nearestHooks} from './nearest.js';
import {checkOwned} from './ownedCheck.js';
import {sizeKey} from './sizes.js';

/** Everything that Hook Match shows for `{catalogue, owned, hook, size, filters}`. */
export function hookMatch(question) {
  const {catalogue, hook} = question;
  const {verdict, graded, buy} = checkOwned(question);
  return {
    verdict,
    graded,
    buy,
    nearest: nearestHooks({...question, size: sizeKey(question.size)}),
    swaps: hook.swaps.map(swap => ({...swap, hook: catalogue.byId.get(swap.id)})),
  };
}
