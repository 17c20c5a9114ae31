import { StyleSheet } from "react-native";
import { Icon } from "./Icon.js";
import { Tappable } from "./Tappable.js";

export function IconButton({ icon, tone, size = 22, filled, style, ...control }) {
  return (
    <Tappable {...control} style={[styles.button, style]}>
      <Icon name={icon} tone={tone} size={size} filled={filled} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center" } });
