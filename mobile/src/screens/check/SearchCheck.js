import { useTranslation } from "react-i18next";
import { Disclaimer } from "../../components/diet/Disclaimer.js";
import { SearchField } from "../../components/SearchField.js";
import { IngredientAnswer } from "./IngredientAnswer.js";
import { NameChips } from "./NameChips.js";

export function SearchCheck({ text, onChangeText }) {
  const { t } = useTranslation();
  const name = text.trim();
  return (
    <>
      <SearchField label={t("check.search")} value={text} onChangeText={onChangeText} />
      {name ? (
        <IngredientAnswer name={name} onChoose={onChangeText} />
      ) : (
        <>
          <NameChips
            title={t("check.oftenAsked")}
            names={t("check.examples", { returnObjects: true })}
            onChoose={onChangeText}
          />
          <Disclaimer />
        </>
      )}
    </>
  );
}
