import { BottomTabBarHeightCallbackContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../components/Icon.js";
import { TAB_ICONS } from "../components/tabIcons.js";
import { Tappable } from "../components/Tappable.js";
import { Text } from "../components/Text.js";
import { radius, space, themedStyles } from "../theme/index.js";

const RAISED_TAB = "Check";
// Five labels share one line; the platforms' own tab bars cap their text too.
const LARGEST_LABEL_SCALE = 1.2;

export function FloatingTabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, 10) }]}
    >
      <View style={styles.floor} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ name }, position) => {
          const isCurrent = position === state.index;
          const tone = isCurrent ? "green" : "quiet";
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={isCurrent}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View
                style={
                  name === RAISED_TAB
                    ? styles.raised
                    : [styles.seat, isCurrent && styles.currentSeat]
                }
              >
                <Icon
                  name={TAB_ICONS[name]}
                  tone={name === RAISED_TAB ? "onLeaf" : tone}
                  size={name === RAISED_TAB ? 26 : 22}
                  stroke={2.2}
                />
              </View>
              <Text variant="caption" tone={tone} maxFontSizeMultiplier={LARGEST_LABEL_SCALE}>
                {t(`home.tabs.${name}`)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: space.gap,
    paddingHorizontal: space.md,
    pointerEvents: "box-none",
  },
  // Hides the slivers of a page that would scroll past beneath the bar.
  floor: {
    position: "absolute",
    left: 0,
    right: 0,
    top: 44,
    bottom: 0,
    backgroundColor: palette.page,
  },
  bar: {
    flexDirection: "row",
    minHeight: 66,
    paddingHorizontal: space.sm,
    borderRadius: 32,
    backgroundColor: palette.card,
    boxShadow: palette.barShadow,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "flex-end", gap: 2, paddingBottom: 9 },
  seat: { paddingHorizontal: space.gap, paddingVertical: space.xs, borderRadius: radius.card },
  currentSeat: { backgroundColor: palette.greenWash },
  raised: {
    marginTop: -20,
    padding: space.gap,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: palette.card,
    backgroundColor: palette.leaf,
    boxShadow: palette.raisedShadow,
  },
}));
