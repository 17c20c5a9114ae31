import { catalogRecipes } from "@companion/core/recipes/catalog";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import { DisclaimerPoints } from "../../components/diet/DisclaimerPoints.js";
import { Section } from "../../components/Section.js";
import { Text } from "../../components/Text.js";
import { acceptDisclaimer } from "../../state/profile.js";
import { radius } from "../../theme/index.js";
import { StepPage } from "./StepPage.js";

const AFTER_PAINT_MS = 300;

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  // The next step counts recipes, so the catalog is read while the user reads this one.
  useEffect(() => {
    const timer = setTimeout(catalogRecipes, AFTER_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);

  async function acknowledge() {
    if (await acceptDisclaimer()) navigation.navigate("LevelStep");
  }

  return (
    <StepPage step={1} action={t("onboarding.acknowledge")} onAction={acknowledge}>
      <Image aria-hidden source={require("../../../assets/icon.png")} style={styles.logo} />
      <Text role="heading" variant="display">
        {t("onboarding.welcome")}
      </Text>
      <Text variant="reading" tone="quiet">
        {t("onboarding.promise")}
      </Text>
      <Section minor title={t("onboarding.beforeYouStart")}>
        <DisclaimerPoints />
      </Section>
    </StepPage>
  );
}

const styles = StyleSheet.create({ logo: { width: 76, height: 76, borderRadius: radius.panel } });
