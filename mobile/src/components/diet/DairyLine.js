import { useTranslation } from "react-i18next";
import { useProfile } from "../../state/profile.js";
import { Notice } from "../Notice.js";
import { DAIRY_LOOKS } from "./looks.js";

const FOR_INFORMATION = { tone: "quiet", icon: "milk" };

/** The dairy verdict. It is a warning only for someone who avoids dairy. */
export function DairyLine({ dairy, reason }) {
  const { t } = useTranslation();
  const look = useProfile().dairyFree ? DAIRY_LOOKS[dairy] : FOR_INFORMATION;
  return <Notice {...look} title={t(`diet.dairy.${dairy}`)} text={reason} />;
}
