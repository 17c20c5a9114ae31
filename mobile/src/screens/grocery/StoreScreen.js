import { MAX_STORE_NAME, storeFormSchema } from "@companion/core/grocery";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { FormField } from "../../components/forms/FormField.js";
import { useScreenForm } from "../../components/forms/useScreenForm.js";
import { Page } from "../../components/Page.js";
import { usePremiumGate } from "../../state/premium.js";
import { addStore, stores } from "../../state/stores.js";

/** Renames the store `storeId`, or adds one. */
export function StoreScreen({ route }) {
  const { t } = useTranslation();
  const passGate = usePremiumGate();
  const [store] = useState(() => stores.find(route.params?.storeId));
  const others = stores.useItems().filter(({ id }) => id !== store?.id);
  // Asked again, since a deleted store can be brought back while this form is open.
  const add = (values) => passGate("stores", others.length) && addStore(values);
  const { control, submit, isSaving } = useScreenForm({
    schema: storeFormSchema(others),
    defaultValues: { name: store?.name ?? "" },
    save: store ? (values) => stores.update(store.id, values) : add,
  });
  return (
    <Page
      title={t(store ? "grocery.stores.rename" : "grocery.stores.add")}
      footer={<Button label={t("common.save")} busy={isSaving} onPress={submit} />}
    >
      <FormField
        control={control}
        name="name"
        label={t("grocery.stores.name")}
        errorScope="grocery.stores.errors"
        limit={MAX_STORE_NAME}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
    </Page>
  );
}
