import { useTranslation } from "react-i18next";
import { Page } from "../../components/Page.js";
import { ProfileSection } from "./ProfileSection.js";

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t("settings.title")}>
      <ProfileSection />
    </Page>
  );
}
