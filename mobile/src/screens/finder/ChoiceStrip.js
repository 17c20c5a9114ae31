import { memo } from "react";
import { View } from "react-native";
import { ChipRow } from "../../components/ChipRow.js";
import { Tappable } from "../../components/Tappable.js";
import { Text } from "../../components/Text.js";
import { radius, space, themedStyles } from "../../theme/index.js";
import { ChoiceGroup } from "./ChoiceGroup.js";

/** One line of the filter bar. Counts sit under their labels, so that a whole group fits across. */
export const ChoiceStrip = memo(function ChoiceStrip({ groups }) {
  const styles = useStyles();
  return (
    <ChipRow>
      {groups.map((group) => (
        <View key={group} style={styles.track}>
          <ChoiceGroup group={group} Control={Cell} />
        </View>
      ))}
    </ChipRow>
  );
});

function Cell({ label, count, checked, ...control }) {
  const styles = useStyles();
  return (
    <Tappable
      {...control}
      checked={checked}
      label={`${label}, ${count}`}
      style={[styles.cell, checked && styles.chosen]}
    >
      <Text variant="label" tone={checked ? "onGreen" : count ? "text" : "quiet"}>
        {label}
      </Text>
      <Text variant="caption" tone={checked ? "onGreen" : "quiet"}>
        {count}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexGrow: 1,
    flexDirection: "row",
    borderWidth: 1,
    borderRadius: radius.control + 2,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  cell: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: space.sm,
    borderWidth: 2,
    borderRadius: radius.control + 1,
    borderColor: palette.card,
  },
  chosen: { backgroundColor: palette.green },
}));
