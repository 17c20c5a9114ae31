import { MAX_SPOT_RATING } from "@companion/core/dining";
import { t } from "i18next";
import { describeLevel } from "../../i18n/dietWording.js";

export const describeOrigin = ({ country, factsDate }) =>
  t("dining.origin", { country, date: new Date(factsDate) });

export const describeRating = (rating) =>
  t("dining.spots.stars", { rating, most: MAX_SPOT_RATING });

/** Spots as a message. It names the level, since a place that suits one person may harm another. */
export function describeSpots(spots, { strictness, dairyFree }) {
  const heading = [
    t("dining.spots.shared.title", { count: spots.length }),
    t("dining.spots.shared.level", {
      level: t(`diet.levels.${strictness}.title`),
      context: dairyFree ? "dairyFree" : undefined,
    }),
  ];
  const entries = spots.map((spot) => [
    spot.name,
    t("dining.spots.shared.rating", {
      rating: describeRating(spot.rating),
      level: spot.strictness && describeLevel(spot),
      context: spot.strictness ?? "unrecorded",
    }),
    spot.note,
  ]);
  return [heading, ...entries, [t("diet.disclaimer.short")]]
    .map((lines) => lines.filter(Boolean).join("\n"))
    .join("\n\n");
}
