import generalTips from "../../data/dining/tips.json" with { type: "json" };
import { levelOf } from "./levelOf.js";

// "belowStrict" tips steer towards food that Strict avoids, so Strict must never see them.
const AUDIENCES = {
  strict: ["everyone", "traces", "strict"],
  moderate: ["everyone", "belowStrict", "traces", "moderate"],
  relaxed: ["everyone", "belowStrict", "relaxed"],
};

function tipsFor(profile, tipsByAudience) {
  const audiences = [...AUDIENCES[levelOf(profile)], ...(profile.dairyFree ? ["dairyFree"] : [])];
  return audiences.flatMap((audience) => tipsByAudience[audience] ?? []);
}

const topicsFor = (profile, topics) =>
  Object.entries(topics).map(([topic, tips]) => ({ topic, tips: tipsFor(profile, tips) }));

/** Tips for any restaurant that suit the profile, as `[{ topic, tips }]`. */
export const diningTips = (profile) => topicsFor(profile, generalTips);

/** A chain's own tips that suit the profile, then what to say there, as `[{ topic, tips }]`. */
export const orderingTips = (restaurant, profile) =>
  topicsFor(profile, { chain: restaurant.tipsByAudience, say: generalTips.say });
