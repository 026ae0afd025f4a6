import {LIMITS} from './limits.js';
import {PAGE_CHARACTERS} from './protocol.js';

/** `changes` in order, cut into pages that are within the limits of count and size. */
export function* inPages(changes) {
  let page = [];
  let characters = 0;
  for (const change of changes) {
    page.push(change);
    characters += JSON.stringify(change).length;
    if (page.length < LIMITS.syncPage && characters < PAGE_CHARACTERS) continue;
    yield page;
    [page, characters] = [[], 0];
  }
  if (page.length) yield page;
}
