import { View } from "react-native";
import { radius, themedStyles } from "../theme/index.js";
import { IconButton } from "./IconButton.js";
import { Text } from "./Text.js";

export function Stepper({ value, min, max, lessLabel, moreLabel, onChange }) {
  const styles = useStyles();
  const step = (icon, label, disabled, next) => (
    <IconButton
      icon={icon}
      tone="green"
      size={18}
      label={label}
      disabled={disabled}
      onPress={() => onChange(Math.min(max, Math.max(min, next)))}
      style={styles.disc}
    />
  );
  return (
    <View style={styles.pill}>
      {step("minus", lessLabel, value <= min, value - 1)}
      <Text variant="heading" centred aria-live="polite" style={styles.value}>
        {value}
      </Text>
      {step("plus", moreLabel, value >= max, value + 1)}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.pill,
    backgroundColor: palette.greenWash,
  },
  disc: {
    borderWidth: 5,
    borderRadius: radius.pill,
    borderColor: palette.greenWash,
    backgroundColor: palette.card,
  },
  value: { minWidth: 32 },
}));
