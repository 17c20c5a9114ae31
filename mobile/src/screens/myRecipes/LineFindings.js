import { answeredRow } from "@companion/core/recipes/drafts";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge.js";
import { Chip } from "../../components/Chip.js";
import { ChipRow } from "../../components/ChipRow.js";
import { DietQuestions } from "../../components/diet/DietQuestions.js";
import { ADVICE_LOOKS } from "../../components/diet/looks.js";
import { Notice } from "../../components/Notice.js";
import { CatalogLink } from "../../components/recipes/CatalogLink.js";
import { describeConflicts } from "../../i18n/dietWording.js";
import { useProfile } from "../../state/profile.js";
import { Misfit } from "./Misfit.js";

const NO_ANSWERS = { glutenFree: undefined, dairyFree: undefined };

/** What there is to say about one ingredient line: its swap, its warning, its questions. */
export function LineFindings({ check, ...row }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { line, advice, conflicts, questions, swap, warning, seeRecipeId } = check;
  if (!line) return null;
  const answer = (answers) => row.onReplace(answeredRow(line, answers));
  const said = [
    line.answers?.glutenFree !== undefined && advice.reason,
    line.answers?.dairyFree !== undefined && advice.dairyReason,
  ].filter(Boolean);
  return (
    <>
      {Boolean(line.substitutedFrom) && (
        <Notice
          tone="brown"
          icon="arrow-left-right"
          title={t("recipe.swappedFrom", { name: line.substitutedFrom })}
          text={line.swapNote}
        />
      )}
      {conflicts.length > 0 && (
        <Misfit
          {...row}
          title={describeConflicts(conflicts, profile)}
          swap={swap}
          warning={warning}
        >
          {Boolean(seeRecipeId) && <CatalogLink recipeId={seeRecipeId} />}
        </Misfit>
      )}
      {advice.shownName !== line.name && conflicts.length === 0 && (
        <Badge
          {...ADVICE_LOOKS.buy_labelled}
          label={t("myRecipes.editor.use", { name: advice.shownName })}
        />
      )}
      {advice.gluten === "check_label" && (
        <Badge {...ADVICE_LOOKS.check_label} label={t("diet.advice.check_label.short")} />
      )}
      {said.length > 0 && (
        <Notice tone="quiet" text={said.join(" ")}>
          <ChipRow wrap>
            <Chip label={t("diet.questions.change")} onPress={() => answer(NO_ANSWERS)} />
          </ChipRow>
        </Notice>
      )}
      <DietQuestions name={line.name} questions={questions} onAnswer={answer} />
    </>
  );
}
