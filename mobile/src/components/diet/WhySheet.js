import { useTranslation } from "react-i18next";
import { Button } from "../Button.js";
import { Sheet } from "../Sheet.js";
import { FoodAdvice } from "./FoodAdvice.js";

/** Explains the advice on a food. With `answers`, the user can take them back. */
export function WhySheet({ name, advice, answers, onAnswer, onClose }) {
  const { t } = useTranslation();
  const isAnswered = Object.values(answers ?? {}).some((answer) => answer !== undefined);

  function askAgain() {
    onAnswer({ glutenFree: undefined, dairyFree: undefined });
    onClose();
  }

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={
        isAnswered && <Button kind="quiet" label={t("diet.questions.change")} onPress={askAgain} />
      }
    >
      <FoodAdvice name={name} advice={advice} />
    </Sheet>
  );
}
