import { View } from "react-native";
import { radius, space, themedStyles } from "../theme/index.js";
import { Icon } from "./Icon.js";
import { Stack } from "./Layout.js";
import { Tappable } from "./Tappable.js";

/** A checkbox whose touch area is its whole row. */
export function CheckRow({ checked, large, style, children, ...control }) {
  const styles = useStyles();
  return (
    <Tappable {...control} role="checkbox" checked={checked} style={[styles.row, style]}>
      <View style={[styles.box, large && styles.large, checked && styles.ticked]}>
        {checked && <Icon name="check" tone="onGreen" size={large ? 26 : 16} stroke={3} />}
      </View>
      <Stack gap="none" fill>
        {children}
      </Stack>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.gap },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radius.sm,
    borderColor: palette.controlEdge,
  },
  large: { width: 40, height: 40, borderRadius: radius.control },
  ticked: { borderColor: palette.green, backgroundColor: palette.green },
}));
