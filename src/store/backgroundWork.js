import {renewEntitlement} from './premium/purchases.js';
import {saveNow} from './storage/storageSlice.js';
import {startAutoSync} from './sync/autoSync.js';

/** Starts what runs without being asked while the app is open. Returns the function that stops it. */
export function startBackgroundWork(store, api) {
  store.dispatch(renewEntitlement());
  const stopSync = startAutoSync(store, api);
  const stopWatching = api.watchForeground(inForeground =>
    store.dispatch(inForeground ? renewEntitlement() : saveNow()),
  );
  return () => {
    stopSync();
    stopWatching();
  };
}
