import {selectPendingCount} from '../records/selectors.js';
import {syncNow} from './cloudSync.js';
import {selectOwner, selectSession} from './syncSlice.js';

const AFTER_EDIT_MS = 2000;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 5 * 60 * 1000;

/** Syncs at start, after edits, on reconnecting and on return, and retries with growing waits. */
export function startAutoSync(store, api) {
  let timer = null;
  let failures = 0;
  let stopped = false;

  function syncIn(delay) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(attempt, delay);
  }

  async function attempt() {
    if (store.getState().syncStatus.running) return syncIn(AFTER_EDIT_MS);
    const finished = await store.dispatch(syncNow());
    if (finished === false) syncIn(Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS));
    else failures = 0;
  }

  let seen = store.getState();
  const stops = [
    store.subscribe(() => {
      const [before, state] = [seen, store.getState()];
      seen = state;
      if (selectSession(state) !== 'open') return;
      if (selectSession(before) !== 'open' || selectOwner(before) !== selectOwner(state)) syncIn(0);
      else if (
        state.records.counter !== before.records.counter &&
        !failures &&
        selectPendingCount(state)
      ) {
        syncIn(AFTER_EDIT_MS);
      }
    }),
    api.network.watchReconnect(() => syncIn(0)),
    api.watchForeground(inForeground => inForeground && syncIn(0)),
  ];

  // On iOS a token outlives the app that stored it. Left there, it would still never be sent.
  if (!selectOwner(seen)) api.keychain.clear().catch(() => {});
  syncIn(0);

  return () => {
    stopped = true;
    clearTimeout(timer);
    stops.forEach(stop => stop());
  };
}
