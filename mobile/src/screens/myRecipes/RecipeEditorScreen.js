import { checkDraft, recipeFormSchema, recipeFormValues } from "@companion/core/recipes/drafts";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AfterFirstFrame } from "../../components/AfterFirstFrame.js";
import { Button } from "../../components/Button.js";
import { Disclaimer } from "../../components/diet/Disclaimer.js";
import { useScreenForm } from "../../components/forms/useScreenForm.js";
import { Row } from "../../components/Layout.js";
import { Page } from "../../components/Page.js";
import { askToConfirm } from "../../state/dialog.js";
import { recipeToEdit, saveEditedRecipe } from "../../state/drafts.js";
import { useProfile } from "../../state/profile.js";
import { DraftRows } from "./DraftRows.js";
import { DraftSummary, MisfitBanner } from "./DraftSummary.js";
import { LineFindings } from "./LineFindings.js";
import { FilterFields, TitleFields } from "./RecipeFields.js";
import { StepFindings } from "./StepFindings.js";

/** Edits the saved recipe `recipeId` or the unsaved one `draftId`, checking it on every change. */
export function RecipeEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const [recipe] = useState(() => recipeToEdit(route.params));
  const [defaultValues] = useState(() => recipeFormValues(recipe));
  const isConvertedDraft = !recipe.id && Boolean(recipe.ingredients);

  async function save(fields) {
    const mayGoOn =
      check.misfitCount === 0 ||
      (await askToConfirm({
        icon: "triangle-alert",
        title: t("myRecipes.editor.misfits", { count: check.misfitCount }),
        body: t("myRecipes.editor.saveAnywayBody"),
        confirmLabel: t("myRecipes.editor.saveAnyway"),
        cancelLabel: t("common.discard.cancel"),
        isDestructive: true,
      }));
    return mayGoOn && saveEditedRecipe(recipe, fields);
  }

  const { control, setValue, submit, isSaving } = useScreenForm({
    schema: recipeFormSchema,
    defaultValues,
    isUnsaved: isConvertedDraft,
    save,
    onSaved: (recipeId) => navigation.popTo("Recipe", { recipeId }),
  });
  const [title, ingredients, steps] = useWatch({
    control,
    name: ["title", "ingredients", "steps"],
  });
  const check = checkDraft({ title, ingredients, steps }, profile);

  function swapAll() {
    for (const list of ["ingredients", "steps"]) {
      check[list].forEach(
        ({ swap }, at) => swap && setValue(`${list}.${at}`, swap, { shouldDirty: true }),
      );
    }
  }

  const form = { control, setValue };
  return (
    <Page
      title={t(recipe.id ? "recipe.edit" : "myRecipes.editor.draft")}
      showsDiet
      banner={check.misfitCount > 0 && <MisfitBanner count={check.misfitCount} />}
      footer={
        <Row wrap>
          {check.offerCount > 0 && (
            <Button
              kind="quiet"
              icon="arrow-left-right"
              label={t("myRecipes.editor.swapAll")}
              onPress={swapAll}
              style={styles.action}
            />
          )}
          <Button label={t("common.save")} busy={isSaving} onPress={submit} style={styles.action} />
        </Row>
      }
    >
      {isConvertedDraft && <DraftSummary check={check} />}
      <TitleFields control={control} yieldText={recipe.baseServings ? null : recipe.yieldText} />
      <DraftRows {...form} list="ingredients" checks={check.ingredients} Findings={LineFindings} />
      <AfterFirstFrame>
        <DraftRows {...form} list="steps" checks={check.steps} Findings={StepFindings} />
        <FilterFields control={control} />
        <Disclaimer />
      </AfterFirstFrame>
    </Page>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
