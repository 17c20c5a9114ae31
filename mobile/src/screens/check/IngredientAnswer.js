import { adviseIngredient } from "@companion/core/diet";
import { swapsFor } from "@companion/core/diet/swaps";
import { suggestFoods, suggestSpellings } from "@companion/core/foods";
import { useTranslation } from "react-i18next";
import { FoodAdvice } from "../../components/diet/FoodAdvice.js";
import { CatalogLink } from "../../components/recipes/CatalogLink.js";
import { useProfile } from "../../state/profile.js";
import { NameChips } from "./NameChips.js";

const MOST_SUGGESTIONS = 4;

function namesLike(typed) {
  const completions = suggestFoods(typed, MOST_SUGGESTIONS).map((suggestion) => suggestion.name);
  return completions.length ? completions : suggestSpellings(typed, MOST_SUGGESTIONS);
}

function recipesInsteadOf(name, profile) {
  const unreliable = swapsFor(name, profile).filter((swap) => !swap.name && swap.seeRecipeId);
  return [...new Set(unreliable.map((swap) => swap.seeRecipeId))];
}

/** The offline answer for exactly what was typed. A near miss is offered, never assumed. */
export function IngredientAnswer({ name, onChoose }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const advice = adviseIngredient(name, profile);
  return (
    <>
      {advice.evidence === "unrecognised" && (
        <NameChips title={t("check.didYouMean")} names={namesLike(name)} onChoose={onChoose} />
      )}
      <FoodAdvice name={name} subject={name} advice={advice} />
      {recipesInsteadOf(name, profile).map((id) => (
        <CatalogLink key={id} recipeId={id} />
      ))}
    </>
  );
}
