// test/fixtures/VERSION holds what that release wrote. Every later release must open it whole.
import {copyFileSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {buildApp} from '../../server/app.js';
import {createCloudClient} from '../../src/api/cloud/client.js';
import {
  selectBench,
  selectLinesByPattern,
  selectPatterns,
} from '../../src/store/patterns/selectors.js';
import {hasPremium} from '../../src/store/premium/allowance.js';
import {selectPendingCount, selectTable} from '../../src/store/records/selectors.js';
import {selectOwner} from '../../src/store/sync/syncSlice.js';
import {patternStatus} from '../../src/utils/patterns/readiness.js';
import {fakeAsyncStorage} from '../../test/fakes/asyncStorage.js';
import {injectAdapter} from '../../test/fakes/injectAdapter.js';
import {newDataDir} from '../../test/servers.js';
import {openTestStore} from '../../test/testStore.js';

const THREAD = {
  name: 'UNI-Thread',
  colour: 'Gray',
  size: '8/0',
  barcodes: ['4006381333931'],
  notes: 'Café drawer',
};

test('a device store written by 1.0.0 opens whole', async () => {
  const storage = fakeAsyncStorage(
    JSON.parse(readFileSync('test/fixtures/1.0.0/device.json', 'utf8')),
  );
  const {getState, dispatch} = await openTestStore({api: {storage}});
  const state = getState();
  const statusOf = ({id}) =>
    patternStatus(selectBench(state), selectLinesByPattern(state).get(id)).label;

  expect(selectPatterns(state).map(statusOf)).toEqual(['Ready at Travel kit', 'No recipe yet']);
  expect(selectTable.material(state).thread).toMatchObject(THREAD);
  expect(selectTable.customHook(state).sprite.model).toBe('S1401');
  expect([selectPendingCount(state), selectOwner(state).email, dispatch(hasPremium())]).toEqual([
    1,
    'tier@example.org',
    true,
  ]);
});

test('a server database written by 1.0.0 opens whole', async () => {
  const dataDir = newDataDir();
  copyFileSync('test/fixtures/1.0.0/server.sqlite', join(dataDir, 'server.sqlite'));
  const app = await buildApp({dataDir});
  const cloud = createCloudClient({adapter: injectAdapter(app)});
  const session = await cloud.signIn({}, {email: 'tier@example.org', password: 'peacock herl'});
  const {changes} = await cloud.pull(session);
  const thread = changes.find(({record}) => record.id === 'thread').record;

  expect(changes).toHaveLength(8);
  expect(thread).toMatchObject(THREAD);
  expect(Buffer.from(await cloud.getPhoto(session, thread.photoKey)).toString()).toBe(
    'photo of the thread',
  );
  await app.close();
});
