import { useTranslation } from "react-i18next";
import { useProfile } from "../../state/profile.js";
import { Notice } from "../Notice.js";
import { dairyLookFor } from "./looks.js";

export function DairyLine({ dairy, reason }) {
  const { t } = useTranslation();
  const look = dairyLookFor(dairy, useProfile());
  return <Notice {...look} title={t(`diet.dairy.${dairy}`)} text={reason} />;
}
