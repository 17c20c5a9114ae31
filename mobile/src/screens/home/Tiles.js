import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card.js";
import { IconDisc } from "../../components/IconDisc.js";
import { Row } from "../../components/Layout.js";
import { TAB_ICONS } from "../../components/tabIcons.js";
import { Text } from "../../components/Text.js";
import { radius, space } from "../../theme/index.js";

const TABS = ["Recipes", "List", "EatOut", "Check"];

export function Tiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="gap" wrap style={styles.grid}>
      {TABS.map((tab) => (
        <Card key={tab} onPress={() => navigation.navigate(tab)} style={styles.tile}>
          <IconDisc name={TAB_ICONS[tab]} wash="green" size={50} />
          <Text variant="strong" centred>
            {t(`home.tiles.${tab}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: "stretch" },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.panel,
  },
});
