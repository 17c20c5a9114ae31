import { adviceFor } from "@companion/core/diet";
import { checkProduct, MAX_LABEL_LENGTH } from "@companion/core/diet/labels";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "../../state/profile.js";
import { Stack } from "../Layout.js";
import { Notice } from "../Notice.js";
import { Text } from "../Text.js";
import { Disclaimer } from "./Disclaimer.js";
import { LabelEvidence } from "./LabelEvidence.js";
import { LevelAdvice } from "./LevelAdvice.js";
import { ADVICE_LOOKS } from "./looks.js";
import { VerdictCard } from "./VerdictCard.js";
import { WithDairyLine } from "./WithDairyLine.js";

/** The whole answer on a product record or a pasted label. */
export function LabelVerdict({ product }) {
  const { t } = useTranslation();
  const { strictness } = useProfile();
  const reading = useMemo(() => checkProduct(product), [product]);
  const advice = adviceFor(reading.evidence, strictness);
  return (
    <Stack>
      <WithDairyLine gluten={advice} dairy={reading.dairyAdvice}>
        <VerdictCard
          look={ADVICE_LOOKS[advice]}
          subject={product.name}
          title={t(`diet.verdict.${reading.verdict}`)}
        >
          {reading.unknownBecause && (
            <Text tone="quiet" centred>
              {t(`diet.unknownBecause.${reading.unknownBecause}`, { limit: MAX_LABEL_LENGTH })}
            </Text>
          )}
          <LevelAdvice advice={advice} />
        </VerdictCard>
      </WithDairyLine>
      {reading.labelConflict && (
        <Notice
          icon="triangle-alert"
          title={t("diet.labelConflict.title")}
          text={t("diet.labelConflict.text")}
        />
      )}
      <LabelEvidence text={product.ingredientsText} reading={reading} />
      <Disclaimer />
    </Stack>
  );
}
