import {RATINGS} from './score.js';

/*
 * A hook is the specification's Hook plus `aliases`, `use`, `shape`, `estimated` and `confirmed`
 * (field names), `sources` and `swaps` (`{id, kind, source}`). The catalogue adds `rated`, and
 * `own` or `corrected`.
 */

export const CORRECTABLE = [...RATINGS, 'barbless', 'finish', 'discontinued'];
const BLANK = {manufacturer: '', use: '', finish: '', barbless: false, discontinued: false};
const NO_LISTS = {aliases: [], sizes: [], estimated: [], confirmed: [], sources: [], swaps: []};

const given = (record, fields) => fields.filter(field => (record[field] ?? null) !== null);
const picked = (record, fields) => Object.fromEntries(fields.map(field => [field, record[field]]));

function corrected(hook, correction) {
  const fields = given(correction, CORRECTABLE);
  const estimated = hook.estimated.filter(field => !fields.includes(field));
  return {...hook, ...picked(correction, fields), estimated, corrected: true};
}

function ownHook(record) {
  const fields = given(record, ['id', 'manufacturer', 'model', 'use', ...CORRECTABLE]);
  const rated = given(record, RATINGS).length === RATINGS.length;
  return {
    ...BLANK,
    ...NO_LISTS,
    ...picked(record, fields),
    rated,
    own: true,
    deleted: record.deleted,
  };
}

export const readChart = hooks => hooks.map(hook => ({...hook, rated: true}));

/** The chart with the user's corrections and own hooks. `byId` also holds deleted own hooks. */
export function buildCatalogue(chart, customHooks = {}) {
  const hooks = chart.map(hook =>
    customHooks[hook.id]?.deleted === false ? corrected(hook, customHooks[hook.id]) : hook,
  );
  const byId = new Map(hooks.map(hook => [hook.id, hook]));
  for (const record of Object.values(customHooks)) {
    if (byId.has(record.id)) continue;
    const hook = ownHook(record);
    byId.set(hook.id, hook);
    if (!record.deleted) hooks.push(hook);
  }
  return {hooks, byId};
}
