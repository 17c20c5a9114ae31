import { MAX_LABEL_LENGTH } from "@companion/core/diet/labels";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Disclaimer } from "../../components/diet/Disclaimer.js";
import { LabelVerdict } from "../../components/diet/LabelVerdict.js";
import { IconButton } from "../../components/IconButton.js";
import { TextField } from "../../components/TextField.js";

export function LabelCheck({ text, onChangeText }) {
  const { t } = useTranslation();
  const product = useMemo(() => ({ ingredientsText: text }), [text]);
  const isTooLong = text.length > MAX_LABEL_LENGTH;
  return (
    <>
      <TextField
        label={t("check.label.field")}
        hint={t("check.label.hint")}
        error={isTooLong && t("diet.unknownBecause.too_long", { limit: MAX_LABEL_LENGTH })}
        lines={3}
        maxLines={5}
        autoCorrect={false}
        value={text}
        onChangeText={onChangeText}
        accessory={
          text !== "" && (
            <IconButton
              icon="x"
              tone="quiet"
              size={18}
              label={t("check.label.clear")}
              onPress={() => onChangeText("")}
            />
          )
        }
      />
      {text !== "" && !isTooLong ? <LabelVerdict product={product} /> : <Disclaimer />}
    </>
  );
}
