import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {perType, RECORD_TYPES} from '../../utils/records/schema.js';

/** `selectTable.material(state)`: every material by id, tombstones included. */
export const selectTable = perType(type => state => state.records.tables[type]);

/** `selectLive.material(state)`: the materials that are not deleted. */
export const selectLive = perType(type =>
  createSelector(
    [selectTable[type]],
    table => Object.values(table).filter(record => !record.deleted),
    {memoize: lruMemoize},
  ),
);

export const selectPendingCount = createSelector([state => state.records.pending], pending =>
  RECORD_TYPES.reduce((count, type) => count + Object.keys(pending[type]).length, 0),
);
