import { STRICTNESS_LEVELS } from "@companion/core/diet";
import { recipeCountsByLevel } from "@companion/core/recipes/finding";
import { useTranslation } from "react-i18next";
import { profileSetting, useProfile } from "../../state/profile.js";
import { useRecipeIndex } from "../../state/recipes.js";
import { Stack } from "../Layout.js";
import { OptionCard } from "../OptionCard.js";

export function LevelPicker() {
  const { t } = useTranslation();
  const profile = useProfile();
  const recipeCounts = recipeCountsByLevel(useRecipeIndex(), profile.dairyFree);
  return (
    <Stack gap="sm" role="radiogroup" aria-label={t("diet.strictness")}>
      {STRICTNESS_LEVELS.map((strictness) => (
        <OptionCard
          key={strictness}
          title={t(`diet.levels.${strictness}.title`)}
          text={t(`diet.levels.${strictness}.meaning`)}
          footnote={t("recipes.count", { count: recipeCounts[strictness] })}
          checked={strictness === profile.strictness}
          onPress={() => profileSetting.update({ strictness })}
        />
      ))}
    </Stack>
  );
}
