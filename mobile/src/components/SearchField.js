import { useTranslation } from "react-i18next";
import { IconButton } from "./IconButton.js";
import { TextField } from "./TextField.js";

export function SearchField({ label, value, onChangeText, ...input }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="x"
      tone="quiet"
      size={18}
      label={t("common.clearSearch")}
      onPress={() => onChangeText("")}
    />
  );
  return (
    <TextField
      label={label}
      hideLabel
      icon="search"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      accessory={value !== "" && clearButton}
      {...input}
    />
  );
}
