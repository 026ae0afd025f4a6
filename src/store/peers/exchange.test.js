import {aMaterial} from '../../../test/builders.js';
import {fakeAsyncStorage} from '../../../test/fakes/asyncStorage.js';
import {channelPair} from '../../../test/fakes/channelPair.js';
import {openTestStore} from '../../../test/testStore.js';
import {selectLive} from '../records/selectors.js';
import {writeRecord} from '../records/writeRecords.js';
import {signedIn} from '../sync/syncSlice.js';
import {exchangeWithPeer} from './exchange.js';

const countOn = store => selectLive.material(store.getState()).length;
const withMaterials = count =>
  openTestStore({records: {material: Array.from({length: count}, () => aMaterial())}});

/** Resolves to how many records the first store sent. */
async function pair(stores, {messages, confirmOwner} = {}) {
  const ends = channelPair({messages});
  const send = jest.spyOn(ends[0], 'send');
  await Promise.allSettled(
    stores.map((store, side) => store.dispatch(exchangeWithPeer(ends[side], {confirmOwner}))),
  );
  return send.mock.calls.flatMap(([message]) => message.changes ?? []).length;
}

test('an interrupted sync goes on from the last page stored, and later ones send only changes', async () => {
  const stores = [await withMaterials(1200), await withMaterials(0)];
  await pair(stores, {messages: 8});
  expect(countOn(stores[1])).toBe(1000);
  expect(await pair(stores)).toBe(200);
  expect(await pair(stores)).toBe(0);
});

test('a device restored from a backup, whose counter went back, has nothing skipped', async () => {
  const [phone, tablet] = [await withMaterials(1), await withMaterials(0)];
  await pair([phone, tablet]);
  const backup = Object.fromEntries(phone.api.storage.rows);
  phone.dispatch(writeRecord('material', aMaterial()));
  await pair([phone, tablet]);

  const restored = await openTestStore({api: {storage: fakeAsyncStorage(backup)}});
  restored.dispatch(writeRecord('material', aMaterial()));
  await pair([restored, tablet]);
  expect([countOn(restored), countOn(tablet)]).toEqual([3, 3]);
});

test('benches of two accounts are merged only if both users agree', async () => {
  const stores = [await withMaterials(1), await withMaterials(1)];
  stores.forEach((store, at) =>
    store.dispatch(signedIn({userId: `user-${at}`, email: `${at}@example.org`})),
  );
  await pair(stores, {confirmOwner: async email => email === '0@example.org'});
  expect(stores.map(countOn)).toEqual([1, 1]);
  await pair(stores, {confirmOwner: async () => true});
  expect(stores.map(countOn)).toEqual([2, 2]);
});
