import { useController } from "react-hook-form";
import { Chip } from "../Chip.js";
import { ChipRow } from "../ChipRow.js";
import { Stack } from "../Layout.js";
import { Text } from "../Text.js";

/** A form's choice of one of `[{ value, label }]`, or none: tapping the chosen chip clears it. */
export function FormChips({ control, name, label, options }) {
  const { field } = useController({ control, name });
  return (
    <Stack gap="xs" role="radiogroup" aria-label={label}>
      <Text variant="label">{label}</Text>
      <ChipRow wrap>
        {options.map((option) => {
          const checked = option.value === field.value;
          return (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              checked={checked}
              onPress={() => field.onChange(checked ? null : option.value)}
            />
          );
        })}
      </ChipRow>
    </Stack>
  );
}
