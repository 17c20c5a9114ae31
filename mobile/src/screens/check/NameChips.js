import { Chip } from "../../components/Chip.js";
import { ChipRow } from "../../components/ChipRow.js";
import { Section } from "../../components/Section.js";

export function NameChips({ title, names, onChoose }) {
  if (names.length === 0) return null;
  return (
    <Section minor title={title}>
      <ChipRow wrap>
        {names.map((name) => (
          <Chip key={name} label={name} onPress={() => onChoose(name)} />
        ))}
      </ChipRow>
    </Section>
  );
}
