import { REASONS } from "@companion/core/profile";
import { useTranslation } from "react-i18next";
import { profileSetting, useProfile } from "../../state/profile.js";
import { Stack } from "../Layout.js";
import { OptionCard } from "../OptionCard.js";

export function ReasonPicker() {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Stack gap="sm" role="radiogroup" aria-label={t("diet.reason")}>
      {REASONS.map((reason) => (
        <OptionCard
          key={reason}
          title={t(`diet.reasons.${reason}`)}
          checked={reason === profile.reason}
          onPress={() => profileSetting.update({ reason })}
        />
      ))}
    </Stack>
  );
}
