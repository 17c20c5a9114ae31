import { useTranslation } from "react-i18next";
import { MenuGroup } from "../MenuGroup.js";
import { MenuRow } from "../MenuRow.js";

const POINT_ICONS = {
  guidance: "info",
  confirm: "tag",
  testFirst: "stethoscope",
  allergy: "triangle-alert",
};

export function DisclaimerPoints() {
  const { t } = useTranslation();
  return (
    <MenuGroup>
      {Object.entries(POINT_ICONS).map(([point, icon]) => (
        <MenuRow
          key={point}
          icon={icon}
          label={t(`diet.disclaimer.${point}.title`)}
          detail={t(`diet.disclaimer.${point}.text`)}
        />
      ))}
    </MenuGroup>
  );
}
