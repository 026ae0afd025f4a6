import {createAccount, deleteAccount, openSession} from '../../server/accounts.js';
import {startNewEpoch} from '../../server/records.js';
import {exchangeWithPeer} from '../../src/store/peers/exchange.js';
import {selectPendingCount} from '../../src/store/records/selectors.js';
import {syncNow} from '../../src/store/sync/cloudSync.js';
import {channelPair} from '../../test/fakes/channelPair.js';
import {seededRandom} from '../seededRandom.js';
import {createDevice} from './devices.js';
import {randomEdit} from './edits.js';
import {createLedger, fingerprint} from './ledger.js';

const STEPS = 70;

const tablesOf = device => device.store.getState().records.tables;

function pair(devices, messages) {
  const ends = channelPair({messages});
  return Promise.all(
    devices.map(({store}, side) =>
      store.dispatch(exchangeWithPeer(ends[side], {})).catch(ends[side].close),
    ),
  );
}

/** Takes a backup of the account's records, and returns the function that restores it. */
async function backUp({db}, userId, skipEpoch) {
  const rows = await db
    .selectFrom('records')
    .selectAll()
    .where('account_id', '=', userId)
    .execute();
  const account = await db
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirst();
  return async () => {
    await db.deleteFrom('records').where('account_id', '=', userId).execute();
    if (rows.length) await db.insertInto('records').values(rows).execute();
    await db.updateTable('accounts').set(account).where('id', '=', userId).execute();
    if (!skipEpoch) await startNewEpoch(db);
  };
}

/** One seeded history of three devices and the server `app`. `without` takes a rule out. */
export async function runHistory(app, seed, without = {}) {
  const random = seededRandom(seed);
  const ledger = createLedger();
  const userId = await createAccount(app.db, `${seed}@example.org`, 'unused');
  const {token} = await openSession(app.db, userId);
  const world = {
    app,
    random,
    time: Date.parse('2027-02-01'),
    login: {token, account: {userId, email: 'tier@example.org', serverUrl: 'http://127.0.0.1'}},
    alter: without.alter,
    async edit({store}) {
      const before = store.getState();
      store.dispatch(randomEdit(before, random));
      ledger.note(before.records.tables, store.getState().records.tables);
      await store.flush();
    },
  };
  const devices = [];
  for (const name of 'abc') devices.push(await createDevice(name, world));
  // In half the histories one device never signs in, and reaches the others only over Wi-Fi.
  const signedIn = devices.slice(0, random.chance(0.5) ? 3 : 2);
  for (const device of signedIn) await device.signIn();
  let restore = null;

  for (let step = 0; step < STEPS; step++) {
    world.time += random.pick([0, 1, 60_000]);
    const device = random.pick(devices);
    const roll = random.next();
    if (roll < 0.55) await world.edit(device);
    else if (roll < 0.76) await device.store.dispatch(syncNow());
    else if (roll < 0.85)
      await pair(
        [device, random.pick(devices.filter(other => other !== device))],
        random.chance(0.4) ? random.below(12) : Infinity,
      );
    else if (roll < 0.91) device.online = !device.online;
    else if (roll < 0.96) await device.restart();
    else if (!restore) restore = await backUp(app, userId, without.epoch);
    else restore = await restore();
  }

  world.calm = true;
  const wifiOnly = devices.filter(device => !signedIn.includes(device));
  for (const device of wifiOnly) await pair([device, devices[0]]);
  for (const device of [...signedIn, ...signedIn]) await device.store.dispatch(syncNow());
  for (const device of wifiOnly) await pair([device, devices[1]]);
  const newcomer = await createDevice('d', world);
  await newcomer.signIn();
  await newcomer.store.dispatch(syncNow());

  const all = [...devices, newcomer];
  await deleteAccount(app.db, userId);
  return {
    lost: all.some(device => ledger.hasLost(tablesOf(device))),
    diverged:
      new Set(all.map(device => fingerprint(tablesOf(device)))).size > 1 ||
      signedIn.some(({store}) => selectPendingCount(store.getState()) > 0),
  };
}
