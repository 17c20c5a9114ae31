import {
  groceryFormOf,
  groceryFormSchema,
  MAX_GROCERY_DETAIL,
  MAX_GROCERY_NAME,
} from "@companion/core/grocery";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button.js";
import { FormChips } from "../../components/forms/FormChips.js";
import { FormField } from "../../components/forms/FormField.js";
import { useScreenForm } from "../../components/forms/useScreenForm.js";
import { MenuGroup } from "../../components/MenuGroup.js";
import { MenuRow } from "../../components/MenuRow.js";
import { Page } from "../../components/Page.js";
import { groceryItems, removeGrocery, saveGrocery } from "../../state/groceries.js";
import { useStores } from "../../state/stores.js";
import { AdviceAsTyped } from "./AdviceAsTyped.js";
import { useAddStore } from "./useAddStore.js";

export function GroceryItemScreen({ route }) {
  const { t } = useTranslation();
  const [row] = useState(() => groceryItems.find(route.params.itemId));
  const storeOptions = useStores().map(({ id, name }) => ({ value: id, label: name }));
  const addStore = useAddStore();
  const { control, submit, close, isSaving } = useScreenForm({
    schema: groceryFormSchema,
    defaultValues: groceryFormOf(row),
    save: (values) => saveGrocery(row, values),
  });
  const field = { control, errorScope: "grocery.item.errors", onSubmitEditing: submit };

  function remove() {
    if (!groceryItems.find(row.id)) return;
    close();
    removeGrocery(row.id);
  }

  return (
    <Page
      title={t("grocery.item.title")}
      showsDiet
      footer={<Button label={t("common.save")} busy={isSaving} onPress={submit} />}
    >
      <View>
        <FormField {...field} name="name" label={t("common.name")} limit={MAX_GROCERY_NAME} />
        <AdviceAsTyped control={control} row={row} />
      </View>
      <FormField
        {...field}
        name="amount"
        label={t("grocery.item.amount")}
        hint={t("grocery.item.amountHint")}
        limit={MAX_GROCERY_DETAIL}
        autoCapitalize="none"
      />
      <FormField {...field} name="note" label={t("grocery.item.note")} limit={MAX_GROCERY_DETAIL} />
      {storeOptions.length > 0 && (
        <FormChips
          control={control}
          name="storeId"
          label={t("grocery.item.store")}
          options={storeOptions}
        />
      )}
      <MenuGroup>
        <MenuRow icon="store" label={t("grocery.stores.add")} onPress={addStore} />
        <MenuRow icon="trash" tone="red" label={t("grocery.item.delete")} onPress={remove} />
      </MenuGroup>
    </Page>
  );
}
