import { StyleSheet } from "react-native";
import { space } from "../theme/index.js";
import { Text } from "./Text.js";

/** The heading of a group of rows inside a long list. */
export function ListHeading({ title }) {
  return (
    <Text role="heading" variant="overline" tone="brown" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.gap, paddingBottom: space.sm } });
