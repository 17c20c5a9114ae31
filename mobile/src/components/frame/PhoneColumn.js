import { View } from "react-native";
import { COLUMN_WIDTH, themedStyles } from "../../theme/index.js";

export function PhoneColumn({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { flex: 1, alignItems: "center", backgroundColor: palette.hairline },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: palette.page,
  },
}));
