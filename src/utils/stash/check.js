import {checkOwned} from '../hooks/ownedCheck.js';
import {sizeStep} from '../hooks/sizes.js';
import {LIMITS} from '../records/limits.js';
import {standInText, whatDiffers, wordStates} from './explain.js';
import {readQuestion} from './question.js';
import {rankItems} from './rank.js';

const MOST_ITEMS = 40;

const noVerdict = error => ({verdict: null, items: [], count: 0, words: [], error});

/** The hook that was asked for, with the best stand-ins that are owned. */
function askOwnedCheck({catalogue, owned}, {model, hookSize: size}) {
  const answers = (model?.hooks ?? []).map(hook => {
    const graded = checkOwned({catalogue, owned, hook, size}).graded.filter(
      each => each.hook !== hook,
    );
    return {hook, size, graded};
  });
  return (
    answers.find(({hook}) => owned.has(hook.id)) ??
    answers.find(({graded}) => graded.length) ??
    answers[0]
  );
}

/** A stand-in in the right size leads; then the very hook in its nearest sizes; then the rest. */
function orderHooks(index, rows, {size, graded}) {
  const away = ({slot}) =>
    Math.abs(sizeStep(index.entries[slot].sizeTerms[0] ?? '') - sizeStep(size ?? '')) || 0;
  const standIns = graded
    .slice(0, MOST_ITEMS)
    .map(entry => ({slot: index.indexed.get(entry.materials[0]), mask: 0, entry}));
  // The very hook in the very size can still differ, in its finish or its barb.
  const isVeryOne = size && rows.some(({slot}) => index.entries[slot].sizeTerms.includes(size));
  const leads = !isVeryOne && standIns[0] && standIns[0].entry.grade !== 'other-size' ? 1 : 0;
  return [
    ...standIns.slice(0, leads),
    ...[...rows].sort((a, b) => away(a) - away(b)),
    ...standIns.slice(leads),
  ];
}

/**
 * "Do I already have this?", as if the query were submitted:
 * `{verdict, unsettled, items, count, words, difference, hookAnswer}`. `items` are the first of
 * `count`, and `unsettled` says that the last word may not be finished.
 */
export function checkStash(index, query) {
  if (query.length > LIMITS.text)
    return noVerdict(`A search can have at most ${LIMITS.text} characters.`);
  const question = readQuestion(index, query);
  if (question.tooLong) return noVerdict('That is too many words. Keep to what the thing is.');
  if (!question.required) return noVerdict();

  const {same, like} = rankItems(index, question, {limit: MOST_ITEMS});
  const isOwned = same.count > 0 && index.items[same.rows[0].slot].inStock;
  const hookAnswer = isOwned ? undefined : askOwnedCheck(index, question);
  let {rows, count} = same.count ? same : like;
  if (hookAnswer && !same.count) {
    rows = orderHooks(index, rows, hookAnswer);
    count = rows.length;
  }

  const [first] = rows;
  const items = rows.map(({slot}) => index.items[slot]);
  const verdict = same.count ? (isOwned ? 'have' : 'out') : first ? 'similar' : 'none';
  const explain = () =>
    first.entry
      ? standInText(first.entry, hookAnswer.size)
      : whatDiffers(question, items[0].materials[0], first.mask);
  return {
    verdict,
    unsettled: question.unsettled,
    items,
    count,
    words:
      first && !first.entry
        ? wordStates(question, same.count ? first.mask | question.required : first.mask)
        : [],
    difference: verdict === 'similar' ? explain() : null,
    hookAnswer: hookAnswer ?? null,
  };
}
