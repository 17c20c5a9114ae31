import { StyleSheet, View } from "react-native";
import { space } from "../theme/index.js";

/** Children top to bottom. `gap` names a step of the spacing scale, or is "none". */
export function Stack({ gap = "gap", fill, style, ...props }) {
  return <View {...props} style={[gaps[gap], fill && styles.fill, style]} />;
}

/** Children side by side, centred on one line unless `top` or `wrap` is set. */
export function Row({ gap = "sm", wrap, top, fill, style, ...props }) {
  const options = [wrap && styles.wrap, top && styles.top, fill && styles.fill];
  return <View {...props} style={[styles.row, gaps[gap], options, style]} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([step, gap]) => [step, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  top: { alignItems: "flex-start" },
  fill: { flex: 1 },
});
