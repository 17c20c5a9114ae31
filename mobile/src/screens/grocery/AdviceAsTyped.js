import { adviseLine } from "@companion/core/diet";
import { editGrocery, groceryFormSchema, groceryWarnings } from "@companion/core/grocery";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { WhySheet } from "../../components/diet/WhySheet.js";
import { useProfile } from "../../state/profile.js";
import { Warnings } from "./Warnings.js";

/** Follows the form's fields, so that the old name's advice never stands under a new name. */
export function AdviceAsTyped({ control, row }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const [isExplaining, setExplaining] = useState(false);
  const { data: values } = groceryFormSchema.safeParse({ ...useWatch({ control }), amount: "" });
  if (!values) return null;
  const advice = adviseLine(editGrocery(row, values), profile);
  return (
    <>
      <Warnings warnings={groceryWarnings(advice, profile)} profile={profile} />
      <Button
        kind="link"
        icon="info"
        label={t("grocery.item.advice")}
        onPress={() => setExplaining(true)}
        style={styles.link}
      />
      {isExplaining && (
        <WhySheet name={values.name} advice={advice} onClose={() => setExplaining(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: "flex-start", maxWidth: "100%", paddingHorizontal: 0 },
});
