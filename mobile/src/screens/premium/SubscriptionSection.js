import { TRIAL_DAYS } from "@companion/core/premium";
import { useNavigation } from "@react-navigation/native";
import { t } from "i18next";
import { MenuGroup } from "../../components/MenuGroup.js";
import { MenuRow } from "../../components/MenuRow.js";
import { Section } from "../../components/Section.js";
import { confirmLoss } from "../../state/dialog.js";
import { manageSubscription, useEntitlement } from "../../state/premium.js";
import { showSaveFailure } from "../../state/toast.js";
import { restoreAndTell } from "./restoreAndTell.js";

function standingOf({ active, trialEndsAt, expiresAt }) {
  if (!expiresAt) return t("premium.standing.trialOpen", { days: TRIAL_DAYS });
  const period = expiresAt === trialEndsAt ? "trial" : "plan";
  return t(`premium.standing.${period}.${active ? "ends" : "ended"}`, {
    date: new Date(expiresAt),
  });
}

async function manage() {
  if ((await confirmLoss("premium.manage")) && !(await manageSubscription())) showSaveFailure();
}

export function SubscriptionSection() {
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  return (
    <Section minor title={t("premium.subscription")}>
      <MenuGroup>
        <MenuRow
          icon="crown"
          label={t(`premium.current.${entitlement.plan}`)}
          detail={standingOf(entitlement)}
          onPress={entitlement.active ? undefined : () => navigation.navigate("Paywall")}
        />
        {entitlement.active && (
          <MenuRow icon="settings" label={t("premium.manage.label")} onPress={manage} />
        )}
        <MenuRow icon="refresh-cw" label={t("premium.restore")} onPress={restoreAndTell} />
      </MenuGroup>
    </Section>
  );
}
