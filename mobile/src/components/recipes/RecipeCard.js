import { useNavigation } from "@react-navigation/native";
import { t } from "i18next";
import { StyleSheet } from "react-native";
import { space } from "../../theme/index.js";
import { Card } from "../Card.js";
import { Stack } from "../Layout.js";
import { Text } from "../Text.js";
import { describeTime } from "./describeTime.js";
import { DishArt } from "./DishArt.js";

/** Opens the recipe. Its children, such as the pantry match or a warning, sit under the facts. */
export function RecipeCard({ recipe, children }) {
  const navigation = useNavigation();
  const facts = [
    describeTime(recipe.totalMinutes),
    recipe.difficulty && t(`recipes.difficulty.${recipe.difficulty}`),
    recipe.variantOf && t("recipes.dairyFreeVersion"),
  ];
  return (
    <Card
      testID="recipe-card"
      onPress={() => navigation.navigate("Recipe", { recipeId: recipe.id })}
      style={styles.card}
    >
      <DishArt recipe={recipe} size={76} />
      <Stack gap="xs" fill>
        <Text variant="cardTitle" tone="brown">
          {recipe.title}
        </Text>
        <Text variant="small" tone="quiet">
          {facts.filter(Boolean).join(" · ")}
        </Text>
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: space.gap, marginBottom: space.gap },
});
