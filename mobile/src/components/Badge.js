import { StyleSheet, View } from "react-native";
import { radius, space, usePalette } from "../theme/index.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";

export function Badge({ label, icon, tone = "brown" }) {
  const backgroundColor = usePalette()[`${tone}Wash`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    maxWidth: "100%",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
