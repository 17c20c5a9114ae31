import { View } from "react-native";
import { radius, space, themedStyles } from "../theme/index.js";
import { Stack } from "./Layout.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

export function OptionCard({ title, text, footnote, checked, onPress }) {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      checked={checked}
      onPress={onPress}
      style={[styles.card, checked && styles.chosenCard]}
    >
      <Stack gap="xs" fill>
        <Text variant="cardTitle">{title}</Text>
        {Boolean(text) && (
          <Text variant="small" tone="quiet">
            {text}
          </Text>
        )}
        {Boolean(footnote) && (
          <Text variant="label" tone="green">
            {footnote}
          </Text>
        )}
      </Stack>
      <View style={[styles.radio, checked && styles.chosenRadio]} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.gap,
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
    borderWidth: 1.5,
    borderRadius: radius.card,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  chosenCard: { borderColor: palette.green, backgroundColor: palette.greenWash },
  radio: {
    width: 22,
    height: 22,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: palette.controlEdge,
  },
  chosenRadio: { borderWidth: 7, borderColor: palette.green },
}));
