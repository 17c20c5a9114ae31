import { useTranslation } from "react-i18next";
import { DisclaimerPoints } from "../../components/diet/DisclaimerPoints.js";
import { Page } from "../../components/Page.js";
import { Section } from "../../components/Section.js";
import { Text } from "../../components/Text.js";

export function DisclaimerScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t("settings.disclaimer")}>
      <DisclaimerPoints />
      <Section minor title={t("settings.sources.title")}>
        {t("settings.sources.paragraphs", { returnObjects: true }).map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </Section>
    </Page>
  );
}
