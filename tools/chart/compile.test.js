import {readFileSync} from 'node:fs';
import {compileChart, compileProjectChart} from './compile.js';

const read = path => readFileSync(path, 'utf8');

test('assets/hooks.json is built from the data (run `npm run chart` if not)', () => {
  expect(JSON.parse(read('assets/hooks.json'))).toEqual(compileProjectChart());
});

test('no released id has changed or gone, since users’ records hold them', () => {
  const ids = compileProjectChart().map(({id}) => id);
  expect(ids).toEqual(
    expect.arrayContaining(read('test/fixtures/hook-ids.txt').trim().split('\n')),
  );
});

test('a wrong row is refused by name', () => {
  const [hooks, swaps] = [read('data/hooks.csv'), read('data/swaps.csv')];
  expect(() => compileChart(hooks.replace(',down,', ',sideways,'), swaps)).toThrow(
    /Ahrex FW500: Eye must be one of/,
  );
  expect(() => compileChart(hooks, swaps.replace('NS115', 'NS999'))).toThrow(
    'Ahrex NS999 is not in hooks.csv',
  );
});
