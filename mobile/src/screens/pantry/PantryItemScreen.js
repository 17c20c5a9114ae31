import { FOOD_CATEGORIES } from "@companion/core/foods";
import { MAX_PANTRY_NAME, pantryItemSchema } from "@companion/core/pantry";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { FormChips } from "../../components/forms/FormChips.js";
import { FormField } from "../../components/forms/FormField.js";
import { useScreenForm } from "../../components/forms/useScreenForm.js";
import { Page } from "../../components/Page.js";
import { editPantryItem, pantry, wouldDuplicate } from "../../state/pantry.js";

export function PantryItemScreen({ route }) {
  const { t } = useTranslation();
  const [item] = useState(() => pantry.find(route.params.itemId));
  const { control, submit, isSaving } = useScreenForm({
    schema: pantryItemSchema.refine(({ name }) => !wouldDuplicate(item, name), {
      path: ["name"],
      message: "duplicate",
    }),
    defaultValues: { name: item.name, category: item.category },
    save: (values) => editPantryItem(item, values),
  });
  const categories = FOOD_CATEGORIES.map((value) => ({
    value,
    label: t(`pantry.categories.${value}`),
  }));
  return (
    <Page
      title={t("pantry.edit")}
      footer={<Button label={t("common.save")} busy={isSaving} onPress={submit} />}
    >
      <FormField
        control={control}
        name="name"
        label={t("common.name")}
        errorScope="pantry.errors"
        limit={MAX_PANTRY_NAME}
        onSubmitEditing={submit}
      />
      <FormChips
        control={control}
        name="category"
        label={t("pantry.category")}
        options={categories}
      />
    </Page>
  );
}
