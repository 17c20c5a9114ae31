import { scaledAmount, scaledName } from "@companion/core/recipes/lines";
import { t } from "i18next";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../components/Badge.js";
import { DietQuestions } from "../../components/diet/DietQuestions.js";
import { ADVICE_LOOKS, DAIRY_LOOKS } from "../../components/diet/looks.js";
import { WhySheet } from "../../components/diet/WhySheet.js";
import { Icon } from "../../components/Icon.js";
import { Stack } from "../../components/Layout.js";
import { CatalogLink } from "../../components/recipes/CatalogLink.js";
import { Tappable } from "../../components/Tappable.js";
import { Text } from "../../components/Text.js";
import { space } from "../../theme/index.js";

// "Buy labelled" needs no badge: it is already in the name.
const BADGED_ADVICE = ["avoid", "check_label", "not_checked"];

function remarksOn({ ingredient, metBy, checkLabel }) {
  return [
    ingredient.optional && { tone: "quiet", text: t("recipe.optional") },
    metBy && { tone: "green", text: t("recipe.inPantry", { name: metBy.name }) },
    checkLabel && { tone: "amber", text: t("recipe.checkYours") },
    ingredient.substitutedFrom && {
      tone: "brown",
      text: t("recipe.swappedFrom", { name: ingredient.substitutedFrom }),
    },
    ingredient.swapNote && { tone: "quiet", text: ingredient.swapNote },
  ].filter(Boolean);
}

export function IngredientLine({ line, baseServings, servings, onAnswer }) {
  const [isExplaining, setExplaining] = useState(false);
  const { ingredient, advice, questions } = line;
  const amount = scaledAmount(ingredient, baseServings, servings);
  const isAtHand = Boolean(line.metBy);
  return (
    <View style={styles.frame}>
      <Tappable
        accessibilityHint={t("recipe.lineHint")}
        onPress={() => setExplaining(true)}
        style={styles.line}
      >
        <Icon
          name={isAtHand ? "circle-check" : line.status === "staple" ? "minus" : "circle"}
          tone={isAtHand ? "green" : "controlEdge"}
          size={22}
          stroke={2}
        />
        <Stack gap="none" fill>
          <Text variant="reading">
            {amount !== "" && <Text variant="emphasis">{`${amount} `}</Text>}
            {scaledName(ingredient, baseServings, servings, advice.shownName)}
            {Boolean(ingredient.note) && (
              <Text variant="reading" tone="quiet">{`, ${ingredient.note}`}</Text>
            )}
          </Text>
          {remarksOn(line).map(({ tone, text }) => (
            <Text key={text} variant="small" tone={tone}>
              {text}
            </Text>
          ))}
          {BADGED_ADVICE.includes(advice.gluten) && (
            <Badge
              {...ADVICE_LOOKS[advice.gluten]}
              label={t(`diet.advice.${advice.gluten}.short`)}
            />
          )}
          {line.blocks.includes("dairy") && (
            <Badge {...DAIRY_LOOKS[advice.dairy]} label={t(`diet.dairy.${advice.dairy}`)} />
          )}
        </Stack>
      </Tappable>
      {Boolean(line.seeRecipeId) && (
        <View style={styles.extra}>
          <CatalogLink recipeId={line.seeRecipeId} />
        </View>
      )}
      {questions.length > 0 && (
        <Stack gap="sm" style={styles.extra}>
          <DietQuestions name={ingredient.name} questions={questions} onAnswer={onAnswer} />
        </Stack>
      )}
      {isExplaining && (
        <WhySheet
          name={ingredient.name}
          advice={advice}
          answers={ingredient.answers}
          onAnswer={onAnswer}
          onClose={() => setExplaining(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.md },
  line: { flexDirection: "row", gap: space.gap, paddingVertical: 10 },
  extra: { paddingBottom: space.gap },
});
