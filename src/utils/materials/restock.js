export const PACKET_COUNTS = [10, 20, 25, 50, 100];

const USUAL_PACKET = 25;
const PACK_COUNT =
  /(?:^|\s|\()(\d{1,4}) ?-?(?:pack|pk|pcs|pieces|ct|count)\b|\b(?:pack|box) of (\d{1,4})\b/i;

/** Hooks and beads come many to a packet; anything else is bought one at a time. */
export const isSoldByCount = ({category, unit}) =>
  unit === 'pcs' && (category === 'hook' || category === 'bead');

/** How much one purchase probably adds: the count on the packet, if `query` has it. */
export function usualAmount(material, query) {
  if (!isSoldByCount(material)) return 1;
  const [, before, after] = PACK_COUNT.exec(query) ?? [];
  return Number(before ?? after ?? USUAL_PACKET);
}
