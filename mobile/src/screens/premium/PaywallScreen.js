import { FREE_LIMITS, PLANS, TRIAL_DAYS } from "@companion/core/premium";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { EmptyNotice } from "../../components/EmptyNotice.js";
import { MenuGroup } from "../../components/MenuGroup.js";
import { MenuRow } from "../../components/MenuRow.js";
import { Notice } from "../../components/Notice.js";
import { Page } from "../../components/Page.js";
import { Segments } from "../../components/Segments.js";
import { Text } from "../../components/Text.js";
import { purchasePlan, useEntitlement } from "../../state/premium.js";
import { showToast } from "../../state/toast.js";
import { restoreAndTell } from "./restoreAndTell.js";

const BENEFIT_ICONS = {
  imports: "link",
  stores: "store",
  safeSpots: "map-pin",
  photoAdd: "camera",
};

export function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation();
  const offer = useEntitlement().trialEndsAt ? "paid" : "trial";
  const [plan, setPlan] = useState(PLANS[0]);
  const [stage, setStage] = useState("choosing");
  const feature = route.params?.feature;
  const leave = () => navigation.isFocused() && navigation.goBack();

  async function buy() {
    setStage("buying");
    if (!(await purchasePlan(plan))) return setStage("failed");
    showToast(t("premium.started"));
    leave();
  }

  const footer = (
    <>
      {stage === "failed" && (
        <Notice role="alert" icon="wifi-off" title={t("premium.needsConnection")} />
      )}
      <Button label={t(`premium.offers.${offer}.action`)} busy={stage === "buying"} onPress={buy} />
      <Button kind="link" label={t("premium.dismiss")} onPress={leave} />
    </>
  );
  return (
    <Page title={t("premium.title")} footer={footer}>
      <EmptyNotice
        icon="crown"
        tone="amber"
        title={t(`premium.offers.${offer}.title`, { days: TRIAL_DAYS })}
        text={t(feature ? `premium.benefits.${feature}.reached` : "premium.warningsAreFree", {
          limit: FREE_LIMITS[feature],
        })}
        compact
      />
      <MenuGroup>
        {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
          <MenuRow
            key={benefit}
            icon={icon}
            label={t(`premium.benefits.${benefit}.label`)}
            detail={t(`premium.benefits.${benefit}.free`, { limit: FREE_LIMITS[benefit] })}
          />
        ))}
      </MenuGroup>
      <Segments
        label={t("premium.plan")}
        options={PLANS.map((value) => ({ value, label: t(`premium.plans.${value}`) }))}
        value={plan}
        onChange={setPlan}
      />
      <Text variant="small" tone="quiet" centred>
        {t("premium.takesNoMoney")}
      </Text>
      <Button
        kind="link"
        label={t("premium.restore")}
        onPress={async () => (await restoreAndTell()) && leave()}
      />
    </Page>
  );
}
