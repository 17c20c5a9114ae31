import { entitlementAt, mayUse, NO_ENTITLEMENT } from "@companion/core/premium";
import { useNavigation } from "@react-navigation/native";
import { create } from "zustand";
import { billing } from "../services/billing.js";

const useKnownEntitlement = create(() => NO_ENTITLEMENT);

/** Resolves to the entitlement after a call to billing, or to null if the call failed. */
async function track(call) {
  const entitlement = await call.catch(() => null);
  if (entitlement) useKnownEntitlement.setState(entitlement, true);
  return entitlement;
}

export const loadEntitlement = () => track(billing.getEntitlement());
export const purchasePlan = (plan) => track(billing.purchase(plan));
export const restorePurchase = () => track(billing.restore());
export const manageSubscription = () => track(billing.manage());

export const useEntitlement = () => entitlementAt(useKnownEntitlement(), new Date());

/** Gives `passGate(feature, used)`, which is true when the user may go on, or opens the paywall. */
export function usePremiumGate() {
  const navigation = useNavigation();
  return function passGate(feature, used) {
    const entitlement = useKnownEntitlement.getState();
    const isAllowed = mayUse({ feature, used, entitlement, now: new Date() });
    if (!isAllowed) navigation.navigate("Paywall", { feature });
    return isAllowed;
  };
}
