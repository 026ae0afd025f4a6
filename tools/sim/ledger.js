import {RECORD_TYPES} from '../../src/utils/records/schema.js';

const text = record => JSON.stringify(Object.entries(record).sort());

/**
 * Every edit that a user made, and the versions that each was made on top of. It knows nothing of
 * the merge: a record is lost if it ends as a version that some edit deliberately replaced, or as
 * one older than an edit that nothing replaced.
 */
export function createLedger() {
  const edits = new Map();
  return {
    note(before, after) {
      for (const type of RECORD_TYPES) {
        for (const [id, record] of Object.entries(after[type])) {
          if (record === before[type][id]) continue;
          const key = `${type}/${id}`;
          if (!edits.has(key)) edits.set(key, []);
          edits.get(key).push({type, record, replaced: before[type][id] && text(before[type][id])});
        }
      }
    },
    hasLost: tables =>
      [...edits.values()].some(made => {
        const kept = tables[made[0].type][made[0].record.id];
        return (
          !kept ||
          made.some(
            ({record, replaced}) => replaced === text(kept) || record.updatedAt > kept.updatedAt,
          )
        );
      }),
  };
}

export const fingerprint = tables =>
  RECORD_TYPES.flatMap(type => Object.values(tables[type]).map(text))
    .sort()
    .join();
