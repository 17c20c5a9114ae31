import { entitlementAt, NO_ENTITLEMENT, subscribe } from "@companion/core/premium";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { isOnline } from "./connectivity.js";

/**
 * What the app asks of a shop. Each call resolves to the Entitlement as it then stands, and a call
 * that rejects has changed nothing.
 * @typedef {object} Billing
 * @property {() => Promise<object>} getEntitlement
 * @property {(plan: "monthly" | "yearly") => Promise<object>} purchase
 * @property {() => Promise<object>} restore
 * @property {() => Promise<object>} manage
 */

const KEY = "entitlement";

async function getEntitlement() {
  return entitlementAt(JSON.parse(await AsyncStorage.getItem(KEY)) ?? NO_ENTITLEMENT, new Date());
}

async function keep(entitlement) {
  await AsyncStorage.setItem(KEY, JSON.stringify(entitlement));
  return getEntitlement();
}

/**
 * The local version. It takes no money, never renews, and keeps the entitlement on the device.
 * @type {Billing}
 */
export const billing = {
  getEntitlement,
  async purchase(plan) {
    if (!(await isOnline())) throw new Error("A purchase needs a connection.");
    return keep(subscribe(await getEntitlement(), plan, new Date()));
  },
  restore: getEntitlement,
  // A shop would open its own page here. All that a local plan leaves to manage is its end.
  manage: async () => keep({ ...(await getEntitlement()), expiresAt: new Date().toISOString() }),
};
