import { View } from "react-native";
import { radius, themedStyles } from "../theme/index.js";
import { MenuRow } from "./MenuRow.js";
import { Tappable } from "./Tappable.js";

/** The whole row is the switch, so its track is only a drawing. */
export function SwitchRow({ icon, label, detail, value, disabled, onChange }) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.legible}
    >
      <MenuRow icon={icon} label={label} detail={detail}>
        <View style={[styles.track, value && styles.trackOn, disabled && styles.unavailable]}>
          <View style={styles.thumb} />
        </View>
      </MenuRow>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  // A disabled row still has to say why.
  legible: { opacity: 1 },
  unavailable: { backgroundColor: palette.outline },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: palette.controlEdge },
  trackOn: { alignItems: "flex-end", backgroundColor: palette.green },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: palette.card },
}));
