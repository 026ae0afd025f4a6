import {inPages} from '../../utils/records/pages.js';
import {changeError, RECORD_TYPES} from '../../utils/records/schema.js';
import {photoKeysInUse} from '../photos/photos.js';
import {inGrowingBatches} from '../records/batches.js';
import {recordsAcknowledged, recordsArrived, recordsRequeued} from '../records/recordsSlice.js';
import {
  photosUploaded,
  selectOwner,
  selectSession,
  sessionExpired,
  syncFinished,
} from './syncSlice.js';
import {syncEnded, syncStarted} from './syncStatusSlice.js';

// Each step takes `{dispatch, getState, api, session}`, whose `dispatch` drops whatever comes back
// after the user has left the account.

async function pull({dispatch, getState, api, session}) {
  const {epoch} = getState().sync.progress;
  let {cursor} = getState().sync.progress;
  let newEpoch;
  const commit = (changes, mark) =>
    dispatch(recordsArrived({changes, source: 'cloud', cursor: mark}));
  await inGrowingBatches(commit, async add => {
    for (let more = true; more;) {
      const page = await api.cloud.pull(session, cursor ?? undefined);
      if (!Array.isArray(page?.changes) || !page.epoch)
        throw new Error('That address is not a sync server.');
      if (page.epoch !== epoch) return void (newEpoch = page.epoch);
      const problem = page.changes.map(changeError).find(Boolean);
      if (problem)
        throw new Error(`The server sent a record that this version cannot read (${problem}).`);
      if (page.changes.length) add(page.changes, page.cursor);
      ({cursor, more} = page);
    }
  });
  return newEpoch;
}

/** A server that is new to this bench, or was restored, is sent everything and read from the start. */
async function pullWholly(sync) {
  const epoch = await pull(sync);
  if (!epoch) return;
  sync.dispatch(recordsRequeued({epoch}));
  if (await pull(sync)) throw new Error('The server is being restored. Try again later.');
}

async function push({dispatch, getState, api, session}, refusals) {
  const {tables, pending} = getState().records;
  const unsent = RECORD_TYPES.flatMap(type =>
    Object.keys(pending[type]).map(id => ({type, record: tables[type][id]})),
  );
  await inGrowingBatches(
    changes => dispatch(recordsAcknowledged({changes})),
    async add => {
      for (const page of inPages(unsent)) {
        const {refused} = await api.cloud.push(session, page);
        for (const {index, reason} of refused)
          refusals.push(`${page[index].record.name ?? 'A record'}: ${reason}`);
        add(page.filter((_, at) => !refused.some(({index}) => index === at)));
      }
    },
  );
}

async function syncPhotos({dispatch, getState, api, session}, refusals) {
  const {uploaded} = getState().sync.progress;
  const inUse = photoKeysInUse(getState());
  const here = new Set(inUse.length ? await api.photos.keys() : []);
  await inGrowingBatches(
    keys => dispatch(photosUploaded(keys)),
    async add => {
      for (const key of inUse.filter(each => !here.has(each) || !uploaded[each])) {
        try {
          if (here.has(key)) await api.cloud.putPhoto(session, key, await api.photos.read(key));
          else await api.photos.write(key, await api.cloud.getPhoto(session, key));
          add([key]);
        } catch (error) {
          // A 404 is a photo that its device has yet to upload.
          if (error.status === 400 || error.status === 413)
            refusals.push(`A photo: ${error.message}`);
          else if (error.status !== 404) throw error;
        }
      }
    },
  );
}

/** One sync. Resolves to whether it finished, or to undefined if it is not the time for one. */
export const syncNow = () => async (dispatch, getState, api) => {
  // One at a time, or a late acknowledgement could undo the requeueing after a restore.
  if (getState().syncStatus.running || selectSession(getState()) !== 'open') return undefined;
  const owner = selectOwner(getState());
  const isCurrent = () => selectOwner(getState()) === owner && selectSession(getState()) === 'open';
  const stillOurs = action => {
    if (!isCurrent()) throw new Error('The account changed.');
    dispatch(action);
  };
  const refusals = [];
  dispatch(syncStarted());
  try {
    const session = {serverUrl: owner.serverUrl, token: await api.keychain.read(owner.userId)};
    // A step reads the bench as it starts, and that bench must still be this account's.
    for (const step of [pullWholly, push, syncPhotos]) {
      if (isCurrent()) await step({dispatch: stillOurs, getState, api, session}, refusals);
    }
    stillOurs(syncFinished(new Date(api.now()).toISOString()));
    dispatch(syncEnded({refusals}));
    return true;
  } catch (error) {
    const expired = error.status === 401;
    dispatch(syncEnded({error: isCurrent() && !expired ? error.message : null}));
    if (expired && isCurrent()) dispatch(sessionExpired());
    return false;
  }
};
