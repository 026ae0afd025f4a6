// The one merge that the app, the server and a Wi-Fi peer share.

const sortedJson = record => JSON.stringify(record, Object.keys(record).sort());
const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

/**
 * Positive when `a` wins, 0 for the very same version: the later `updatedAt`, then the tombstone,
 * then the greater key-sorted JSON, so that every side settles a tie the same way.
 */
export function compareVersions(a, b) {
  if (a === b) return 0;
  return (
    compare(a.updatedAt, b.updatedAt) ||
    a.deleted - b.deleted ||
    compare(sortedJson(a), sortedJson(b))
  );
}

export const replaces = (incoming, stored) => !stored || compareVersions(incoming, stored) > 0;

/** Whether two versions say the same thing, whenever they were written. */
export const sameContent = (a, b) =>
  sortedJson({...a, updatedAt: ''}) === sortedJson({...b, updatedAt: ''});
