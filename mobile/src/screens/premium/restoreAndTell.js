import { t } from "i18next";
import { restorePurchase } from "../../state/premium.js";
import { showToast } from "../../state/toast.js";

/** Restores a purchase, says how that went, and resolves to whether Premium is on. */
export async function restoreAndTell() {
  const entitlement = await restorePurchase();
  const isOn = Boolean(entitlement?.active);
  const outcome = isOn ? "restored" : entitlement ? "nothingToRestore" : "needsConnection";
  showToast(t(`premium.${outcome}`), { isError: !isOn });
  return isOn;
}
