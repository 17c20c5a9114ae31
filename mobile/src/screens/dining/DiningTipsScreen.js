import { diningTips } from "@companion/core/dining";
import { useTranslation } from "react-i18next";
import { Disclaimer } from "../../components/diet/Disclaimer.js";
import { Page } from "../../components/Page.js";
import { useProfile } from "../../state/profile.js";
import { TipTopics } from "./TipTopics.js";

export function DiningTipsScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Page title={t("dining.tips.title")} showsDiet>
      <TipTopics topics={diningTips(profile)} />
      <Disclaimer />
    </Page>
  );
}
