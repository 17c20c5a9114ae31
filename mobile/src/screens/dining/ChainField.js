import { restaurantById, searchRestaurants } from "@companion/core/dining";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormChips } from "../../components/forms/FormChips.js";

// More matches than this means that too little of a name has been typed to tell.
const MOST_SUGGESTIONS = 3;

/** Offers to tie a spot to the chain that its name matches. */
export function ChainField({ control }) {
  const { t } = useTranslation();
  const [typed, restaurantId] = useWatch({ control, name: ["name", "restaurantId"] });
  const linked = restaurantById(restaurantId);
  const chains = linked ? [linked] : searchRestaurants(typed);
  if (chains.length === 0 || chains.length > MOST_SUGGESTIONS) return null;
  const options = chains.map(({ id, name, country }) => ({
    value: id,
    label: t("dining.spots.chainOption", { name, country }),
  }));
  return (
    <FormChips
      control={control}
      name="restaurantId"
      label={t("dining.spots.chain")}
      options={options}
    />
  );
}
