import { useTranslation } from "react-i18next";
import { LevelComparison } from "../../components/diet/LevelComparison.js";
import { LevelPicker } from "../../components/diet/LevelPicker.js";
import { ReasonPicker } from "../../components/diet/ReasonPicker.js";
import { Text } from "../../components/Text.js";
import { useProfile } from "../../state/profile.js";
import { StepPage } from "./StepPage.js";

export function LevelStepScreen({ navigation }) {
  const { t } = useTranslation();
  const { reason } = useProfile();
  return (
    <StepPage
      step={2}
      action={t("onboarding.continue")}
      onAction={() => navigation.navigate("DairyStep")}
    >
      <Text role="heading" variant="title">
        {t("onboarding.reasonQuestion")}
      </Text>
      <ReasonPicker />
      <Text role="heading" variant="title">
        {t("onboarding.levelQuestion", { context: reason })}
      </Text>
      <LevelPicker />
      <LevelComparison />
    </StepPage>
  );
}
