import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { Notice } from "../../components/Notice.js";
import { describeLevel } from "../../i18n/dietWording.js";
import { useProfile } from "../../state/profile.js";
import { dairyFreeVersionOf } from "../../state/recipes.js";

const MOST_NAMES = 3;

/** Says why an open recipe doesn't fit. It is pinned, so that it shows however far one has read. */
export function FitBanner({ recipe, review }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { strictness } = useProfile();
  const blocking = [
    ...review.lines.map(({ ingredient, blocks }) => ({ name: ingredient.name, blocks })),
    ...review.steps.flatMap((foods, at) =>
      foods.map(({ name, conflicts }) => ({
        name: t("recipe.inStep", { name, number: at + 1 }),
        blocks: conflicts,
      })),
    ),
  ].filter(({ blocks }) => blocks.length > 0);
  const concerns = [...new Set(blocking.flatMap(({ blocks }) => blocks))];
  const names = blocking.slice(0, MOST_NAMES).map(({ name }) => name);
  const dairyFreeVersion = concerns.includes("dairy") && dairyFreeVersionOf(recipe);
  return (
    <Notice
      role="alert"
      tone="red"
      icon="circle-x"
      title={t(`recipe.misfit.${concerns.length === 1 ? concerns[0] : "both"}`, {
        level: describeLevel({ strictness }),
      })}
      text={t("recipe.misfit.because", {
        names: names.join(", "),
        count: blocking.length - names.length,
      })}
    >
      {dairyFreeVersion && (
        <Button
          label={t("recipe.misfit.openDairyFree")}
          onPress={() => navigation.setParams({ recipeId: dairyFreeVersion.id })}
        />
      )}
    </Notice>
  );
}
