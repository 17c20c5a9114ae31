import { Pressable, StyleSheet } from "react-native";
import { TOUCH } from "../theme/index.js";

/** The base of every control: a role, a thumb-sized area and a pressed look. */
export function Tappable({ role = "button", label, checked, disabled, style, ...props }) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      style={({ pressed }) => [
        styles.area,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  area: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: "center" },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.58 },
});
