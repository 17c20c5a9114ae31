import { useTranslation } from "react-i18next";
import { DairySwitch } from "../../components/diet/DairySwitch.js";
import { LevelComparison } from "../../components/diet/LevelComparison.js";
import { LevelPicker } from "../../components/diet/LevelPicker.js";
import { ReasonPicker } from "../../components/diet/ReasonPicker.js";
import { Page } from "../../components/Page.js";
import { Section } from "../../components/Section.js";

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t("settings.profile")}>
      <Section minor title={t("diet.strictness")}>
        <LevelPicker />
      </Section>
      <DairySwitch />
      <Section minor title={t("diet.reason")}>
        <ReasonPicker />
      </Section>
      <LevelComparison />
    </Page>
  );
}
