import {buildApp} from '../../server/app.js';
import {recordsAcknowledged, recordsArrived} from '../../src/store/records/recordsSlice.js';
import {runHistory} from './history.js';

/** A store whose thunks' actions pass through `rewrite(action, state)` first. */
const rewriting = rewrite => store => {
  const dispatch = action =>
    typeof action === 'function'
      ? store.dispatch((_, getState, api) => action(dispatch, getState, api))
      : store.dispatch(rewrite(action, store.getState()));
  return {...store, dispatch};
};

/** Rules that can be taken out, to show that the simulation notices. */
export const RULES = {
  epoch: {epoch: true},
  'exact-acknowledgement': {
    alter: rewriting((action, {records}) =>
      recordsAcknowledged.match(action)
        ? recordsAcknowledged({
            changes: action.payload.changes.map(({type, record}) => ({
              type,
              record: records.tables[type][record.id],
            })),
          })
        : action,
    ),
  },
  'relay-wifi': {
    alter: rewriting(action =>
      action.payload?.peerId ? recordsArrived({...action.payload, source: 'unsent'}) : action,
    ),
  },
};

export async function simulate({histories, seed, without}) {
  const app = await buildApp();
  const totals = {histories, lost: 0, diverged: 0};
  for (let at = 0; at < histories; at++) {
    const {lost, diverged} = await runHistory(app, seed * 1_000_003 + at, RULES[without]);
    totals.lost += lost;
    totals.diverged += diverged;
    // Lets the stores' save timers run, so that finished histories can be freed.
    await new Promise(resolve => setTimeout(resolve));
  }
  await app.close();
  return totals;
}
