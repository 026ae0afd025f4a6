export const pickPhoto = source => (dispatch, getState, api) => api.photos.pick(source);

/** Calls `onReady(uri)` once the photo is on this device. Returns the function that stops waiting. */
export const watchPhoto =
  (key, onReady) =>
  (dispatch, getState, {photos}) => {
    const ready = () => onReady(photos.uri(key));
    photos.has(key).then(here => here && ready());
    return photos.watch(arrived => arrived === key && ready());
  };

/** The keys of the photos that live records show. */
export function photoKeysInUse({records: {tables}}) {
  const keys = new Set();
  for (const type of ['material', 'pattern']) {
    for (const {photoKey, deleted} of Object.values(tables[type]))
      if (photoKey && !deleted) keys.add(photoKey);
  }
  return [...keys];
}
