import { useTranslation } from "react-i18next";
import { MenuGroup } from "../../components/MenuGroup.js";
import { MenuRow } from "../../components/MenuRow.js";
import { Section } from "../../components/Section.js";
import { deleteAccount, signOut } from "../../state/account.js";
import { confirmLoss } from "../../state/dialog.js";
import { profileSetting } from "../../state/profile.js";
import { AccountRow } from "./AccountRow.js";

async function askToDelete() {
  if (await confirmLoss("account.remove")) await deleteAccount();
}

export function AccountSection() {
  const { t } = useTranslation();
  const isSignedIn = profileSetting.useValue((profile) => profile.userId !== null);
  return (
    <Section minor title={t("account.title")}>
      <MenuGroup>
        <AccountRow />
        {isSignedIn && <MenuRow icon="log-out" label={t("account.signOut")} onPress={signOut} />}
        {isSignedIn && (
          <MenuRow
            icon="trash"
            tone="red"
            label={t("account.remove.label")}
            onPress={askToDelete}
          />
        )}
      </MenuGroup>
    </Section>
  );
}
