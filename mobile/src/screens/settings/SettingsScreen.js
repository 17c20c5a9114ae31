import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { MenuGroup } from "../../components/MenuGroup.js";
import { MenuRow } from "../../components/MenuRow.js";
import { Page } from "../../components/Page.js";
import { Section } from "../../components/Section.js";
import { Text } from "../../components/Text.js";
import { stores } from "../../state/stores.js";
import { AccountSection } from "../account/AccountSection.js";
import { SubscriptionSection } from "../premium/SubscriptionSection.js";
import { DataSection } from "./DataSection.js";
import { ProfileSection } from "./ProfileSection.js";
import { RemindersSection } from "./RemindersSection.js";

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const storeNames = stores.useItems().map((store) => store.name);
  return (
    <Page title={t("settings.title")}>
      <ProfileSection />
      <Section minor title={t("settings.shopping")}>
        <MenuGroup>
          <MenuRow
            icon="store"
            label={t("settings.stores")}
            detail={storeNames.join(", ") || t("settings.noStores")}
            onPress={() => navigation.navigate("Stores")}
          />
        </MenuGroup>
      </Section>
      <RemindersSection />
      <SubscriptionSection />
      <AccountSection />
      <DataSection />
      <Section minor title={t("settings.about")}>
        <MenuGroup>
          <MenuRow
            icon="info"
            label={t("settings.disclaimer")}
            detail={t("diet.disclaimer.short")}
            onPress={() => navigation.navigate("Disclaimer")}
          />
        </MenuGroup>
      </Section>
      <Text variant="small" tone="quiet" centred>
        {t("settings.version", { version: Constants.expoConfig?.version })}
      </Text>
    </Page>
  );
}
