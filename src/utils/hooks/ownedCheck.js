import {isCloseByRule, isPublishedSwap, likelihood} from './closeness.js';
import {isSubstitute, matchScore} from './score.js';
import {sizeKey, sizeStep} from './sizes.js';

const RANK = {same: 0, substitute: 1, close: 2, 'other-size': 3};

function gradeModel(wanted, offered) {
  if (offered.id === wanted.id) return 'same';
  if (isSubstitute(wanted, offered)) return 'substitute';
  return isCloseByRule(wanted, offered) || isPublishedSwap(wanted, offered) ? 'close' : null;
}

/** The likeliest stand-in that is still made, preferring one listed in the size. */
function bestToBuy(catalogue, wanted, size) {
  let best;
  let lowest = Infinity;
  for (const hook of catalogue.hooks) {
    if (hook.discontinued || hook.own || hook.id === wanted.id) continue;
    if (!isCloseByRule(wanted, hook) && !isPublishedSwap(wanted, hook)) continue;
    const cost = likelihood(wanted, hook) + (!size || hook.sizes.includes(size) ? 0 : 3);
    if (cost < lowest) [best, lowest] = [hook, cost];
  }
  return best;
}

/**
 * Looks through every hook owned. `graded` is `[{hook, size, materials, grade, modelGrade, score}]`,
 * one for each size owned, best first. With no size, hooks are graded on the model alone.
 * `buy` is named when the verdict is `none`.
 */
export function checkOwned({catalogue, owned, hook: wanted, size: givenSize}) {
  const size = sizeKey(givenSize);
  const step = sizeStep(size);
  const graded = [];
  owned.forEach((holdings, id) => {
    const hook = catalogue.byId.get(id);
    const modelGrade = hook && gradeModel(wanted, hook);
    if (!modelGrade) return;
    for (const holding of holdings) {
      const inSize = !size || holding.size === size;
      if (!inSize && !(Math.abs(holding.step - step) <= 1)) continue;
      const grade = inSize ? modelGrade : 'other-size';
      graded.push({
        hook,
        size: holding.size,
        materials: holding.materials,
        grade,
        modelGrade,
        score: wanted.rated && hook.rated ? matchScore(wanted, hook) : null,
        order: RANK[grade] * 100 + (modelGrade === 'same' ? -1 : likelihood(wanted, hook)),
        step: holding.step,
      });
    }
  });
  graded.sort(
    (a, b) =>
      a.order - b.order ||
      (a.hook === b.hook ? a.step - b.step || 0 : a.hook.id < b.hook.id ? -1 : 1),
  );
  if (graded.length) return {verdict: graded[0].grade, graded};
  return {verdict: 'none', graded, buy: bestToBuy(catalogue, wanted, size)};
}
