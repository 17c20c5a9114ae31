import { View } from "react-native";
import { radius, space, themedStyles } from "../theme/index.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

/** A segmented control over `[{ value, label }]`. */
export function Segments({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && styles.chosen]}
          >
            <Text variant="chip" tone={checked ? "onGreen" : "text"} centred>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: "row",
    borderWidth: 1,
    borderRadius: radius.panel,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  segment: {
    flex: 1,
    paddingHorizontal: space.sm,
    borderWidth: 3,
    borderRadius: radius.panel,
    borderColor: palette.card,
  },
  chosen: { backgroundColor: palette.green },
}));
