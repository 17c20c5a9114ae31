import { barcodeSchema, MAX_PRODUCT_SEARCH, MIN_PRODUCT_SEARCH } from "@companion/core/products";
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

const ONLY_DIGITS = /^[\d\s-]+$/;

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
  if (ONLY_DIGITS.test(typed)) {
    const { data: barcode } = barcodeSchema.safeParse(typed);
    return barcode ? (
      <BarcodeAnswer barcode={barcode} />
    ) : (
      <Notice tone="quiet" text={t("products.barcodeLength")} />
    );
  }
  const isPastedLabel = typed.length > MAX_PRODUCT_SEARCH;
  if (isPastedLabel) return <LabelVerdict product={{ ingredientsText: typed }} />;
  return (
    <>
      <IngredientAnswer name={typed} onChoose={onChoose} />
      {typed.length >= MIN_PRODUCT_SEARCH && <ProductMatches q={typed} />}
    </>
  );
}
