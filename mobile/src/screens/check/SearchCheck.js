import { readLookup } from "@companion/core/products";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { Disclaimer } from "../../components/diet/Disclaimer.js";
import { LabelVerdict } from "../../components/diet/LabelVerdict.js";
import { Notice } from "../../components/Notice.js";
import { SearchField } from "../../components/SearchField.js";
import { BarcodeAnswer } from "./BarcodeAnswer.js";
import { IngredientAnswer } from "./IngredientAnswer.js";
import { NameChips } from "./NameChips.js";
import { ProductMatches } from "./ProductMatches.js";

export function SearchCheck({ text, onChangeText }) {
  const { t } = useTranslation();
  const typed = text.trim();
  return (
    <>
      <SearchField label={t("check.search")} value={text} onChangeText={onChangeText} />
      {typed ? <Answer typed={typed} onChoose={onChangeText} /> : <Start onChoose={onChangeText} />}
    </>
  );
}

function Start({ onChoose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Button
        icon="scan-barcode"
        label={t("products.scan")}
        onPress={() => navigation.navigate("Scanner")}
      />
      <NameChips
        title={t("check.oftenAsked")}
        names={t("check.examples", { returnObjects: true })}
        onChoose={onChoose}
      />
      <Disclaimer />
    </>
  );
}

function Answer({ typed, onChoose }) {
  const { t } = useTranslation();
  const { kind, barcode, name, q } = readLookup(typed);
  if (barcode) return <BarcodeAnswer barcode={barcode} />;
  if (kind === "barcode") return <Notice tone="quiet" text={t("products.barcodeLength")} />;
  if (kind === "label") return <LabelVerdict product={{ ingredientsText: typed }} />;
  return (
    <>
      <IngredientAnswer name={name} onChoose={onChoose} />
      {q !== undefined && <ProductMatches q={q} />}
    </>
  );
}
