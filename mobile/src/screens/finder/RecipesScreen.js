import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { Page } from "../../components/Page.js";
import { RecipeFinder } from "./RecipeFinder.js";

export function RecipesScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Page title={t("recipes.title")} showsDiet holdsList>
      <RecipeFinder
        link={
          <Button
            kind="link"
            icon="book-open"
            label={t("recipes.mine")}
            onPress={() => navigation.navigate("MyRecipes")}
          />
        }
      />
    </Page>
  );
}
