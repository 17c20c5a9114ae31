import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../../components/Badge.js";
import { Row, Stack } from "../../components/Layout.js";
import { describeTime } from "../../components/recipes/describeTime.js";
import { DishArt } from "../../components/recipes/DishArt.js";
import { Text } from "../../components/Text.js";
import { radius, space, themedStyles } from "../../theme/index.js";

const TIMES = ["prepMinutes", "cookMinutes", "restMinutes", "totalMinutes"];

export const RecipeIntro = memo(function RecipeIntro({ recipe }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const times = TIMES.filter((time) => recipe[time] > 0 || time === "totalMinutes");
  return (
    <Stack>
      <Row gap="md" wrap>
        <DishArt recipe={recipe} size={112} />
        <Stack gap="xs" style={styles.titles}>
          {Boolean(recipe.cuisine) && (
            <Text variant="overline" tone="brown">
              {recipe.cuisine}
            </Text>
          )}
          <Text role="heading" variant="title">
            {recipe.title}
          </Text>
          <Row gap="xs" wrap>
            {recipe.difficulty && (
              <Badge icon="gauge" label={t(`recipes.difficulty.${recipe.difficulty}`)} />
            )}
            {recipe.variantOf && (
              <Badge tone="green" icon="milk-off" label={t("recipes.dairyFreeVersion")} />
            )}
          </Row>
        </Stack>
      </Row>
      {Boolean(recipe.summary) && <Text tone="quiet">{recipe.summary}</Text>}
      <Row wrap>
        {times.map((time) => (
          <View key={time} style={styles.figure}>
            <Text variant="cardTitle" tone="green">
              {describeTime(recipe[time])}
            </Text>
            <Text variant="caption">{t(`recipe.times.${time}`)}</Text>
          </View>
        ))}
      </Row>
    </Stack>
  );
});

const useStyles = themedStyles((palette) => ({
  titles: { flexGrow: 1, flexBasis: 150 },
  figure: {
    flexGrow: 1,
    alignItems: "center",
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.greenWash,
  },
}));
