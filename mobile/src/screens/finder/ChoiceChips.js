import { createContext, memo, useContext } from "react";
import { Chip } from "../../components/Chip.js";
import { ChipRow } from "../../components/ChipRow.js";
import { countFor, isChosen, withTapped } from "./filterChoices.js";

/** Through this, a tap reaches the chips without drawing the list around them again. */
export const Choices = createContext(null);

const ChoiceChip = memo(function ChoiceChip({ choice, setFilters, ...state }) {
  return (
    <Chip
      {...state}
      role={choice.filter === "sort" ? "radio" : "checkbox"}
      label={choice.label}
      onPress={() => setFilters((filters) => withTapped(filters, choice))}
    />
  );
});

export function ChoiceChips({ groups, wrap }) {
  return (
    <ChipRow wrap={wrap}>
      {groups.map((group) => (
        <Group key={group} group={group} />
      ))}
    </ChipRow>
  );
}

function Group({ group }) {
  const { choices, filters, counts, setFilters } = useContext(Choices);
  return choices[group].map((choice) => (
    <ChoiceChip
      key={choice.label}
      choice={choice}
      checked={isChosen(filters, choice)}
      count={countFor(counts, choice)}
      setFilters={setFilters}
    />
  ));
}
