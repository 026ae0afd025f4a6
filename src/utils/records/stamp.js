/** The `updatedAt` of an edit made at `now` (ISO). It beats `stored` whatever the clock says. */
export function nextStamp(stored, now) {
  if (!stored || stored.updatedAt < now) return now;
  return new Date(Date.parse(stored.updatedAt) + 1).toISOString();
}
