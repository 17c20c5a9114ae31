export { entitlementAt, NO_ENTITLEMENT, PLANS, subscribe, TRIAL_DAYS } from "./entitlement.js";
export { FREE_LIMITS, mayUse } from "./gates.js";
