import { entitlementAt } from "./entitlement.js";

/** How many of each gated thing a free user gets. */
export const FREE_LIMITS = { imports: 3, stores: 1, safeSpots: 5, photoAdd: 0 };

/** Whether someone who has `used` this many of a gated feature may have one more at `now`. */
export function mayUse({ feature, used = 0, entitlement, now }) {
  return used < FREE_LIMITS[feature] || entitlementAt(entitlement, now).active;
}
