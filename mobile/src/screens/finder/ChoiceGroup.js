import { createContext, memo, useContext } from "react";
import { countFor, isChosen, withTapped } from "./filterChoices.js";

/** Through this, a tap reaches the choices without drawing the list around them again. */
export const Choices = createContext(null);

const Choice = memo(function Choice({ Control, choice, setFilters, ...state }) {
  return (
    <Control
      {...state}
      role={choice.filter === "sort" ? "radio" : "checkbox"}
      label={choice.label}
      onPress={() => setFilters((filters) => withTapped(filters, choice))}
    />
  );
});

/** A `Control` for each choice of one filter, with its state and its count. */
export function ChoiceGroup({ group, Control }) {
  const { choices, filters, counts, setFilters } = useContext(Choices);
  return choices[group].map((choice) => (
    <Choice
      key={choice.label}
      Control={Control}
      choice={choice}
      checked={isChosen(filters, choice)}
      count={countFor(counts, choice)}
      setFilters={setFilters}
    />
  ));
}
