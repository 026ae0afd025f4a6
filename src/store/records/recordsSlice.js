import {createAction} from '@reduxjs/toolkit';
import {HOME} from '../../utils/places/places.js';
import {groupBy} from '../../utils/records/groupBy.js';
import {compareVersions, replaces} from '../../utils/records/merge.js';
import {perType} from '../../utils/records/schema.js';

/*
 * tables[type][id]   the record; tombstones are never purged
 * pending[type][id]  true until the server has acknowledged that very version
 * numbers[type][id]  the value of `counter` when this device stored it, for Wi-Fi peers
 *
 * A plain reducer, because Immer would walk a whole table on every edit.
 */

/** `{changes}`: the user's own edits, validated and stamped. */
export const recordsWritten = createAction('records/written');
/** `{changes, source: 'cloud' | 'peer'}`, validated. Other slices read their cursor from it. */
export const recordsArrived = createAction('records/arrived');
/** `{changes}`: the versions that the server has stored or beaten. */
export const recordsAcknowledged = createAction('records/acknowledged');
/** `{epoch}`: the server no longer holds what it acknowledged, or another account takes the records. */
export const recordsRequeued = createAction('records/requeued');
/** `{records}`: another account's bench, or without it a fresh one, takes this one's place. */
export const benchSwapped = createAction('records/swapped');

const initialState = {
  tables: perType(type => (type === 'location' ? {[HOME.id]: HOME} : {})),
  pending: perType(() => ({})),
  numbers: perType(() => ({})),
  counter: 0,
};

/** Copies one type's part of `parts` the first time that it is asked for. */
function copyOnWrite(parts) {
  const next = {...parts};
  const edit = type => (next[type] === parts[type] ? (next[type] = {...parts[type]}) : next[type]);
  return {next, edit};
}

function merged(state, changes, {needsPush}) {
  const [tables, pending, numbers] = [state.tables, state.pending, state.numbers].map(copyOnWrite);
  let {counter} = state;
  groupBy(changes, change => change.type).forEach((group, type) => {
    if (!group.some(({record}) => replaces(record, state.tables[type][record.id]))) return;
    const [table, unsent, numbered] = [tables, pending, numbers].map(part => part.edit(type));
    group.forEach(({record}) => {
      if (!replaces(record, table[record.id])) return;
      table[record.id] = record;
      numbered[record.id] = ++counter;
      if (needsPush) unsent[record.id] = true;
      else if (unsent[record.id]) delete unsent[record.id];
    });
  });
  if (counter === state.counter) return state;
  return {tables: tables.next, pending: pending.next, numbers: numbers.next, counter};
}

function acknowledged(state, changes) {
  const pending = copyOnWrite(state.pending);
  for (const {type, record} of changes) {
    const stored = state.tables[type][record.id];
    if (stored && compareVersions(stored, record) === 0) delete pending.edit(type)[record.id];
  }
  return {...state, pending: pending.next};
}

const allPending = numbers => Object.fromEntries(Object.keys(numbers).map(id => [id, true]));

export function recordsReducer(state = initialState, {type, payload}) {
  switch (type) {
    case recordsWritten.type:
      return merged(state, payload.changes, {needsPush: true});
    case recordsArrived.type:
      // A peer's records are pushed too: their author may never sign in.
      return merged(state, payload.changes, {needsPush: payload.source === 'peer'});
    case recordsAcknowledged.type:
      return acknowledged(state, payload.changes);
    case recordsRequeued.type:
      return {...state, pending: perType(recordType => allPending(state.numbers[recordType]))};
    case benchSwapped.type:
      return payload.records ?? initialState;
    default:
      return state;
  }
}
