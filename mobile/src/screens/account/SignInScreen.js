import { MIN_PASSWORD_LENGTH, registrationSchema, signInSchema } from "@companion/core/account";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { FormField } from "../../components/forms/FormField.js";
import { useScreenForm } from "../../components/forms/useScreenForm.js";
import { Notice } from "../../components/Notice.js";
import { Page } from "../../components/Page.js";
import { Segments } from "../../components/Segments.js";
import { Text } from "../../components/Text.js";
import { signIn } from "../../state/account.js";

const MODES = ["signIn", "register"];

export function SignInScreen() {
  const { t } = useTranslation();
  const [mode, setMode] = useState("signIn");
  const [failure, setFailure] = useState(null);
  const [showsPassword, setShowsPassword] = useState(false);
  const isNew = mode === "register";
  const { control, submit, close, setFocus, isSaving } = useScreenForm({
    schema: isNew ? registrationSchema : signInSchema,
    defaultValues: { email: "", password: "" },
    save(credentials) {
      setFailure(null);
      return signIn(credentials, { isNew }).catch(setFailure);
    },
  });
  const field = {
    control,
    errorScope: "account.errors",
    autoCapitalize: "none",
    autoCorrect: false,
  };
  return (
    <Page title={t("account.title")}>
      <Segments
        label={t("account.title")}
        options={MODES.map((value) => ({ value, label: t(`account.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <Text tone="quiet">{t("account.syncsNothing")}</Text>
      <FormField
        {...field}
        name="email"
        label={t("account.email")}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormField
        {...field}
        name="password"
        label={t("account.password")}
        hint={isNew && t("account.passwordHint", { limit: MIN_PASSWORD_LENGTH })}
        limit={MIN_PASSWORD_LENGTH}
        secureTextEntry={!showsPassword}
        autoComplete={isNew ? "new-password" : "current-password"}
        enterKeyHint="go"
        onSubmitEditing={submit}
        accessory={
          <Button
            kind="link"
            label={t(showsPassword ? "account.hide" : "account.show")}
            onPress={() => setShowsPassword(!showsPassword)}
          />
        }
      />
      {failure && (
        <Notice
          role="alert"
          tone="red"
          icon="triangle-alert"
          title={t("account.failed")}
          text={t([`account.errors.${failure.code}`, "account.errors.unreachable"])}
        />
      )}
      <Button label={t(`account.modes.${mode}`)} busy={isSaving} onPress={submit} />
      <Button kind="link" label={t("account.skip")} onPress={() => close()} />
    </Page>
  );
}
