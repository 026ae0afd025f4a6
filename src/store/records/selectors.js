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

/** The records that this device stored after its counter stood at `number`, in that order. */
export const changesAfter = ({tables, numbers}, number) =>
  RECORD_TYPES.flatMap(type =>
    Object.keys(numbers[type])
      .filter(id => numbers[type][id] > number)
      .map(id => ({type, record: tables[type][id]})),
  ).sort((a, b) => numbers[a.type][a.record.id] - numbers[b.type][b.record.id]);
