import { groceryListText, groupGroceries } from "@companion/core/grocery";
import { t } from "i18next";
import { groceryItems } from "../../state/groceries.js";
import { shareText } from "../../state/shareText.js";
import { describeWarning } from "./Warnings.js";

/** Whoever gets the list may not know the diet, so it opens with the requirements. */
export function shareList({ grouping, stores, profile }) {
  const groups = groupGroceries(groceryItems.items(), grouping, stores);
  const heading = [
    t("grocery.title"),
    t(`grocery.share.gluten.${profile.strictness}`),
    profile.dairyFree && t("grocery.share.dairy"),
    t("grocery.share.labels"),
  ];
  return shareText(
    groceryListText(groups, profile, {
      heading: heading.filter(Boolean).join("\n"),
      rest: t(`grocery.rest.${grouping}`),
      warning: (warning) => describeWarning(warning, profile),
    }),
  );
}
