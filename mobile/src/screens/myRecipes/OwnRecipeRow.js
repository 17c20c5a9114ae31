import { checkDraft, recipeFormValues } from "@companion/core/recipes/drafts";
import { withFlags } from "@companion/core/recipes/guidance";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../components/Badge.js";
import { Button } from "../../components/Button.js";
import { ADVICE_LOOKS } from "../../components/diet/looks.js";
import { Row } from "../../components/Layout.js";
import { RecipeCard } from "../../components/recipes/RecipeCard.js";
import { describeConflicts } from "../../i18n/dietWording.js";
import { useProfile } from "../../state/profile.js";
import { removeOwnRecipe } from "../../state/recipes.js";
import { space } from "../../theme/index.js";

export const OwnRecipeRow = memo(function OwnRecipeRow({ stored }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const check = checkDraft(recipeFormValues(stored), profile);
  const concerns = new Set(check.ingredients.flatMap((line) => line.conflicts));
  const warnings = [...concerns].map((concern) => describeConflicts([concern], profile));
  if (warnings.length === 0 && check.misfitCount > 0) warnings.push(t("myRecipes.stepMisfit"));
  return (
    <View>
      <RecipeCard recipe={withFlags(stored)}>
        {warnings.map((warning) => (
          <Badge key={warning} {...ADVICE_LOOKS.avoid} label={warning} />
        ))}
        {check.questionCount > 0 && (
          <Badge {...ADVICE_LOOKS.not_checked} label={t("myRecipes.unchecked")} />
        )}
      </RecipeCard>
      <Row wrap style={styles.actions}>
        <Button
          kind="link"
          icon="pencil"
          label={t("myRecipes.edit")}
          name={t("common.editNamed", { name: stored.title })}
          onPress={() => navigation.navigate("RecipeEditor", { recipeId: stored.id })}
        />
        <Button
          kind="link"
          icon="trash"
          label={t("myRecipes.delete")}
          name={t("common.deleteNamed", { name: stored.title })}
          onPress={() => removeOwnRecipe(stored)}
        />
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  actions: { justifyContent: "flex-end", marginTop: -space.gap, marginBottom: space.sm },
});
