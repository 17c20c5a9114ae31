import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { DairySwitch } from "../../components/diet/DairySwitch.js";
import { MenuGroup } from "../../components/MenuGroup.js";
import { MenuRow } from "../../components/MenuRow.js";
import { Section } from "../../components/Section.js";
import { useProfile } from "../../state/profile.js";

export function ProfileSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { strictness, reason } = useProfile();
  const openProfile = () => navigation.navigate("Profile");
  return (
    <Section minor title={t("settings.profile")}>
      <MenuGroup>
        <MenuRow
          icon="wheat-off"
          label={t("diet.strictness")}
          detail={t(`diet.levels.${strictness}.title`)}
          onPress={openProfile}
        />
        <MenuRow
          icon="user"
          label={t("diet.reason")}
          detail={t(`diet.reasons.${reason}`)}
          onPress={openProfile}
        />
      </MenuGroup>
      <DairySwitch />
    </Section>
  );
}
