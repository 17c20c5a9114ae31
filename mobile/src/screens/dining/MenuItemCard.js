import { t } from "i18next";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "../../components/Badge.js";
import { Card } from "../../components/Card.js";
import { ADVICE_LOOKS, dairyLookFor } from "../../components/diet/looks.js";
import { Row } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { useProfile } from "../../state/profile.js";
import { space } from "../../theme/index.js";

export const MenuItemCard = memo(function MenuItemCard({ item }) {
  const { name, rating, note, questions, dairy } = item;
  const dairyLook = dairyLookFor(dairy, useProfile());
  return (
    <Card testID={`menu-item ${name}`} style={styles.card}>
      <Row wrap top>
        <Text variant="cardTitle" style={styles.name}>
          {name}
        </Text>
        <Badge {...ADVICE_LOOKS[rating]} label={t(`diet.advice.${rating}.short`)} />
      </Row>
      <Text variant="small" tone="quiet">
        {note}
      </Text>
      {questions.map((question) => (
        <Text key={question} variant="chip" tone="brown">
          {t("dining.question", { question })}
        </Text>
      ))}
      <Badge {...dairyLook} label={t(`diet.dairy.${dairy}`)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, marginBottom: space.sm, paddingVertical: space.gap },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
