import { reviewRecipe } from "@companion/core/recipes/guidance";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Disclaimer } from "../../components/diet/Disclaimer.js";
import { EmptyNotice } from "../../components/EmptyNotice.js";
import { Page } from "../../components/Page.js";
import { pantry } from "../../state/pantry.js";
import { useProfile } from "../../state/profile.js";
import { useRecipe } from "../../state/recipes.js";
import { AddMissingButton } from "../grocery/AddMissingButton.js";
import { FavouriteButton } from "./FavouriteButton.js";
import { FitBanner } from "./FitBanner.js";
import { GlutenNotes } from "./GlutenNotes.js";
import { Ingredients } from "./Ingredients.js";
import { Method } from "./Method.js";
import { OwnerActions } from "./OwnerActions.js";
import { RecipeIntro } from "./RecipeIntro.js";

export function RecipeScreen({ route }) {
  const { t } = useTranslation();
  const recipe = useRecipe(route.params.recipeId);
  if (recipe) return <OpenRecipe key={`${recipe.id} ${recipe.baseServings}`} recipe={recipe} />;
  return (
    <Page title={t("recipe.title")}>
      <EmptyNotice icon="book-open" title={t("recipe.gone")} />
    </Page>
  );
}

function OpenRecipe({ recipe }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const pantryItems = pantry.useItems();
  const [servings, setServings] = useState(recipe.baseServings);
  const review = useMemo(
    () => reviewRecipe(recipe, profile, pantryItems),
    [recipe, profile, pantryItems],
  );
  return (
    <Page
      title={t("recipe.title")}
      showsDiet
      actions={<FavouriteButton recipe={recipe} />}
      banner={!review.fits && <FitBanner recipe={recipe} review={review} />}
      footer={<AddMissingButton recipe={recipe} servings={servings} />}
    >
      <RecipeIntro recipe={recipe} />
      <Ingredients
        recipe={recipe}
        review={review}
        servings={servings}
        onChangeServings={setServings}
      />
      <GlutenNotes recipe={recipe} review={review} />
      <Method steps={recipe.steps} findings={review.steps} />
      {recipe.source !== "catalog" && <OwnerActions recipe={recipe} />}
      <Disclaimer />
    </Page>
  );
}
