import { advisePantryItem } from "@companion/core/pantry";
import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card.js";
import { DietQuestions } from "../../components/diet/DietQuestions.js";
import { WhySheet } from "../../components/diet/WhySheet.js";
import { IconButton } from "../../components/IconButton.js";
import { Row, Stack } from "../../components/Layout.js";
import { Tappable } from "../../components/Tappable.js";
import { Text } from "../../components/Text.js";
import { answerForPantryItem, removeFromPantry } from "../../state/pantry.js";
import { useProfile } from "../../state/profile.js";
import { space } from "../../theme/index.js";
import { ConflictNotice } from "./ConflictNotice.js";

export const PantryRow = memo(function PantryRow({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExplaining, setExplaining] = useState(false);
  const advice = advisePantryItem(item, useProfile());
  const { name } = item;
  const answer = (answers) => answerForPantryItem(item, answers);
  return (
    <Card flush style={styles.card}>
      <Row gap="none">
        <Tappable
          label={t("pantry.about", { name })}
          onPress={() => setExplaining(true)}
          style={styles.name}
        >
          <Text variant="strong">{name}</Text>
        </Tappable>
        <IconButton
          icon="pencil"
          tone="quiet"
          size={18}
          label={t("common.editNamed", { name })}
          onPress={() => navigation.navigate("PantryItem", { itemId: item.id })}
        />
        <IconButton
          icon="trash"
          tone="quiet"
          size={18}
          label={t("common.deleteNamed", { name })}
          onPress={() => removeFromPantry(item)}
        />
      </Row>
      {advice.conflicts.length + advice.questions.length > 0 && (
        <Stack gap="sm" style={styles.flags}>
          {advice.conflicts.length > 0 && <ConflictNotice name={name} advice={advice} />}
          <DietQuestions
            name={name}
            questions={advice.questions}
            isRecognised={Boolean(advice.food)}
            onAnswer={answer}
          />
        </Stack>
      )}
      {isExplaining && (
        <WhySheet
          name={name}
          advice={advice}
          answers={item.answers}
          onAnswer={answer}
          onClose={() => setExplaining(false)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: space.sm, padding: space.xs },
  name: { flex: 1, paddingLeft: space.gap },
  flags: { padding: space.xs },
});
