import {isPublishedSwap} from './closeness.js';
import {matchScore} from './score.js';

const SHOWN = 10;

/** Every tie-break after the score and before the id, as one number: the lower comes first. */
const tieBreak = (source, hook, owned, size) =>
  (hook.discontinued ? 256 : 0) +
  (owned ? 0 : 128) +
  (isPublishedSwap(source, hook) ? 0 : 64) +
  (hook.shape === source.shape ? 0 : 32) +
  (size && hook.sizes.includes(size) ? 0 : 16) +
  (hook.barbless === source.barbless ? 0 : 8) +
  hook.estimated.length;

const comesBefore = (score, tie, id, other) =>
  score !== other.score
    ? score < other.score
    : tie !== other.tie
      ? tie < other.tie
      : id < other.hook.id;

/** The ten nearest by the specification's score. Filters apply before the cut. */
export function nearestHooks({catalogue, owned, hook: source, size, filters = {}}) {
  if (!source.rated) return [];
  const {ownedOnly, barbless, stillMade} = filters;
  const {hooks} = catalogue;
  const best = [];
  let worst = Infinity;
  for (let at = 0; at < hooks.length; at++) {
    const hook = hooks[at];
    // Most of the chart is ruled out by its shank alone.
    const shank = (hook.shankX - source.shankX) * 2;
    if (shank > worst || -shank > worst) continue;
    const score = matchScore(source, hook);
    if (score > worst || !hook.rated || hook.id === source.id) continue;
    const isOwned = owned.has(hook.id);
    if (
      (ownedOnly && !isOwned) ||
      (barbless && !hook.barbless) ||
      (stillMade && hook.discontinued)
    ) {
      continue;
    }
    const tie = tieBreak(source, hook, isOwned, size);
    let place = best.length;
    while (place > 0 && comesBefore(score, tie, hook.id, best[place - 1])) place--;
    if (place === SHOWN) continue;
    best.splice(place, 0, {hook, score, tie, owned: isOwned});
    if (best.length > SHOWN) best.pop();
    if (best.length === SHOWN) worst = best[SHOWN - 1].score + 0.005;
  }
  return best;
}
