import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField } from "../TextField.js";

/**
 * A text field of a form. A schema's message is a code, worded by the strings under `errorScope`
 * or else by the common ones; `limit` fills in their number.
 */
export function FormField({ control, name, errorScope, limit, ...input }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { onChange, ...binding } = field;
  const code = fieldState.error?.message;
  const keys = [`${errorScope}.${code}`, `common.errors.${code}`, "common.errors.invalid"];
  return (
    <TextField {...input} {...binding} onChangeText={onChange} error={code && t(keys, { limit })} />
  );
}
