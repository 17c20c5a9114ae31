import { useTranslation } from "react-i18next";
import { Text } from "../Text.js";

export function Disclaimer() {
  const { t } = useTranslation();
  return (
    <Text variant="small" tone="quiet" centred>
      {t("diet.disclaimer.short")}
    </Text>
  );
}
