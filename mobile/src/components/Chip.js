import { View } from "react-native";
import { radius, themedStyles } from "../theme/index.js";
import { Icon } from "./Icon.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

/** A pill. As a radio or checkbox it takes `checked`; `count` says what choosing it would give. */
export function Chip({ label, name, count, icon, tone = "green", role, checked, onPress }) {
  const styles = useStyles();
  const shownIcon = checked ? "check" : icon;
  const hasCount = count !== undefined;
  return (
    <Tappable
      role={role}
      checked={checked}
      label={name ?? (hasCount ? `${label}, ${count}` : label)}
      onPress={onPress}
      style={styles.area}
    >
      <View style={[styles.pill, checked && styles.chosen]}>
        {shownIcon && <Icon name={shownIcon} size={14} tone={checked ? "onGreen" : tone} />}
        <Text variant="chip" tone={checked ? "onGreen" : "text"} style={styles.label}>
          {label}
        </Text>
        {hasCount && (
          <Text variant="caption" tone={checked ? "onGreen" : "quiet"}>
            {count}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  area: { maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    marginVertical: 3,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.green, backgroundColor: palette.green },
  label: { flexShrink: 1 },
}));
