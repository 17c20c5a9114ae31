import { useTranslation } from "react-i18next";
import { Stack } from "../Layout.js";
import { Text } from "../Text.js";
import { Disclaimer } from "./Disclaimer.js";
import { LevelAdvice } from "./LevelAdvice.js";
import { ADVICE_LOOKS } from "./looks.js";
import { SwapList } from "./SwapList.js";
import { VerdictCard } from "./VerdictCard.js";
import { WithDairyLine } from "./WithDairyLine.js";

/** The whole answer on one food: the same in Check, a recipe, the pantry and the list. */
export function FoodAdvice({ name, advice, subject }) {
  const { t } = useTranslation();
  return (
    <Stack>
      <WithDairyLine gluten={advice.gluten} dairy={advice.dairy} reason={advice.dairyReason}>
        <VerdictCard
          look={ADVICE_LOOKS[advice.gluten]}
          subject={subject}
          title={t(`diet.evidence.${advice.evidence}`)}
        >
          {Boolean(advice.reason) && (
            <Text tone="quiet" centred>
              {advice.reason}
            </Text>
          )}
          <LevelAdvice advice={advice.gluten} />
        </VerdictCard>
      </WithDairyLine>
      <SwapList name={name} />
      <Disclaimer />
    </Stack>
  );
}
