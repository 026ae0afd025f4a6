import {RECORD_TYPES} from '../../utils/records/schema.js';

/** Raise this with any change to what the saved slices hold, and convert older states below. */
export const STORE_VERSION = 1;

const isWhole = records =>
  Number.isInteger(records?.counter) &&
  ['tables', 'pending', 'numbers'].every(part => RECORD_TYPES.every(type => records[part]?.[type]));

/** Async, because redux-persist waits for ever on a migration that throws without a promise. */
export async function migrate(state) {
  if (!state) return state;
  if (state._persist.version > STORE_VERSION) {
    throw new Error('It was saved by a newer version of the app. Update the app to open it.');
  }
  if (!isWhole(state.records)) throw new Error('The saved data is damaged.');
  return state;
}
