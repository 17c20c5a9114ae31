import { hasValidCheckDigit } from "@companion/core/products";
import { useTranslation } from "react-i18next";
import { Disclaimer } from "../../components/diet/Disclaimer.js";
import { LabelVerdict } from "../../components/diet/LabelVerdict.js";
import { LevelAdvice } from "../../components/diet/LevelAdvice.js";
import { ADVICE_LOOKS } from "../../components/diet/looks.js";
import { VerdictCard } from "../../components/diet/VerdictCard.js";
import { Text } from "../../components/Text.js";
import { useProductLookup } from "../../state/useProductLookup.js";
import { LookupStatus } from "./LookupStatus.js";

export function BarcodeAnswer({ barcode }) {
  const { t } = useTranslation();
  const lookup = useProductLookup({ barcode });
  const isMissing = ["notFound", "noProducts"].includes(lookup.status);
  return (
    <>
      {lookup.products && <LabelVerdict product={lookup.products[0]} />}
      {isMissing && (
        <VerdictCard look={ADVICE_LOOKS.not_checked} title={t("diet.verdict.unknown")}>
          {!hasValidCheckDigit(barcode) && (
            <Text tone="quiet" centred>
              {t("products.mistyped")}
            </Text>
          )}
          <LevelAdvice advice="not_checked" />
        </VerdictCard>
      )}
      <LookupStatus {...lookup} />
      {isMissing && <Disclaimer />}
    </>
  );
}
