import { adviceFor } from "@companion/core/diet";
import { checkProduct } from "@companion/core/diet/labels";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge.js";
import { Card } from "../../components/Card.js";
import { LabelVerdict } from "../../components/diet/LabelVerdict.js";
import { ADVICE_LOOKS, DAIRY_LOOKS } from "../../components/diet/looks.js";
import { Icon } from "../../components/Icon.js";
import { Row, Stack } from "../../components/Layout.js";
import { Sheet } from "../../components/Sheet.js";
import { Text } from "../../components/Text.js";
import { useProfile } from "../../state/profile.js";
import { LookupStatus } from "./LookupStatus.js";

export function ProductCard({ product }) {
  const { t } = useTranslation();
  const { strictness, dairyFree } = useProfile();
  const [isOpen, setOpen] = useState(false);
  const { verdict, evidence, dairyAdvice: dairy } = useMemo(() => checkProduct(product), [product]);
  return (
    <>
      <Card onPress={() => setOpen(true)}>
        <Row>
          <Stack gap="xs" fill>
            <Text variant="cardTitle">{product.name || t("products.unnamed")}</Text>
            <Text variant="small" tone="quiet">
              {[product.brand, product.barcode].filter(Boolean).join(" · ")}
            </Text>
            <Row gap="xs" wrap>
              <Badge
                {...ADVICE_LOOKS[adviceFor(evidence, strictness)]}
                label={t(`diet.verdict.${verdict}`)}
              />
              {dairyFree && <Badge {...DAIRY_LOOKS[dairy]} label={t(`diet.dairy.${dairy}`)} />}
            </Row>
          </Stack>
          <Icon name="chevron-right" tone="quiet" />
        </Row>
      </Card>
      {isOpen && (
        <Sheet title={product.brand || t("products.one")} onClose={() => setOpen(false)}>
          <LabelVerdict product={product} />
          <LookupStatus status="found" />
        </Sheet>
      )}
    </>
  );
}
