import { adviceFor, menuRatingFor, STRICTNESS_LEVELS } from "@companion/core/diet";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { describeLevel } from "../../i18n/dietWording.js";
import { useProfile } from "../../state/profile.js";
import { radius, space, themedStyles } from "../../theme/index.js";
import { Card } from "../Card.js";
import { Row, Stack } from "../Layout.js";
import { Text } from "../Text.js";
import { ADVICE_LOOKS } from "./looks.js";

const EXAMPLES = {
  oats: (level) => adviceFor("oats_uncertified", level),
  mayContain: (level) => adviceFor("may_contain", level),
  fryer: (level) => menuRatingFor("cross_contact", level),
};

/** The same examples at each level, read from the tables that give the real advice. */
export function LevelComparison() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { strictness } = useProfile();
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        {t("diet.comparison")}
      </Text>
      {Object.entries(EXAMPLES).map(([example, adviceAt]) => (
        <Stack key={example} gap="xs">
          <Text variant="chip">{t(`diet.examples.${example}`)}</Text>
          <Row gap="xs" wrap style={styles.cells}>
            {STRICTNESS_LEVELS.map((level) => (
              <View key={level} style={[styles.cell, level === strictness && styles.chosen]}>
                <Text variant="caption" tone="quiet">
                  {describeLevel({ strictness: level })}
                </Text>
                <Text variant="label" tone={ADVICE_LOOKS[adviceAt(level)].tone}>
                  {t(`diet.advice.${adviceAt(level)}.short`)}
                </Text>
              </View>
            ))}
          </Row>
        </Stack>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  cells: { alignItems: "stretch" },
  cell: {
    flexGrow: 1,
    minWidth: "32%",
    padding: space.sm - 2,
    borderWidth: 1.5,
    borderRadius: radius.sm,
    borderColor: palette.hairline,
  },
  chosen: { borderColor: palette.green },
}));
