import { buyOneThing } from "@companion/core/recipes/finding";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../components/Chip.js";
import { ChipRow } from "../../components/ChipRow.js";
import { Text } from "../../components/Text.js";
import { addByHand } from "../../state/groceries.js";
import { space } from "../../theme/index.js";

const MOST_SUGGESTIONS = 3;

export function BuyOneThing({ index, query }) {
  const { t } = useTranslation();
  const suggestions = buyOneThing(index, query, MOST_SUGGESTIONS);
  if (suggestions.length === 0) return null;
  return (
    <View style={styles.block}>
      <Text role="heading" variant="overline" tone="brown">
        {t("finder.buyOneThing.title")}
      </Text>
      <ChipRow>
        {suggestions.map(({ name, shownName, recipeCount: count }, position) => (
          <Chip
            key={position}
            icon="shopping-basket"
            label={t("finder.buyOneThing.label", { name: shownName, count })}
            name={t("finder.buyOneThing.name", { name: shownName, count })}
            onPress={() => addByHand([{ name }])}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ block: { marginBottom: space.sm } });
