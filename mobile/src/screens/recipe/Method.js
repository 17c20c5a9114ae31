import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/Card.js";
import { Row } from "../../components/Layout.js";
import { Section } from "../../components/Section.js";
import { Text } from "../../components/Text.js";
import { radius, space, themedStyles } from "../../theme/index.js";

export const Method = memo(function Method({ steps }) {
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
            <Text variant="reading" fill>
              {step}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
});

const useStyles = themedStyles((palette) => ({
  number: {
    minWidth: 26,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.leaf,
  },
}));
