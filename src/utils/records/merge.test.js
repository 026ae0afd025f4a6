import fc from 'fast-check';
import {compareVersions, replaces} from './merge.js';

const version = fc.record({
  id: fc.constant('a'),
  updatedAt: fc.constantFrom('2027-01-01T00:00:00.000Z', '2027-01-01T00:00:00.001Z'),
  deleted: fc.boolean(),
  name: fc.constantFrom('Adams', 'Usual'),
  lineOrder: fc.shuffledSubarray(['x', 'y']),
});

const mergeAll = versions => versions.reduce((kept, next) => (replaces(next, kept) ? next : kept));

test('every order of arrival leaves the same version', () => {
  fc.assert(
    fc.property(fc.array(version, {minLength: 1}), versions => {
      expect(mergeAll([...versions].reverse())).toEqual(mergeAll(versions));
    }),
  );
});

test('a tombstone beats an edit made earlier or at once, and loses to a later one', () => {
  const at = (ms, deleted) => ({updatedAt: new Date(ms).toISOString(), deleted});
  expect(replaces(at(5, true), at(4, false))).toBe(true);
  expect(replaces(at(5, true), at(5, false))).toBe(true);
  expect(replaces(at(5, true), at(6, false))).toBe(false);
});

test('the order of keys makes no difference', () => {
  const record = {updatedAt: '2027-01-01T00:00:00.000Z', deleted: false, name: 'Adams'};
  expect(compareVersions(record, Object.fromEntries(Object.entries(record).reverse()))).toBe(0);
});
