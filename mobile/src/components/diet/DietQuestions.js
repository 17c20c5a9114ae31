import { useTranslation } from "react-i18next";
import { Chip } from "../Chip.js";
import { ChipRow } from "../ChipRow.js";
import { Notice } from "../Notice.js";

const ANSWER_FIELDS = { gluten: "glutenFree", dairy: "dairyFree" };

/** One-tap questions on a food that only the user's pack can settle. `onAnswer` gets `answers`. */
export function DietQuestions({ name, questions, isRecognised, onAnswer }) {
  const { t } = useTranslation();
  return questions.map((concern) => {
    const question = t(`diet.questions.${isRecognised ? "labelled" : "unknown"}.${concern}`, {
      name,
    });
    const reply = (label, isFree) => (
      <Chip
        label={label}
        name={`${question} ${label}`}
        onPress={() => onAnswer({ [ANSWER_FIELDS[concern]]: isFree })}
      />
    );
    return (
      <Notice key={concern} icon="circle-question-mark" text={question}>
        <ChipRow wrap>
          {reply(t("diet.questions.yes"), true)}
          {reply(t("diet.questions.no"), false)}
        </ChipRow>
      </Notice>
    );
  });
}
