import { StyleSheet } from "react-native";
import { space } from "../theme/index.js";
import { IconDisc } from "./IconDisc.js";
import { Stack } from "./Layout.js";
import { Text } from "./Text.js";

/** An empty or failed state. Its children are the buttons for the next step. */
export function EmptyNotice({ icon, tone = "green", title, text, compact, children }) {
  return (
    <Stack style={!compact && styles.frame}>
      <Stack gap="sm" style={styles.message}>
        <IconDisc name={icon} tone={tone} size={58} />
        <Text role="heading" variant="heading" centred>
          {title}
        </Text>
        {Boolean(text) && (
          <Text tone="quiet" centred>
            {text}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: space.lg, paddingHorizontal: space.md },
  message: { alignItems: "center" },
});
