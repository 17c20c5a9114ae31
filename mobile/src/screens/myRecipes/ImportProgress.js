import { IMPORT_STAGES } from "@companion/core/recipes/drafts";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { Row } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";

export function ImportProgress({ status, onCancel }) {
  const { t } = useTranslation();
  const count = IMPORT_STAGES.length;
  const current = status === "ready" ? count - 1 : Math.max(0, IMPORT_STAGES.indexOf(status));
  return (
    <Card>
      <Text variant="overline" tone="brown" aria-live="polite">
        {t("myRecipes.import.progress", { step: current + 1, count })}
      </Text>
      {IMPORT_STAGES.map((stage, at) => (
        <Row key={stage} gap="gap">
          <Icon
            name={at < current ? "circle-check" : at === current ? "refresh-cw" : "circle"}
            tone={at <= current ? "green" : "controlEdge"}
            size={22}
            stroke={2}
          />
          <Text
            variant={at === current ? "strong" : "body"}
            tone={at > current ? "quiet" : "text"}
            fill
          >
            {t(`myRecipes.import.stages.${stage}`)}
          </Text>
        </Row>
      ))}
      <Button kind="quiet" label={t("common.cancel")} onPress={onCancel} />
    </Card>
  );
}
