import { useTranslation } from "react-i18next";
import { Chip } from "../../components/Chip.js";
import { ChipRow } from "../../components/ChipRow.js";
import { ADVICE_LOOKS } from "../../components/diet/looks.js";
import { Notice } from "../../components/Notice.js";

/** A row that the diet rules out, with the `swap` to take in one tap, or else the `warning`. */
export function Misfit({ label, title, swap, warning, onReplace, children }) {
  const { t } = useTranslation();
  return (
    <Notice
      {...ADVICE_LOOKS.avoid}
      title={title}
      text={swap ? t("myRecipes.editor.swapTo", { text: swap.text }) : warning}
    >
      {swap && (
        <ChipRow wrap>
          <Chip
            icon="arrow-left-right"
            label={t("myRecipes.editor.swap")}
            name={t("myRecipes.editor.swapNamed", { name: label })}
            onPress={() => onReplace(swap)}
          />
        </ChipRow>
      )}
      {children}
    </Notice>
  );
}
