import { Chip } from "../../components/Chip.js";
import { ChipRow } from "../../components/ChipRow.js";

export function ChoiceChips({ choices, wrap, onChange }) {
  return (
    <ChipRow wrap={wrap}>
      {choices.map(({ label, role = "checkbox", checked, count, change }) => (
        <Chip
          key={label}
          role={role}
          label={label}
          checked={checked}
          count={count}
          onPress={() => onChange(change)}
        />
      ))}
    </ChipRow>
  );
}
