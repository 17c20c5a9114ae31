import { FREE_LIMITS } from "@companion/core/premium";
import { importLinkSchema } from "@companion/core/recipes/drafts";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button } from "../../components/Button.js";
import { FormField } from "../../components/forms/FormField.js";
import { useScreenForm } from "../../components/forms/useScreenForm.js";
import { Notice } from "../../components/Notice.js";
import { Page } from "../../components/Page.js";
import { holdDraft, importsSetting } from "../../state/drafts.js";
import { useEntitlement, usePremiumGate } from "../../state/premium.js";
import { useImport } from "../../state/useImport.js";
import { ImportProgress } from "./ImportProgress.js";

export function ImportRecipeScreen({ navigation }) {
  const { t } = useTranslation();
  const passGate = usePremiumGate();
  const isPremium = useEntitlement().active;
  const { saved } = importsSetting.useValue();
  const { job, run, cancel } = useImport();
  const { control, submit, close, getValues } = useScreenForm({
    schema: importLinkSchema,
    defaultValues: { url: "" },
    save({ url }) {
      Keyboard.dismiss();
      return passGate("imports", saved) && run(url);
    },
    onSaved: (draft) => navigation.replace("RecipeEditor", { draftId: holdDraft(draft) }),
  });
  const hasFailed = job?.status === "failed";
  const isWorking = job !== null && !hasFailed;
  const failure = (part) =>
    t(
      [job.error ?? "unreadable", "unreachable"].map(
        (code) => `myRecipes.failures.${code}.${part}`,
      ),
    );

  function enterManually() {
    const sourceUrl = importLinkSchema.safeParse(getValues()).data?.url;
    close(() => navigation.replace("PasteRecipe", { sourceUrl }));
  }

  return (
    <Page
      title={t("myRecipes.import.title")}
      showsDiet
      footer={
        <Button
          label={t(hasFailed ? "common.tryAgain" : "myRecipes.import.start")}
          busy={isWorking}
          onPress={submit}
        />
      }
    >
      <FormField
        control={control}
        name="url"
        label={t("myRecipes.import.link")}
        hint={t("myRecipes.import.hint")}
        errorScope="myRecipes.errors"
        icon="link"
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={isWorking}
        onSubmitEditing={submit}
      />
      {isWorking && <ImportProgress status={job.status} onCancel={cancel} />}
      {hasFailed && (
        <>
          <Notice
            role="alert"
            tone="red"
            icon="circle-x"
            title={failure("title")}
            text={failure("text")}
          />
          <Button
            kind="quiet"
            icon="clipboard-paste"
            label={t("myRecipes.manual")}
            onPress={enterManually}
          />
        </>
      )}
      {!isPremium && !job && (
        <Notice
          tone="brown"
          icon="crown"
          text={t("myRecipes.import.freeLeft", {
            count: Math.max(0, FREE_LIMITS.imports - saved),
            limit: FREE_LIMITS.imports,
          })}
        />
      )}
    </Page>
  );
}
