import AsyncStorage from "@react-native-async-storage/async-storage";
import { addDays } from "date-fns/addDays";

/** Stores a trial that ends in so many days, or has ended. Call it before `openApp`. */
export function giveTrial(daysLeft = 3) {
  const end = addDays(new Date(), daysLeft).toISOString();
  const entitlement = { active: true, plan: "monthly", trialEndsAt: end, expiresAt: end };
  return AsyncStorage.setItem("entitlement", JSON.stringify(entitlement));
}
