import { kitchenTips } from "@companion/core/recipes/guidance";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ADVICE_LOOKS } from "../../components/diet/looks.js";
import { Notice } from "../../components/Notice.js";
import { Section } from "../../components/Section.js";
import { describeLevel } from "../../i18n/dietWording.js";
import { useProfile } from "../../state/profile.js";

/** What to watch for at the user's level: in the shop, then in the kitchen. */
export const GlutenNotes = memo(function GlutenNotes({ recipe, review }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const noted = new Map(
    review.lines
      .filter(({ advice }) => advice.gluten !== "fine")
      .map(({ ingredient, advice }) => [ingredient.name, advice]),
  );
  const inSteps = review.steps.flatMap((foods, at) =>
    foods
      .filter(({ conflicts }) => conflicts.includes("gluten"))
      .map(({ name }) => t("recipe.inStep", { name, number: at + 1 })),
  );
  const tips = kitchenTips(recipe, profile);
  return (
    <Section title={t("recipe.notes.title", { level: describeLevel(profile) })}>
      {noted.size + inSteps.length === 0 && (
        <Notice {...ADVICE_LOOKS.fine} text={t("recipe.notes.none")} />
      )}
      {inSteps.map((name) => (
        <Notice
          key={name}
          {...ADVICE_LOOKS.avoid}
          title={t("recipe.notes.avoid", { name })}
          text={t("recipe.notes.unlisted")}
        />
      ))}
      {[...noted].map(([name, { gluten, shownName, reason }]) => (
        <Notice
          key={name}
          {...ADVICE_LOOKS[gluten]}
          title={t(`recipe.notes.${gluten}`, { name, shownName })}
          text={reason}
        />
      ))}
      {tips.length > 0 && (
        <Notice
          tone="brown"
          icon="lightbulb"
          title={t("recipe.kitchenTips", { context: profile.reason })}
          text={tips.map((tip) => tip.text).join("\n\n")}
        />
      )}
    </Section>
  );
});
