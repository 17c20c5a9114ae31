import { Text as NativeText, StyleSheet } from "react-native";
import { textVariants, themedStyles } from "../theme/index.js";

const TONES = ["text", "quiet", "green", "brown", "red", "amber", "onGreen", "onLeaf", "onRed"];

/** `variant` names a text style and `tone` a colour. `fill` takes the rest of a row and wraps. */
export function Text({ variant = "body", tone = "text", centred, fill, style, ...props }) {
  const tones = useTones();
  const layout = [centred && styles.centred, fill && styles.fill];
  return <NativeText {...props} style={[styles[variant], tones[tone], layout, style]} />;
}

const styles = StyleSheet.create({
  ...textVariants,
  centred: { textAlign: "center" },
  fill: { flex: 1 },
});

const useTones = themedStyles((palette) =>
  Object.fromEntries(TONES.map((tone) => [tone, { color: palette[tone] }])),
);
