import { MAX_SERVINGS, MIN_SERVINGS } from "@companion/core/recipes/lines";
import { useTranslation } from "react-i18next";
import { MenuGroup } from "../../components/MenuGroup.js";
import { MenuRow } from "../../components/MenuRow.js";
import { Section } from "../../components/Section.js";
import { Stepper } from "../../components/Stepper.js";
import { Text } from "../../components/Text.js";
import { answerForRecipeLine } from "../../state/recipes.js";
import { IngredientLine } from "./IngredientLine.js";

export function Ingredients({ recipe, review, servings, onChangeServings }) {
  const { t } = useTranslation();
  return (
    <Section title={t("recipe.ingredients")}>
      <Text variant="small" tone="quiet">
        {t("recipe.missing", { count: review.missingCount })}
      </Text>
      <MenuGroup>
        <MenuRow label={t("recipe.servings")}>
          <Stepper
            value={servings}
            min={MIN_SERVINGS}
            max={MAX_SERVINGS}
            lessLabel={t("recipe.fewerServings")}
            moreLabel={t("recipe.moreServings")}
            onChange={onChangeServings}
          />
        </MenuRow>
        {review.lines.map((line, position) => (
          <IngredientLine
            key={position}
            line={line}
            baseServings={recipe.baseServings}
            servings={servings}
            onAnswer={(answer) => answerForRecipeLine(recipe.id, position, answer)}
          />
        ))}
      </MenuGroup>
      {servings !== recipe.baseServings && (
        <Text variant="small" tone="quiet">
          {t("recipe.scaledNote", { count: recipe.baseServings })}
        </Text>
      )}
    </Section>
  );
}
