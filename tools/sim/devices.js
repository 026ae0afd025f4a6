import {createCloudClient} from '../../src/api/cloud/client.js';
import {completeLogin} from '../../src/store/sync/account.js';
import {fakeAsyncStorage} from '../../test/fakes/asyncStorage.js';
import {fakeKeychain, fakePhotos} from '../../test/fakes/device.js';
import {injectAdapter} from '../../test/fakes/injectAdapter.js';
import {openTestStore} from '../../test/testStore.js';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** A device on the real store and sync code. `world` decides what its network and clock do. */
export async function createDevice(name, world) {
  const {random} = world;
  let idsMade = 0;
  const device = {
    name,
    online: true,
    skew: random.chance(0.4) ? Math.round((random.next() * 2 - 1) * YEAR_MS) : 0,
  };

  async function carry(send, {url}) {
    if (world.calm) return send();
    if (!device.online || random.chance(0.08)) throw new Error('request lost');
    const reply = await send();
    if (url === '/sync/push' && random.chance(0.3)) await world.edit(device);
    if (random.chance(0.08)) throw new Error('reply lost');
    return reply;
  }

  const api = {
    now: () => world.time + device.skew,
    newId: () => `${name}-${++idsMade}`,
    photos: fakePhotos(),
    keychain: fakeKeychain(),
    cloud: createCloudClient({adapter: injectAdapter(world.app, carry)}),
  };

  /** Starts again from what is on disk at this moment, as after a crash. */
  device.restart = async () => {
    const storage = fakeAsyncStorage(Object.fromEntries(device.store?.api.storage.rows ?? []));
    const store = await openTestStore({premium: true, api: {...api, storage}});
    device.store = world.alter?.(store, device) ?? store;
  };
  device.signIn = async () => {
    await device.store.dispatch(completeLogin(world.login));
    await device.store.flush();
  };
  await device.restart();
  return device;
}
