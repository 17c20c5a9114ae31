import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/IconButton.js";
import { favouriteIdOf, toggleFavourite, useFavouriteIds } from "../../state/favourites.js";

export function FavouriteButton({ recipe }) {
  const { t } = useTranslation();
  const isFavourite = useFavouriteIds().includes(favouriteIdOf(recipe));
  return (
    <IconButton
      role="checkbox"
      icon="heart"
      tone={isFavourite ? "red" : "brown"}
      filled={isFavourite}
      checked={isFavourite}
      label={t("recipe.favourite")}
      onPress={() => toggleFavourite(recipe)}
    />
  );
}
