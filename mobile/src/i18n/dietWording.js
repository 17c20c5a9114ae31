import { t } from "i18next";

export const describeLevel = ({ strictness }) => t(`diet.levels.${strictness}.name`);

export const describeDairySetting = ({ dairyFree }) =>
  t(dairyFree ? "diet.dairyFree" : "diet.withDairy");

/** "Avoid at Strict · Not dairy-free" */
export const describeConflicts = (concerns, profile) =>
  concerns
    .map((concern) => t(`diet.conflict.${concern}`, { level: describeLevel(profile) }))
    .join(" · ");
