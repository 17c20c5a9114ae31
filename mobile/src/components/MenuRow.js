import { StyleSheet, View } from "react-native";
import { space } from "../theme/index.js";
import { Icon } from "./Icon.js";
import { IconDisc } from "./IconDisc.js";
import { Stack } from "./Layout.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

/** A settings-style row. With `onPress` it ends in a chevron; otherwise in its children. */
export function MenuRow({ icon, tone, label, detail, onPress, children }) {
  const Surface = onPress ? Tappable : View;
  return (
    <Surface onPress={onPress} style={styles.row}>
      {icon && <IconDisc name={icon} tone={tone} />}
      <Stack gap="none" fill>
        <Text variant="strong" tone={tone}>
          {label}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        )}
      </Stack>
      {children}
      {onPress && <Icon name="chevron-right" tone="quiet" />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.gap,
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
  },
});
