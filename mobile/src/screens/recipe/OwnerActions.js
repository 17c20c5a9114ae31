import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { MenuGroup } from "../../components/MenuGroup.js";
import { MenuRow } from "../../components/MenuRow.js";
import { openLink } from "../../state/openLink.js";
import { removeOwnRecipe } from "../../state/recipes.js";

export function OwnerActions({ recipe }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function remove() {
    navigation.goBack();
    removeOwnRecipe(recipe);
  }

  return (
    <MenuGroup>
      {recipe.sourceUrl && (
        <MenuRow
          icon="external-link"
          label={t("recipe.openSource")}
          onPress={() => openLink(recipe.sourceUrl)}
        />
      )}
      <MenuRow
        icon="pencil"
        label={t("recipe.edit")}
        onPress={() => navigation.navigate("RecipeEditor", { recipeId: recipe.id })}
      />
      <MenuRow icon="trash" tone="red" label={t("recipe.delete")} onPress={remove} />
    </MenuGroup>
  );
}
