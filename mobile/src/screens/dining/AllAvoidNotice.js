import { countMenu } from "@companion/core/dining";
import { useTranslation } from "react-i18next";
import { ADVICE_LOOKS } from "../../components/diet/looks.js";
import { Notice } from "../../components/Notice.js";
import { describeLevel } from "../../i18n/dietWording.js";
import { useProfile } from "../../state/profile.js";

/** Warns of a chain with nothing to order at this level, even if it was saved at a looser one. */
export function AllAvoidNotice({ restaurant }) {
  const { t } = useTranslation();
  const profile = useProfile();
  if (countMenu(restaurant, profile).avoid < restaurant.menuItems.length) return null;
  const level = describeLevel(profile);
  return <Notice {...ADVICE_LOOKS.avoid} text={t("dining.allAvoid", { level })} />;
}
