import { useTranslation } from "react-i18next";
import { profileSetting, useProfile } from "../../state/profile.js";
import { Card } from "../Card.js";
import { SwitchRow } from "../SwitchRow.js";

export function DairySwitch() {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Card flush>
      <SwitchRow
        icon="milk-off"
        label={t("diet.dairyFree")}
        detail={t("diet.dairyFreeMeaning")}
        value={profile.dairyFree}
        onChange={(dairyFree) => profileSetting.update({ dairyFree })}
      />
    </Card>
  );
}
