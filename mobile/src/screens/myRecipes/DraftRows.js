import { MAX_INGREDIENT_LINES, MAX_ROW_LENGTH } from "@companion/core/recipes/drafts";
import { memo } from "react";
import { useController, useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { IconButton } from "../../components/IconButton.js";
import { Stack } from "../../components/Layout.js";
import { Section } from "../../components/Section.js";
import { TextField } from "../../components/TextField.js";

/** The editable `list` of ingredients or steps. `Findings` shows a row's check beneath it. */
export function DraftRows({ checks, ...shared }) {
  const { t } = useTranslation();
  const { control, list } = shared;
  const { fields, append, insert, remove } = useFieldArray({ control, name: list });
  return (
    <Section title={t(`myRecipes.editor.${list}.title`)}>
      {fields.map(({ id }, at) => (
        <DraftRow
          key={id}
          {...shared}
          at={at}
          check={checks[at]}
          isOnly={fields.length === 1}
          insert={insert}
          remove={remove}
        />
      ))}
      <Button
        kind="link"
        icon="plus"
        label={t(`myRecipes.editor.${list}.add`)}
        onPress={() => append({ text: "" })}
      />
    </Section>
  );
}

// Each keystroke gives every row a new check, mostly with the same content.
const contentOf = ({ at, isOnly, check }) => JSON.stringify([at, isOnly, check]);
const isUnchanged = (before, after) => contentOf(before) === contentOf(after);

const DraftRow = memo(function DraftRow(props) {
  const { control, setValue, list, at, check, isOnly, insert, remove, Findings } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `${list}.${at}.text` });
  const { onChange, ...binding } = field;
  const label = t(`myRecipes.editor.${list}.row`, { number: at + 1 });
  const code = fieldState.error?.message;
  const limits = { limit: MAX_ROW_LENGTH, lines: MAX_INGREDIENT_LINES };

  /** A line break, typed or pasted, starts a new row. */
  function edit(typed) {
    const [first, ...others] = typed.split(/[\r\n]+/);
    onChange(first);
    if (others.length > 0)
      insert(
        at + 1,
        others.map((text) => ({ text })),
      );
  }

  return (
    <Stack gap="xs">
      <TextField
        {...binding}
        label={label}
        hideLabel={list === "ingredients"}
        placeholder={t(`myRecipes.editor.${list}.example`)}
        lines={1}
        error={code && t([`myRecipes.errors.${code}`, `common.errors.${code}`], limits)}
        onChangeText={edit}
        accessory={
          !isOnly && (
            <IconButton
              icon="x"
              tone="quiet"
              size={18}
              label={t("common.deleteNamed", { name: label })}
              onPress={() => remove(at)}
            />
          )
        }
      />
      {check && (
        <Findings
          label={label}
          check={check}
          onReplace={(row) => setValue(`${list}.${at}`, row, { shouldDirty: true })}
        />
      )}
    </Stack>
  );
}, isUnchanged);
