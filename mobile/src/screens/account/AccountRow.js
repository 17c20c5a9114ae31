import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { MenuRow } from "../../components/MenuRow.js";
import { profileSetting } from "../../state/profile.js";

export function AccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = profileSetting.useValue((profile) => profile.email);
  if (email) return <MenuRow icon="user" label={t("account.signedIn")} detail={email} />;
  return (
    <MenuRow
      icon="log-in"
      label={t("account.modes.signIn")}
      detail={t("account.syncsNothing")}
      onPress={() => navigation.navigate("SignIn")}
    />
  );
}
