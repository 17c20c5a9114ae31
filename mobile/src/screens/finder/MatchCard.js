import { missingNames } from "@companion/core/recipes/guidance";
import { t } from "i18next";
import { memo } from "react";
import { Badge } from "../../components/Badge.js";
import { RecipeCard } from "../../components/recipes/RecipeCard.js";
import { Text } from "../../components/Text.js";

const MOST_NAMES = 3;

function describeMissing(names) {
  const shown = names.slice(0, MOST_NAMES).join(", ");
  return t("finder.missing", {
    count: names.length,
    names: names.length > MOST_NAMES ? `${shown}…` : shown,
  });
}

/** A search result: the recipe and, once there is a pantry, how much of it is at hand. */
export const MatchCard = memo(function MatchCard({
  recipe,
  matchPercent,
  missingCount,
  profile,
  pantry,
}) {
  if (pantry.length === 0) {
    return (
      <RecipeCard recipe={recipe}>
        {Boolean(recipe.summary) && <Text variant="small">{recipe.summary}</Text>}
      </RecipeCard>
    );
  }
  return (
    <RecipeCard recipe={recipe}>
      {missingCount === 0 ? (
        <Badge tone="green" icon="check" label={t("finder.readyNow")} />
      ) : (
        <Text variant="small">
          <Text variant="emphasis" tone={matchPercent > 0 ? "green" : "quiet"}>
            {t("finder.match", { percent: matchPercent })}
          </Text>
          {` · ${describeMissing(missingNames(recipe, profile, pantry))}`}
        </Text>
      )}
    </RecipeCard>
  );
});
