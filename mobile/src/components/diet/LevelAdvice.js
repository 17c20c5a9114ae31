import { useTranslation } from "react-i18next";
import { describeLevel } from "../../i18n/dietWording.js";
import { useProfile } from "../../state/profile.js";
import { Text } from "../Text.js";

/** What to do at the user's level, as a sentence. */
export function LevelAdvice({ advice }) {
  const { t } = useTranslation();
  const { strictness, reason } = useProfile();
  return (
    <Text centred>
      <Text variant="emphasis">{t("diet.atLevel", { level: describeLevel({ strictness }) })}</Text>{" "}
      {t(`diet.advice.${advice}.action`, { context: reason })}
    </Text>
  );
}
