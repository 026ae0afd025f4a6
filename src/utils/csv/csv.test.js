import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import {loadBench} from '../../../tools/loadBench.js';
import {asColumns, exportCsv} from '../../store/csv/exportCsv.js';
import {importTable} from '../../store/csv/importCsv.js';
import {removeCustomHook} from '../../store/hooks/editHooks.js';
import {selectLive} from '../../store/records/selectors.js';
import {COLUMNS, guessMapping} from './columns.js';
import {readTable} from './readTable.js';
import {writeCsv} from './write.js';

const HEADER = 'category,name,size,quantity,location';
const CLEAN = `${HEADER}\nfeather,Coq de León,,0.5,Top drawer\nbead,Brass beads,"1/8""",20,\n`;

async function imported(content) {
  const {store, summary} = await loadBench(Buffer.from(content));
  return {...summary, store, rows: asColumns(store.getState(), summary.materials)};
}

const exported = store =>
  exportCsv()(store.dispatch, store.getState, {csvFiles: {share: text => text}});

test('a clean file is read as written', async () => {
  expect((await imported(CLEAN)).rows).toMatchObject([
    {category: 'feather', name: 'Coq de León', quantity: 0.5, unit: 'pcs', location: 'Top drawer'},
    {category: 'bead', size: '1/8"', quantity: 20, location: 'Home'},
  ]);
});

test.each([
  ['a BOM', `\ufeff${CLEAN}`],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ['Windows-1252', Buffer.from(CLEAN, 'latin1')],
  ['mixed line ends', CLEAN.replace('\n', '\r\n').replace('drawer\n', 'drawer\r')],
  ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replace('0.5', '0,5')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a sep= line', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['a title and empty rows', `My bench, 2027,,,\n\n${CLEAN.replace('\nbead', '\n,,,,\n\nbead')}`],
  ['short rows', CLEAN.replace('20,', '20')],
  ['a bare inch mark', CLEAN.replace('"1/8"""', '1/8"')],
  [
    'other headers in another order',
    'QTY,Item Name,Drawer,Type,Size\n½,Coq de León,Top drawer,Feathers,\n20,Brass beads,,BEADS,1/8"',
  ],
])('%s gives the same materials', async (_, content) => {
  expect((await imported(content)).rows).toEqual((await imported(CLEAN)).rows);
});

test('bad rows are skipped and odd ones reported, each with its line in the file', async () => {
  const {skipped, warnings, rows} = await imported(
    'Title\nname,quantity,size,unit,notes\nA,1,,,"two\nlines"\n,1\nB,-1\nC,some\nD,\nE,"1,000"\nF,1,8-Jan,hank\nG,1,,,x,y',
  );
  expect(skipped.map(({line, reason}) => `${line} ${reason}`)).toEqual([
    '5 The name is empty',
    '6 The quantity is negative',
    '7 The quantity "some" is not a number',
    '8 The quantity is empty',
    expect.stringMatching(/^9 .*two ways/),
    expect.stringMatching(/^11 .*more cells/),
  ]);
  expect(warnings).toMatchObject([
    {line: 10, reason: 'The unit "hank" became pcs'},
    {line: 10, reason: expect.stringContaining('looks like a date')},
  ]);
  expect(rows.map(({name}) => name)).toEqual(['A', 'F']);
});

test.each([
  ['a workbook', 'PK\x03\x04rest', /Save As/],
  ['an unclosed quote', `${HEADER}\nbead,"Brass,,1,\nbead,Glass,,1,\n`, /Line 2 has a quote mark/],
  [
    'a quote closed by a later inch mark',
    `${HEADER}\nbead,"Brass,,1,\nbead,Glass,,1,\nbead,Lead,1/8",1,\n`,
    /Line 2 has a quote mark/,
  ],
  [
    'a quote closed on the next row',
    `${HEADER}\nbead,"Brass,,1,\nbead,Lead,1/8",1,\n`,
    /Line 2 has a quote mark/,
  ],
  ['no name column', 'colour,size\nred,2', /No column holds the name/],
  ['too many rows', `name\n${'x\n'.repeat(50_001)}`, /more than 50000 rows/],
  ['too many bytes', Buffer.alloc(21 * 1024 * 1024), /over 20 MB/],
  ['nothing', '\n', /empty/],
])('a file with %s is refused', async (_, content, message) => {
  await expect(imported(content)).rejects.toThrow(message);
});

test('hooks link to the chart, and one outside it becomes an own hook, once', async () => {
  const {rows, warnings} = await imported(
    'category,name,brand,hook_manufacturer,hook_model\nHooks,a,,TMC,100.0\nhook,b,,Dai Riki,#135\nhook,TMC 2487 Scud,Tiemco,,\nhook,c,,Sprite,S1401\nhook,d,,sprite,S 1401',
  );
  expect(rows.map(row => `${row.hook_manufacturer} ${row.hook_model}`)).toEqual([
    'Tiemco 100',
    'Dai-Riki 135',
    'Tiemco 2487',
    'Sprite S1401',
    'Sprite S1401',
  ]);
  expect(warnings).toMatchObject([{line: 5}]);
});

test('an export gives a fresh install the same materials, and adds none to its own', async () => {
  const {store, rows} = await imported(readFileSync('data/stash.csv'));
  const sorted = list => list.map(row => JSON.stringify(row)).sort();
  expect(sorted((await imported(exported(store))).rows)).toEqual(sorted(rows));

  const table = readTable(Buffer.from(exported(store)));
  const again = await store.dispatch(importTable(table, guessMapping(table.headers)));
  expect([
    again.materials.length,
    again.skipped.length,
    selectLive.material(store.getState()).length,
  ]).toEqual([0, 300, 300]);
});

test('an export adds nothing to its own install after an own hook was taken off the list', async () => {
  const {store, materials} = await imported(
    'category,name,brand,hook_model\nhook,Wets,Sprite,S1160',
  );
  store.dispatch(removeCustomHook(materials[0].hookId));
  const table = readTable(Buffer.from(exported(store)));
  expect((await store.dispatch(importTable(table, guessMapping(table.headers)))).materials).toEqual(
    [],
  );
});

test('any text survives an export, and no cell starts a formula', async () => {
  const piece = fc.constantFrom('=', '+', '-', '@', "'", '"', ',', ';', '\n', 'é', 'x');
  const cell = fc
    .array(piece, {minLength: 1, maxLength: 8})
    .map(pieces => pieces.join('').trim() || 'x');
  await fc.assert(
    fc.asyncProperty(cell, cell, async (name, notes) => {
      const file = writeCsv([
        {...Object.fromEntries(COLUMNS.map(column => [column, ''])), name, notes, quantity: 1},
      ]);
      expect(
        readTable(Buffer.from(file)).rows[0].cells.filter(each => /^[=+\-@]/.test(each)),
      ).toEqual([]);
      expect((await imported(file)).rows).toMatchObject([{name, notes}]);
    }),
  );
});
