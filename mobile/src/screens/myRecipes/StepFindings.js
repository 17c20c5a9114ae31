import { useTranslation } from "react-i18next";
import { Misfit } from "./Misfit.js";

export function StepFindings({ check: { names, swap }, ...row }) {
  const { t } = useTranslation();
  if (names.length === 0 && !swap) return null;
  return (
    <Misfit
      {...row}
      title={t("myRecipes.editor.stepMisfit")}
      swap={swap}
      warning={t("myRecipes.editor.stepNames", { names: names.join(", ") })}
    />
  );
}
