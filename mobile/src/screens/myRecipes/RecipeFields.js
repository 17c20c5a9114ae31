import { MAX_RECIPE_TITLE, MAX_STATED_SERVINGS } from "@companion/core/recipes/drafts";
import { DIFFICULTIES, MEALS } from "@companion/core/recipes/finding";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { FormChips } from "../../components/forms/FormChips.js";
import { FormField } from "../../components/forms/FormField.js";
import { Row, Stack } from "../../components/Layout.js";
import { Section } from "../../components/Section.js";
import { Text } from "../../components/Text.js";

const NUMBER = { errorScope: "myRecipes.errors", inputMode: "numeric" };

/** `yieldText` is the source's yield when it doesn't count people, such as "3 dozen". */
export const TitleFields = memo(function TitleFields({ control, yieldText }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="title"
        label={t("myRecipes.editor.title")}
        limit={MAX_RECIPE_TITLE}
      />
      <FormField
        {...NUMBER}
        control={control}
        name="servings"
        label={t("recipe.servings")}
        hint={yieldText && t("myRecipes.editor.statedYield", { yieldText })}
        limit={MAX_STATED_SERVINGS}
      />
    </>
  );
});

/** The optional facts that the recipe filters use. */
export const FilterFields = memo(function FilterFields({ control }) {
  const { t } = useTranslation();
  const choice = (name, values) => (
    <FormChips
      control={control}
      name={name}
      label={t(`myRecipes.editor.${name}`)}
      options={values.map((value) => ({ value, label: t(`recipes.${name}.${value}`) }))}
    />
  );
  return (
    <Section title={t("myRecipes.editor.details")}>
      <Row top>
        {["prepTime", "cookTime", "totalTime"].map((name) => (
          <Stack key={name} fill>
            <FormField
              {...NUMBER}
              control={control}
              name={name}
              label={t(`myRecipes.editor.${name}`)}
            />
          </Stack>
        ))}
      </Row>
      <Text variant="small" tone="quiet">
        {t("myRecipes.editor.timesHint")}
      </Text>
      {choice("difficulty", DIFFICULTIES)}
      {choice("meal", MEALS)}
    </Section>
  );
});
