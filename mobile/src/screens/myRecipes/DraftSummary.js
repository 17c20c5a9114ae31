import { useTranslation } from "react-i18next";
import { ADVICE_LOOKS } from "../../components/diet/looks.js";
import { Notice } from "../../components/Notice.js";

export function DraftSummary({ check: { swappedCount, questionCount } }) {
  const { t } = useTranslation();
  const sentences = [
    t("myRecipes.editor.unsaved"),
    questionCount > 0 && t("myRecipes.editor.questions", { count: questionCount }),
  ];
  return (
    <Notice
      tone="brown"
      icon="arrow-left-right"
      title={t("myRecipes.editor.swapped", { count: swappedCount })}
      text={sentences.filter(Boolean).join(" ")}
    />
  );
}

/** Pinned, since a change of level can flag a line that is scrolled out of sight. */
export function MisfitBanner({ count }) {
  const { t } = useTranslation();
  return (
    <Notice role="alert" {...ADVICE_LOOKS.avoid} title={t("myRecipes.editor.misfits", { count })} />
  );
}
