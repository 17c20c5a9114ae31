import { countMenu } from "@companion/core/dining";
import { useNavigation } from "@react-navigation/native";
import { t } from "i18next";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "../../components/Badge.js";
import { Card } from "../../components/Card.js";
import { ADVICE_LOOKS, DAIRY_LOOKS } from "../../components/diet/looks.js";
import { Row, Stack } from "../../components/Layout.js";
import { DishArt } from "../../components/recipes/DishArt.js";
import { Text } from "../../components/Text.js";
import { useProfile } from "../../state/profile.js";
import { space } from "../../theme/index.js";
import { describeOrigin } from "./wording.js";

const LOOKS = {
  ...ADVICE_LOOKS,
  dairy: { ...DAIRY_LOOKS.contains, icon: "milk" },
  dairyUnchecked: DAIRY_LOOKS.unknown,
};

/** A chain, with what its menu offers the current profile. */
export const ChainCard = memo(function ChainCard({ restaurant }) {
  const navigation = useNavigation();
  const counts = Object.entries(countMenu(restaurant, useProfile()));
  return (
    <Card
      testID="chain-card"
      onPress={() => navigation.navigate("Restaurant", { restaurantId: restaurant.id })}
      style={styles.card}
    >
      <DishArt recipe={restaurant} size={52} />
      <Stack gap="xs" fill>
        <Stack gap="none">
          <Text variant="cardTitle" tone="brown">
            {restaurant.name}
          </Text>
          <Text variant="small" tone="quiet">
            {describeOrigin(restaurant)}
          </Text>
        </Stack>
        <Row gap="xs" wrap>
          {counts
            .filter(([, count]) => count > 0)
            .map(([kind, count]) => (
              <Badge key={kind} {...LOOKS[kind]} label={t(`dining.counts.${kind}`, { count })} />
            ))}
        </Row>
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: space.gap, marginBottom: space.sm },
});
