import { strictnessRank } from "@companion/core/diet";
import { restaurantById } from "@companion/core/dining";
import { useNavigation } from "@react-navigation/native";
import { t } from "i18next";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "../../components/Badge.js";
import { Card } from "../../components/Card.js";
import { Chip } from "../../components/Chip.js";
import { ADVICE_LOOKS } from "../../components/diet/looks.js";
import { IconButton } from "../../components/IconButton.js";
import { IconDisc } from "../../components/IconDisc.js";
import { Row, Stack } from "../../components/Layout.js";
import { DishArt } from "../../components/recipes/DishArt.js";
import { Text } from "../../components/Text.js";
import { describeLevel } from "../../i18n/dietWording.js";
import { useProfile } from "../../state/profile.js";
import { removeSafeSpot } from "../../state/safeSpots.js";
import { shareText } from "../../state/shareText.js";
import { space } from "../../theme/index.js";
import { AllAvoidNotice } from "./AllAvoidNotice.js";
import { Stars } from "./Stars.js";
import { describeSpots } from "./wording.js";

const PICTURE_SIZE = 48;

export const SpotCard = memo(function SpotCard({ spot }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const { id, name, note, rating, restaurantId } = spot;
  const restaurant = restaurantById(restaurantId);
  const action = (icon, label, onPress) => (
    <IconButton icon={icon} tone="quiet" size={18} label={t(label, { name })} onPress={onPress} />
  );
  return (
    <Card testID="safe-spot" style={styles.card}>
      <Row gap="gap">
        {restaurant ? (
          <DishArt recipe={restaurant} size={PICTURE_SIZE} />
        ) : (
          <IconDisc name="map-pin" size={PICTURE_SIZE} />
        )}
        <Stack gap="xs" fill>
          <Text variant="cardTitle">{name}</Text>
          <Row wrap>
            <Stars rating={rating} />
            {spot.strictness && <RatedLevel spot={spot} />}
          </Row>
        </Stack>
      </Row>
      {note !== "" && <Text>{note}</Text>}
      {restaurant && <AllAvoidNotice restaurant={restaurant} />}
      <Row wrap>
        {restaurant && (
          <Chip
            icon="utensils"
            label={t("dining.views.menu")}
            name={t("dining.spots.menuOf", { name })}
            onPress={() => navigation.navigate("Restaurant", { restaurantId })}
          />
        )}
        <Row gap="none" style={styles.actions}>
          {action("share-2", "dining.spots.share", () => shareText(describeSpots([spot], profile)))}
          {action("pencil", "common.editNamed", () =>
            navigation.navigate("SafeSpot", { spotId: id }),
          )}
          {action("trash", "common.deleteNamed", () => removeSafeSpot(spot))}
        </Row>
      </Row>
    </Card>
  );
});

function RatedLevel({ spot }) {
  const isLooser = strictnessRank(spot.strictness) < strictnessRank(useProfile().strictness);
  const look = isLooser ? ADVICE_LOOKS.ask : { tone: "quiet" };
  return <Badge {...look} label={t("dining.spots.ratedAt", { level: describeLevel(spot) })} />;
}

const styles = StyleSheet.create({
  card: { gap: space.sm, marginBottom: space.gap, paddingBottom: space.sm },
  actions: { marginLeft: "auto", marginRight: -space.sm },
});
