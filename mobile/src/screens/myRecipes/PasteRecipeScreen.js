import {
  draftRecipe,
  MAX_RECIPE_TEXT_LENGTH,
  pastedRecipeSchema,
} from "@companion/core/recipes/drafts";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { FormField } from "../../components/forms/FormField.js";
import { useScreenForm } from "../../components/forms/useScreenForm.js";
import { Page } from "../../components/Page.js";
import { holdDraft } from "../../state/drafts.js";
import { useProfile } from "../../state/profile.js";

/** Manual entry, which needs no connection. `sourceUrl` is the link that could not be imported. */
export function PasteRecipeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const profile = useProfile();

  function edit(recipe) {
    const draftId = holdDraft({ ...recipe, sourceUrl: route.params?.sourceUrl });
    navigation.replace("RecipeEditor", { draftId });
  }

  const { control, submit, formState } = useScreenForm({
    schema: pastedRecipeSchema,
    defaultValues: { recipe: "" },
    save: ({ recipe }) => draftRecipe(recipe, profile),
    onSaved: edit,
  });
  return (
    <Page
      title={t("myRecipes.paste.title")}
      showsDiet
      footer={<Button label={t("myRecipes.paste.read")} onPress={submit} />}
    >
      <FormField
        control={control}
        name="recipe"
        label={t("myRecipes.paste.label")}
        hint={t("myRecipes.paste.hint")}
        errorScope="myRecipes.errors"
        limit={MAX_RECIPE_TEXT_LENGTH}
        lines={8}
      />
      {!formState.isDirty && (
        <Button
          kind="quiet"
          icon="pencil"
          label={t("myRecipes.paste.blank")}
          onPress={() => edit({})}
        />
      )}
    </Page>
  );
}
