import { Children } from "react";
import { View } from "react-native";
import { themedStyles } from "../theme/index.js";
import { Card } from "./Card.js";

/** A card of rows with hairlines between them. */
export function MenuGroup({ children }) {
  const styles = useStyles();
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  divided: { borderTopWidth: 1, borderTopColor: palette.hairline },
}));
