import { t } from "i18next";

export function describeTime(totalMinutes) {
  if (totalMinutes == null) return t("recipes.timeUnknown");
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (totalMinutes <= 60) return t("recipes.minutes", { minutes: totalMinutes });
  return t(minutes ? "recipes.hoursAndMinutes" : "recipes.hours", { hours, minutes });
}
