import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, themedStyles } from "../theme/index.js";
import { DietChip } from "./diet/DietChip.js";
import { IconButton } from "./IconButton.js";
import { Row } from "./Layout.js";
import { Text } from "./Text.js";
import { useIsTab } from "./useBottomSpace.js";

export function TopBar({ title, showsDiet, actions }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isTab = useIsTab();
  const paddingTop = useSafeAreaInsets().top + space.sm;
  return (
    <Row gap="xs" wrap style={[styles.bar, isTab && styles.tabInset, { paddingTop }]}>
      {!isTab && (
        <IconButton
          icon="arrow-left"
          tone="text"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
      )}
      <Text role="heading" variant={isTab ? "title" : "heading"} style={styles.title}>
        {title}
      </Text>
      {showsDiet && <DietChip />}
      {actions}
      {isTab && (
        <IconButton
          icon="settings"
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    zIndex: 1,
    padding: space.sm,
    borderBottomLeftRadius: 18,
    borderBottomRightRadius: 18,
    backgroundColor: palette.card,
    boxShadow: palette.cardShadow,
  },
  tabInset: { paddingLeft: space.md },
  // As wide as its words, so that large text moves the buttons down and no word is split.
  title: { flexGrow: 1, flexShrink: 1, maxWidth: "80%" },
}));
