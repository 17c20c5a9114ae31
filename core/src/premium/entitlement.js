import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";

const PLAN_MONTHS = { monthly: 1, yearly: 12 };

export const PLANS = Object.keys(PLAN_MONTHS);
export const TRIAL_DAYS = 7;
export const NO_ENTITLEMENT = { active: false, plan: "none", trialEndsAt: null, expiresAt: null };

/** A stored entitlement as it stands at `now`. A lapsed one keeps its dates. */
export function entitlementAt(entitlement, now) {
  const isCurrent = entitlement.active && new Date(entitlement.expiresAt) > now;
  return isCurrent ? entitlement : { ...entitlement, active: false, plan: "none" };
}

/** The entitlement after choosing a plan: the one free trial, or else a period of that plan. */
export function subscribe({ trialEndsAt }, plan, now) {
  const trialEnd = trialEndsAt ? new Date(trialEndsAt) : addDays(now, TRIAL_DAYS);
  const end = trialEnd > now ? trialEnd : addMonths(now, PLAN_MONTHS[plan]);
  return { active: true, plan, trialEndsAt: trialEnd.toISOString(), expiresAt: end.toISOString() };
}
