import { adviseIngredient } from "@companion/core/diet";
import { swapsFor } from "@companion/core/diet/swaps";
import { suggestFoods, suggestSpellings } from "@companion/core/foods";
import { useTranslation } from "react-i18next";
import { Disclaimer } from "../../components/diet/Disclaimer.js";
import { FoodAdvice } from "../../components/diet/FoodAdvice.js";
import { ADVICE_LOOKS } from "../../components/diet/looks.js";
import { Notice } from "../../components/Notice.js";
import { CatalogLink } from "../../components/recipes/CatalogLink.js";
import { useProfile } from "../../state/profile.js";
import { NameChips } from "./NameChips.js";

const MOST_SUGGESTIONS = 4;

function namesLike(typed) {
  const completions = suggestFoods(typed, MOST_SUGGESTIONS).map((suggestion) => suggestion.name);
  if (completions.length === MOST_SUGGESTIONS) return completions;
  return [
    ...new Set([...completions, ...suggestSpellings(typed, MOST_SUGGESTIONS - completions.length)]),
  ];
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
  // Most often a brand: its products should show without scrolling.
  const isWhollyUnknown = advice.gluten === "not_checked" && advice.dairy === "unknown";
  return (
    <>
      {advice.evidence === "unrecognised" && (
        <NameChips title={t("check.didYouMean")} names={namesLike(name)} onChoose={onChoose} />
      )}
      {isWhollyUnknown ? (
        <>
          <Notice
            {...ADVICE_LOOKS.not_checked}
            title={t("diet.verdict.unknown")}
            text={t("check.unknownName", { name })}
          />
          <Disclaimer />
        </>
      ) : (
        <FoodAdvice name={name} subject={name} advice={advice} />
      )}
      {recipesInsteadOf(name, profile).map((id) => (
        <CatalogLink key={id} recipeId={id} />
      ))}
    </>
  );
}
