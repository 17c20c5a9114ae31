import { StyleSheet } from "react-native";
import { radius, space, usePalette } from "../theme/index.js";
import { Icon } from "./Icon.js";
import { Row, Stack } from "./Layout.js";
import { Text } from "./Text.js";

/** A tinted message. Its children, such as a button for the next step, sit beneath the text. */
export function Notice({ tone = "amber", icon = "info", title, text, role, children }) {
  const backgroundColor = usePalette()[`${tone}Wash`];
  return (
    <Stack gap="sm" role={role} style={[styles.notice, { backgroundColor }]}>
      <Row top>
        <Icon name={icon} tone={tone} size={20} />
        <Stack gap="none" fill>
          {Boolean(title) && (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          )}
          {Boolean(text) && <Text>{text}</Text>}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.gap, borderRadius: radius.control } });
