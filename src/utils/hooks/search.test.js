import {chart} from '../../store/hooks/catalogue.js';
import {findHook} from './lookup.js';
import {ownHookDraft} from './ownHookDraft.js';
import {searchHooks} from './search.js';

test.each([
  ['tmc100', 'tiemco-100'],
  ['TMC 200 R', 'tiemco-200r'],
  ['dai riki #135', 'dai-riki-135'],
  ['daichi 1180', 'daiichi-1180'],
  ['Tienco 5262', 'tiemco-5262'],
  ['R50-94840', 'mustad-r50'],
  ['hanak 450', 'hanak-h450bl'],
  ['ahrex 540', 'ahrex-fw540'],
  ['FM50 85', 'fulling-mill-fm5085'],
  ['100 SPBL', 'tiemco-100sp-bl'],
  ['tmc 24', 'tiemco-2457'],
  ['tmc 100 #14', 'tiemco-100', '14'],
  ['811s 1/0', 'tiemco-811s', '1/0'],
  ['TMC 101 Dry Fly Hook - 24 - 25 Pack', 'tiemco-101', '24'],
])('"%s" finds %s first', (query, id, ...[size]) => {
  const found = searchHooks(chart, query);
  expect([found.hooks[0].id, found.size]).toEqual([id, size]);
});

test('digits are never fuzzy, and traits are searched', () => {
  expect(searchHooks(chart, '9671').hooks.map(({id}) => id)).toEqual(['mustad-9671']);
  expect(searchHooks(chart, '9673').hooks).toEqual([]);
  const {hooks} = searchHooks(chart, '2xl nymph barbless');
  expect(hooks.length).toBeGreaterThan(0);
  expect(hooks.every(({shankX, barbless}) => shankX === 2 && barbless)).toBe(true);
});

test('every chart hook is found by its maker and model', () => {
  expect(
    chart.hooks.filter(hook => findHook(chart, hook.manufacturer, hook.model) !== hook),
  ).toEqual([]);
  expect(
    chart.hooks
      .filter(
        hook =>
          !searchHooks(chart, `${hook.manufacturer} ${hook.model}`)
            .hooks.slice(0, 3)
            .includes(hook),
      )
      .map(({id}) => id),
  ).toEqual([]);
});

test.each([
  ['TMC', '100', 'tiemco-100'],
  ['Tiemco', 'TMC 100', 'tiemco-100'],
  ['Dai Riki', '#135', 'dai-riki-135'],
  ['Dai-Riki', '60', 'dai-riki-060'],
  ['', '94840', 'mustad-94840'],
  ['', '300', undefined],
  ['Acme', '100', undefined],
  ['Tiemco', '100 XYZ', undefined],
])('the cells %s and %s link to %s', (maker, model, id) => {
  expect(findHook(chart, maker, model)?.id).toBe(id);
});

test('a hook that was not found is split into maker, model and size', () => {
  expect(ownHookDraft(chart, 'fulling mill 9999 #12')).toEqual({
    manufacturer: 'Fulling Mill',
    model: '9999',
    size: '12',
  });
  expect(ownHookDraft(chart, 'Sprite S1401')).toEqual({manufacturer: 'Sprite', model: 'S1401'});
});
