import { STRICTNESS_LEVELS } from "@companion/core/diet";
import { MAX_SPOT_NAME, MAX_SPOT_NOTE, safeSpotRowSchema } from "@companion/core/dining";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { Disclaimer } from "../../components/diet/Disclaimer.js";
import { FormChips } from "../../components/forms/FormChips.js";
import { FormField } from "../../components/forms/FormField.js";
import { useScreenForm } from "../../components/forms/useScreenForm.js";
import { Page } from "../../components/Page.js";
import { describeLevel } from "../../i18n/dietWording.js";
import { newRecord } from "../../state/createCollection.js";
import { useProfile } from "../../state/profile.js";
import { safeSpots, saveSafeSpot } from "../../state/safeSpots.js";
import { ChainField } from "./ChainField.js";
import { StarsField } from "./Stars.js";
import { useNewSpot } from "./useNewSpot.js";

const BLANK_SPOT = { restaurantId: null, name: "", note: "", rating: 0 };

/** Edits the spot `spotId`, or makes a new one from an optional `name` and `restaurantId`. */
export function SafeSpotScreen({ route }) {
  const { t } = useTranslation();
  const { mayAdd } = useNewSpot();
  const [spot] = useState(() => safeSpots.find(route.params.spotId));
  const { strictness } = useProfile();
  const { control, submit, isSaving } = useScreenForm({
    schema: safeSpotRowSchema,
    defaultValues: spot ?? { ...BLANK_SPOT, strictness, ...route.params },
    // Asked again, since a trial can end, or a delete be undone, while the form is open.
    save: (values) =>
      spot ? saveSafeSpot({ ...spot, ...values }) : mayAdd() && saveSafeSpot(newRecord(values)),
  });
  return (
    <Page
      title={t(spot ? "dining.spots.edit" : "dining.spots.new")}
      footer={<Button label={t("common.save")} busy={isSaving} onPress={submit} />}
    >
      <FormField
        control={control}
        name="name"
        label={t("common.name")}
        placeholder={t("dining.spots.namePlaceholder")}
        autoCapitalize="words"
        limit={MAX_SPOT_NAME}
      />
      <ChainField control={control} />
      <StarsField control={control} />
      <FormChips
        control={control}
        name="strictness"
        label={t("dining.spots.level")}
        options={STRICTNESS_LEVELS.map((value) => ({
          value,
          label: describeLevel({ strictness: value }),
        }))}
      />
      <NoteField control={control} />
      <Disclaimer />
    </Page>
  );
}

function NoteField({ control }) {
  const { t } = useTranslation();
  const { length } = useWatch({ control, name: "note" });
  return (
    <FormField
      control={control}
      name="note"
      lines={4}
      label={t("dining.spots.note")}
      placeholder={t("dining.spots.notePlaceholder")}
      hint={t("dining.spots.noteLength", { length, limit: MAX_SPOT_NOTE })}
      limit={MAX_SPOT_NOTE}
    />
  );
}
