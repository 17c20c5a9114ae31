import { View } from "react-native";
import { radius, space, themedStyles } from "../theme/index.js";
import { Tappable } from "./Tappable.js";

/** With `onPress` the whole card is a button. `flush` drops the padding, for a group of rows. */
export function Card({ flush, style, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Tappable : View;
  return <Surface {...props} style={[styles.card, !flush && styles.padded, style]} />;
}

const useStyles = themedStyles((palette) => ({
  card: { backgroundColor: palette.card, borderRadius: radius.card, boxShadow: palette.cardShadow },
  padded: { padding: space.md, gap: space.gap },
}));
