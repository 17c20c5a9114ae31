import { StyleSheet, View } from "react-native";
import { radius, usePalette } from "../theme/index.js";
import { Icon } from "./Icon.js";

export function IconDisc({ name, tone = "brown", wash = tone, size = 38 }) {
  const backgroundColor = usePalette()[`${wash}Wash`];
  return (
    <View style={[styles.disc, { backgroundColor, width: size, height: size }]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
