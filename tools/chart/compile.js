import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import {hookName} from '../../src/utils/hooks/names.js';
import {RATINGS} from '../../src/utils/hooks/score.js';
import {isHookSize} from '../../src/utils/hooks/sizes.js';
import {changeError} from '../../src/utils/records/schema.js';

const FLAGS = {true: true, false: false};
const SWAP_KINDS = ['chart', 'recipe', 'advice'];

const rowsOf = text => Papa.parse(text, {header: true, skipEmptyLines: true}).data;
const list = (cell, separator = ';') => cell.split(separator).filter(Boolean);
const slug = text => text.toLowerCase().replace(/[^a-z0-9]+/g, '-');

function readHook(row) {
  const {manufacturer, model, use, type, gapeClass, eye, shape, finish} = row;
  const traits = {
    id: slug(hookName(row)),
    ...{manufacturer, model, use, type, gapeClass, eye, shape, finish},
    shankX: row.shankX === '' ? NaN : Number(row.shankX),
    wireX: row.wireX === '' ? NaN : Number(row.wireX),
    barbless: FLAGS[row.barbless] ?? row.barbless,
    discontinued: FLAGS[row.discontinued] ?? row.discontinued,
  };
  const [sizes, estimated] = [list(row.sizes), list(row.estimated)];
  const record = {...traits, updatedAt: new Date(0).toISOString(), deleted: false};
  const problem =
    changeError({type: 'customHook', record}) ??
    ([...RATINGS, 'manufacturer'].some(field => traits[field] === '') && 'A rating is empty') ??
    null;
  const listProblem =
    (!sizes.every(isHookSize) && 'A size is not a hook size') ||
    (!estimated.every(field => RATINGS.includes(field)) && 'An estimated field is not a rating');
  if (problem || listProblem)
    throw new Error(`hooks.csv, ${hookName(row)}: ${problem || listProblem}`);
  const lists = {
    aliases: list(row.aliases),
    confirmed: list(row.confirmed),
    sources: list(row.sources, ' '),
  };
  return {...traits, sizes, estimated, ...lists, swaps: []};
}

/** The chart from the text of hooks.csv and swaps.csv. Throws on the first row that is wrong. */
export function compileChart(hooksText, swapsText) {
  const hooks = rowsOf(hooksText).map(readHook);
  const repeated = hooks.find((hook, at) => hooks.findIndex(({id}) => id === hook.id) !== at);
  if (repeated) throw new Error(`hooks.csv: two hooks have the id ${repeated.id}`);

  for (const {hooks: names, kind, source} of rowsOf(swapsText)) {
    if (!SWAP_KINDS.includes(kind) || !/^https?:/.test(source)) {
      throw new Error(`swaps.csv, ${names}: it needs a kind and an address`);
    }
    const group = list(names).map(name => {
      const hook = hooks.find(each => hookName(each) === name);
      if (!hook) throw new Error(`swaps.csv: ${name} is not in hooks.csv`);
      return hook;
    });
    for (const hook of group) {
      const fresh = group.filter(
        other => other !== hook && !hook.swaps.some(({id}) => id === other.id),
      );
      hook.swaps.push(...fresh.map(({id}) => ({id, kind, source})));
    }
  }
  return hooks;
}

export const compileProjectChart = () =>
  compileChart(readFileSync('data/hooks.csv', 'utf8'), readFileSync('data/swaps.csv', 'utf8'));
