import { useTranslation } from "react-i18next";
import { DairySwitch } from "../../components/diet/DairySwitch.js";
import { MenuGroup } from "../../components/MenuGroup.js";
import { Notice } from "../../components/Notice.js";
import { Section } from "../../components/Section.js";
import { Text } from "../../components/Text.js";
import { finishOnboarding } from "../../state/profile.js";
import { useRecipeSearch } from "../../state/useRecipeSearch.js";
import { AccountRow } from "../account/AccountRow.js";
import { StepPage } from "./StepPage.js";

export function DairyStepScreen() {
  const { t } = useTranslation();
  const { counts, query } = useRecipeSearch();
  return (
    <StepPage step={3} action={t("onboarding.finish")} onAction={finishOnboarding}>
      <Text role="heading" variant="title">
        {t("onboarding.dairyQuestion", { context: query.profile.reason })}
      </Text>
      <DairySwitch />
      <Notice
        tone="green"
        icon="chef-hat"
        title={t("onboarding.recipesReady", { count: counts.total })}
        text={t("onboarding.changeLater")}
      />
      <Section minor title={t("account.optional")}>
        <MenuGroup>
          <AccountRow />
        </MenuGroup>
      </Section>
    </StepPage>
  );
}
