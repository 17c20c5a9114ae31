import { Image, StyleSheet, View } from "react-native";
import { artwork } from "../../../assets/artwork/index.js";
import { radius, usePalette } from "../../theme/index.js";
import { Icon } from "../Icon.js";

const MEAL_WASHES = {
  breakfast: "amberWash",
  snack: "amberWash",
  baking: "brownWash",
  dessert: "brownWash",
};

export function DishArt({ recipe, size }) {
  const backgroundColor = usePalette()[MEAL_WASHES[recipe.meals?.[0]] ?? "greenWash"];
  const side = Math.round(size * 0.7);
  const picture = artwork[recipe.art];
  return (
    <View aria-hidden style={[styles.plate, { backgroundColor, width: size, height: size }]}>
      {picture ? (
        <Image source={picture} fadeDuration={0} style={{ width: side, height: side }} />
      ) : (
        <Icon name="cooking-pot" size={size * 0.42} stroke={1.8} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
