import {visitMatches} from './findSlots.js';
import {colourTest, isNamedWhole, kindTest, spareSizeTest} from './judge.js';

const WEIGHT = {model: 40, kind: 12, colour: 5, size: 4, maker: 6};
const OPTIONAL_WEIGHT = 1;

/** Keeps the `limit` highest, in order, and counts them all. Of equals the earlier slot wins. */
function createTop(limit) {
  const rows = [];
  const top = {rows, count: 0, floor: -Infinity};
  top.offer = (slot, mask, score) => {
    top.count++;
    if (score <= top.floor) return;
    let place = rows.length;
    while (
      place > 0 &&
      (rows[place - 1].score < score ||
        (rows[place - 1].score === score && rows[place - 1].slot > slot))
    )
      place--;
    rows.splice(place, 0, {slot, mask, score});
    if (rows.length > limit) rows.pop();
    if (rows.length === limit) top.floor = rows[limit - 1].score;
  };
  return top;
}

/**
 * The best items for a question, as two tops: `same`, those that are the thing asked for, and
 * `like`, those of its kind. With `loose`, anything that shares a word for its kind is like it.
 */
export function rankItems(index, question, {limit, loose}) {
  const {items, entries} = index;
  const {asked, required, bitsOf, mayBeHook} = question;
  const form = asked.find(word => word.role === 'form')?.term;
  const [sameColour, spareSize, sameKind] = [colourTest, spareSizeTest, kindTest].map(test =>
    test(question),
  );
  const kinds = bitsOf(word => word.part === 'kind');
  const [same, like] = [createTop(limit), createTop(limit)];
  const byMask = new Map();

  visitMatches(index, question, (slot, mask) => {
    let judged = byMask.get(mask);
    if (judged === undefined) {
      const weigh = (sum, word) =>
        sum + (mask & word.bit ? (word.optional ? OPTIONAL_WEIGHT : WEIGHT[word.part]) : 0);
      judged = {score: asked.reduce(weigh, 0), kind: loose ? (mask & kinds) !== 0 : sameKind(mask)};
      byMask.set(mask, judged);
    }
    const entry = entries[slot];
    // The chart calls a hook "down eye" or "tube fly", which does not make it eyes or a tube.
    if (entry.hook && !mayBeHook && !entry.product.name.terms.includes(form)) return;
    const hasAll = ((spareSize ? mask | spareSize(entry, mask) : mask) & required) === required;
    if (!hasAll && (!judged.kind || (same.count > 0 && !loose))) return;
    const {inStock} = items[slot];
    // The fewer words a material has besides those asked for, the more surely it is meant.
    const score =
      judged.score - entry.product.name.kinds.length * 0.1 - entry.colour.words.length * 0.05;
    if (hasAll && sameColour(entry)) same.offer(slot, mask, inStock ? score + 1000 : score);
    else if (inStock && (hasAll || judged.kind === true || isNamedWhole(question, entry))) {
      like.offer(slot, mask, score);
    }
  });
  return {same, like};
}
