import { ActivityIndicator, StyleSheet } from "react-native";
import { radius, space, usePalette } from "../theme/index.js";
import { Icon } from "./Icon.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

const KINDS = {
  main: { fill: "green", ink: "onGreen", minHeight: 52 },
  quiet: { fill: "brownWash", ink: "brown", minHeight: 48 },
  danger: { fill: "red", ink: "onRed", minHeight: 48 },
  link: { ink: "green", minHeight: 44 },
};

/** `name` is what a screen reader says, when the label alone would not tell buttons apart. */
export function Button({ label, name, kind = "main", icon, busy, disabled, style, onPress }) {
  const palette = usePalette();
  const { fill, ink, minHeight } = KINDS[kind];
  return (
    <Tappable
      label={name ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: palette[fill], minHeight }, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {!busy && icon && <Icon name={icon} tone={ink} />}
      <Text variant="strong" tone={ink} centred style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
