import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { MenuGroup } from "../../components/MenuGroup.js";
import { MenuRow } from "../../components/MenuRow.js";
import { openLink } from "../../state/openLink.js";
import { safeSpots } from "../../state/safeSpots.js";
import { describeOrigin, describeRating } from "./wording.js";

/** Where a chain's facts come from, where to check them, and the user's own spots there. */
export function ChainFacts({ restaurant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const spots = safeSpots.useItems().filter((spot) => spot.restaurantId === restaurant.id);
  const { guideUrl } = restaurant;
  return (
    <MenuGroup>
      <MenuRow icon="calendar" label={describeOrigin(restaurant)} detail={t("dining.secondHand")} />
      {guideUrl ? (
        <MenuRow
          icon="external-link"
          label={t("dining.guide")}
          onPress={() => openLink(guideUrl)}
        />
      ) : (
        <MenuRow icon="info" label={t("dining.guide")} detail={t("dining.noGuide")} />
      )}
      {spots.map(({ id, name, rating }) => (
        <MenuRow
          key={id}
          icon="map-pin"
          label={name}
          detail={t("dining.spots.yours", { rating: describeRating(rating) })}
          onPress={() => navigation.navigate("SafeSpot", { spotId: id })}
        />
      ))}
    </MenuGroup>
  );
}
