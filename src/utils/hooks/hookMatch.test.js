import fc from 'fast-check';
import {aCustomHook, aMaterial} from '../../../test/builders.js';
import {closeFigures} from '../../../tools/chart/closeFigures.js';
import {chart} from '../../store/hooks/catalogue.js';
import {answerText} from './answerText.js';
import {buildCatalogue} from './catalogue.js';
import {isCloseByRule} from './closeness.js';
import {describeDifference} from './difference.js';
import {hookMatch} from './hookMatch.js';
import {ownedHooksOf} from './owned.js';

const hook = id => chart.byId.get(id);
const owning = (...held) =>
  ownedHooksOf(
    held.map(([hookId, size, quantity = 25]) =>
      aMaterial({category: 'hook', hookId, size, quantity}),
    ),
  );
const ask = (id, size, owned, catalogue = chart) =>
  hookMatch({catalogue, owned, hook: catalogue.byId.get(id), size});

/** The specification and its tie-breaks, read word for word. */
function bruteForce(source, size, owned, {ownedOnly, barbless, stillMade}) {
  const keysOf = other => [
    Math.abs(source.shankX - other.shankX) / 0.5 +
      Math.abs(source.wireX - other.wireX) +
      (source.gapeClass !== other.gapeClass ? 1 : 0) +
      (source.eye !== other.eye ? 2 : 0) +
      (source.type !== other.type ? 1.5 : 0),
    other.discontinued,
    !owned.has(other.id),
    !source.swaps.some(({id}) => id === other.id),
    other.shape !== source.shape,
    !other.sizes.includes(size),
    other.barbless !== source.barbless,
    other.estimated.length,
    other.id,
  ];
  return chart.hooks
    .filter(
      other =>
        other !== source &&
        (!ownedOnly || owned.has(other.id)) &&
        (!barbless || other.barbless) &&
        !(stillMade && other.discontinued),
    )
    .map(keysOf)
    .sort((a, b) => {
      const at = a.findIndex((key, index) => key !== b[index]);
      return a[at] < b[at] ? -1 : 1;
    })
    .slice(0, 10)
    .map(keys => [keys.at(-1), keys[0]]);
}

test('the ten nearest are those of the specification, in its order', () => {
  const anyHook = fc.constantFrom(...chart.hooks);
  const filters = fc.record({
    ownedOnly: fc.boolean(),
    barbless: fc.boolean(),
    stillMade: fc.boolean(),
  });
  fc.assert(
    fc.property(
      anyHook,
      fc.constantFrom(null, '2', '14'),
      fc.array(anyHook, {maxLength: 40}),
      filters,
      (source, size, held, given) => {
        const owned = owning(...held.map(({id}) => [id, '14']));
        const {nearest} = hookMatch({catalogue: chart, owned, hook: source, size, filters: given});
        expect(nearest.map(row => [row.hook.id, row.score])).toEqual(
          bruteForce(source, size, owned, given),
        );
      },
    ),
    {numRuns: 200},
  );
});

test.each([
  ['same', '14', ['mustad-94840', 'sz 14']],
  ['substitute', '#14', ['orvis-1509', '14']],
  ['close', '14', ['tiemco-100', '14']],
  ['close', null, ['tiemco-100', '22']],
  ['other-size', '14', ['tiemco-100', '16']],
  ['other-size', '1', ['mustad-94840', '1/0']],
  ['none', '14', ['tiemco-100', '18']],
  ['none', '14', ['tiemco-100', '14', 0]],
  ['none', '14', ['tiemco-2457', '14']],
])('a 94840 is graded %s in size %s by %j', (verdict, size, held) => {
  expect(ask('mustad-94840', size, owning(held)).verdict).toBe(verdict);
});

test('the rule names 85% of published swaps and admits at most 9% of the chart', () => {
  const {named, admitted} = closeFigures(chart);
  expect(named).toBeGreaterThanOrEqual(0.85);
  expect(admitted).toBeLessThanOrEqual(0.09);
});

test('the rule never offers a double for a single, a jig for another, or fresh water for salt', () => {
  const wrong = chart.hooks.flatMap(wanted =>
    chart.hooks.filter(
      offered =>
        isCloseByRule(wanted, offered) &&
        (['double', 'treble', 'jig'].some(
          shape => offered.shape === shape && wanted.shape !== shape,
        ) ||
          (offered.type === 'jig' && wanted.type !== 'jig' && wanted.shape !== 'jig') ||
          (wanted.type === 'salt' && offered.type !== 'salt')),
    ),
  );
  expect(wrong).toEqual([]);
});

test('with nothing that will do, the best hook still made is named', () => {
  const answer = ask('mustad-94840', '18', owning());
  expect(answer.buy).toMatchObject({
    discontinued: false,
    type: 'dry',
    sizes: expect.arrayContaining(['18']),
  });
  expect(answerText({source: hook('mustad-94840'), size: '18', answer}).detail).toMatch(
    /^Best to buy: .* #18\.$/,
  );
});

test('differences are in a tier’s words, with shape first and estimates marked', () => {
  const source = {...hook('tiemco-100'), estimated: []};
  const other = {
    ...source,
    shape: 'curved',
    shankX: 1,
    wireX: 0,
    eye: 'straight',
    sizes: ['12'],
    estimated: ['shankX'],
  };
  expect(describeDifference(source, other, '22')).toBe(
    'curved shank, about 1X longer, heavier wire, straight eye, not listed in #22',
  );
});

test('an own hook takes part once it is rated, and a correction changes the chart’s values', () => {
  const {type, shankX, wireX, gapeClass, eye, shape} = hook('mustad-94840');
  const withOwn = fields => buildCatalogue(chart.hooks, {own: aCustomHook({id: 'own', ...fields})});
  expect(ask('mustad-94840', '14', owning(['own', '14']), withOwn({})).verdict).toBe('none');
  expect(
    ask(
      'mustad-94840',
      '14',
      owning(['own', '14']),
      withOwn({type, shankX, wireX, gapeClass, eye, shape}),
    ).verdict,
  ).toBe('substitute');

  const corrected = buildCatalogue(chart.hooks, {
    'tiemco-100': aCustomHook({id: 'tiemco-100', gapeClass}),
  });
  expect(ask('mustad-94840', '14', owning(['tiemco-100', '14']), corrected).verdict).toBe(
    'substitute',
  );
});
