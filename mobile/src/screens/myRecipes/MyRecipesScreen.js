import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { EmptyNotice } from "../../components/EmptyNotice.js";
import { Stack } from "../../components/Layout.js";
import { Page } from "../../components/Page.js";
import { PageList } from "../../components/PageList.js";
import { ownRecipes } from "../../state/recipes.js";
import { space } from "../../theme/index.js";
import { OwnRecipeRow } from "./OwnRecipeRow.js";

const idOf = (recipe) => recipe.id;
const renderRow = ({ item }) => <OwnRecipeRow stored={item} />;

/** All of the user's recipes, newest first. None is hidden for not fitting the diet. */
export function MyRecipesScreen({ navigation }) {
  const { t } = useTranslation();
  const recipes = ownRecipes.useItems();
  const newestFirst = useMemo(() => [...recipes].reverse(), [recipes]);
  const header = (
    <Stack gap="sm" style={styles.header}>
      {recipes.length === 0 && (
        <EmptyNotice
          icon="book-open"
          title={t("myRecipes.empty.title")}
          text={t("myRecipes.empty.text")}
        />
      )}
      <Button
        icon="link"
        label={t("myRecipes.fromLink")}
        onPress={() => navigation.navigate("ImportRecipe")}
      />
      <Button
        kind="quiet"
        icon="clipboard-paste"
        label={t("myRecipes.manual")}
        onPress={() => navigation.navigate("PasteRecipe")}
      />
    </Stack>
  );
  return (
    <Page title={t("recipes.mine")} showsDiet holdsList>
      <PageList
        data={newestFirst}
        keyExtractor={idOf}
        renderItem={renderRow}
        ListHeaderComponent={header}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: space.md } });
