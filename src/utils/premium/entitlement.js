// An entitlement: `{premium, plan: 'none' | 'monthly' | 'lifetime', expiresAt?, checkedAt}`.

const OFFLINE_GRACE_MS = 7 * 24 * 60 * 60 * 1000;

export const NO_ENTITLEMENT = {premium: false, plan: 'none', checkedAt: new Date(0).toISOString()};

/** A cached entitlement counts until it expires, and for at most 7 days after its last check. */
export function isPremium({premium, expiresAt, checkedAt}, now) {
  if (!premium || (expiresAt && now >= Date.parse(expiresAt))) return false;
  return now - Date.parse(checkedAt) <= OFFLINE_GRACE_MS;
}
