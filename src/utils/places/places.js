// A place is a location as the user sees it: `{id, name, sortOrder, locations}`.
// Sync can leave two locations of one name, or materials in a deleted one. Both are settled here,
// on reading, because a repair that was written back would overwrite other devices' edits.

export const HOME = {
  id: 'home',
  name: 'Home',
  sortOrder: 0,
  updatedAt: new Date(0).toISOString(),
  deleted: false,
};

export const placeKey = name => name.trim().normalize('NFC').toLowerCase();

const inOrder = (a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1);

/** The location that holds `start`'s materials now; undefined if the trail has not arrived yet. */
function followMoves(start, locationsById) {
  const trail = [];
  let location = start;
  while (location?.deleted) {
    const seenAt = trail.indexOf(location);
    if (seenAt >= 0) return trail.slice(seenAt).reduce((a, b) => (a.id < b.id ? a : b));
    trail.push(location);
    location = locationsById[location.movedTo];
  }
  return location;
}

/** `places` in display order, never empty, and `placeOf(locationId)`, which always answers. */
export function resolvePlaces(locationsById) {
  const all = Object.values(locationsById).sort(inOrder);
  const holders = new Map(all.map(location => [location, followMoves(location, locationsById)]));
  const visible = all.filter(location => holders.get(location) === location);

  const byName = new Map();
  for (const location of visible.length ? visible : [all[0] ?? HOME]) {
    const {id, name, sortOrder} = location;
    const key = placeKey(name);
    if (!byName.has(key)) byName.set(key, {id, name, sortOrder, locations: []});
    byName.get(key).locations.push(location);
  }

  const places = [...byName.values()];
  const byLocationId = new Map();
  for (const [location, holder] of holders) {
    if (holder) byLocationId.set(location.id, byName.get(placeKey(holder.name)));
  }
  return {places, placeOf: locationId => byLocationId.get(locationId) ?? places[0]};
}
