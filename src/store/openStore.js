import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore, REHYDRATE} from 'redux-persist';
import {rootReducer, SAVED_SLICES} from './rootReducer.js';
import {createChunkedStorage} from './storage/chunkedStorage.js';
import {migrate, STORE_VERSION} from './storage/migrate.js';
import {saveFailed, saveRecovered, selectSaveError} from './storage/storageSlice.js';

/**
 * Resolves to a store that holds what was saved. If that cannot be read it rejects and leaves
 * storage untouched, so there is never a store with an empty bench to show or to edit.
 *
 * Thunks get `api` as their third argument, plus `flush()`, which resolves once the present
 * state is stored and rejects if it could not be.
 */
export function openStore(api) {
  return new Promise((resolve, reject) => {
    const storage = createChunkedStorage(api.storage, {
      onSaved: () => selectSaveError(store.getState()) && store.dispatch(saveRecovered()),
      onSaveFailed: error => store.dispatch(saveFailed(error.message || 'Unknown storage error')),
    });

    const awaitRead = () => next => action => {
      if (action.type !== REHYDRATE) return next(action);
      if (action.err) return reject(action.err);
      storage.allowWrites();
      next(action);
      resolve(store);
    };

    const flush = () => persistor.flush().then(storage.drain);

    const store = configureStore({
      reducer: persistReducer(
        {
          key: 'bench',
          version: STORE_VERSION,
          whitelist: SAVED_SLICES,
          storage,
          migrate,
          timeout: 0, // A slow read is not a failed one.
          throttle: 50, // Lets the screen show an edit before the whole bench is serialised.
          serialize: false,
          deserialize: false,
        },
        rootReducer,
      ),
      middleware: getDefaultMiddleware =>
        getDefaultMiddleware({
          thunk: {extraArgument: {...api, flush}},
          // Each walks every record on every action.
          immutableCheck: false,
          serializableCheck: false,
        }).concat(awaitRead),
      devTools: false,
    });
    const persistor = persistStore(store);
  });
}
