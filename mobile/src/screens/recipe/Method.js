import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../../components/Badge.js";
import { Card } from "../../components/Card.js";
import { ADVICE_LOOKS } from "../../components/diet/looks.js";
import { Row, Stack } from "../../components/Layout.js";
import { Section } from "../../components/Section.js";
import { Text } from "../../components/Text.js";
import { describeConflicts } from "../../i18n/dietWording.js";
import { useProfile } from "../../state/profile.js";
import { radius, space, themedStyles } from "../../theme/index.js";

export const Method = memo(function Method({ steps, findings }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Section title={t("recipe.method")}>
      <Card>
        {steps.length === 0 && <Text tone="quiet">{t("recipe.noSteps")}</Text>}
        {steps.map((step, position) => (
          <Row key={position} gap="gap" top>
            <View style={styles.number}>
              <Text variant="label" tone="onLeaf" centred>
                {position + 1}
              </Text>
            </View>
            <Stack gap="xs" fill>
              <Text variant="reading">{step}</Text>
              {findings[position].map((food) => (
                <ConflictBadge key={food.name} {...food} />
              ))}
            </Stack>
          </Row>
        ))}
      </Card>
    </Section>
  );
});

function ConflictBadge({ name, conflicts }) {
  const { t } = useTranslation();
  const why = describeConflicts(conflicts, useProfile());
  return <Badge {...ADVICE_LOOKS.avoid} label={t("recipe.stepConflict", { why, name })} />;
}

const useStyles = themedStyles((palette) => ({
  number: {
    minWidth: 26,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.leaf,
  },
}));
