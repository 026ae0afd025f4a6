import {createInterface} from 'node:readline';
import {chart as catalogue} from '../../src/store/hooks/catalogue.js';
import {hookMatch} from '../../src/utils/hooks/hookMatch.js';
import {findHook} from '../../src/utils/hooks/lookup.js';
import {hookName} from '../../src/utils/hooks/names.js';
import {ownedHooksOf} from '../../src/utils/hooks/owned.js';

const byName = new Map(catalogue.hooks.map(hook => [hookName(hook), hook]));

function named(name) {
  const hook = byName.get(name) ?? findHook(catalogue, '', String(name));
  if (!hook) throw new Error(`${name} is not in the chart`);
  return hook;
}

function answer({hook, size, ownedOnly, owned = []}) {
  const materials = owned.map(each => ({quantity: 1, ...each, hookId: named(each.hook).id}));
  const {verdict, nearest, graded} = hookMatch({
    catalogue,
    owned: ownedHooksOf(materials),
    hook: named(hook),
    size,
    filters: {ownedOnly},
  });
  return {
    verdict,
    nearest: nearest.map(row => ({hook: hookName(row.hook), score: row.score, owned: row.owned})),
    owned: graded.map(row => ({
      hook: hookName(row.hook),
      size: row.size || null,
      grade: row.grade,
    })),
  };
}

export async function run() {
  for await (const line of createInterface({input: process.stdin})) {
    if (!line.trim()) continue;
    try {
      console.log(JSON.stringify(answer(JSON.parse(line))));
    } catch (error) {
      console.log(JSON.stringify({error: error.message}));
      process.exitCode = 1;
    }
  }
}
