import { CheckRow } from "../../components/CheckRow.js";
import { groceryItems, toggleGrocery } from "../../state/groceries.js";
import { GroceryText } from "./GroceryText.js";

/** It follows its own row, so that a tick paints before the list around it catches up. */
export function GroceryCheck({ entry, large, showsRecipes, ignoresTaps, style }) {
  const { id, checked } = groceryItems.useItem(entry.row.id) ?? entry.row;
  return (
    <CheckRow
      large={large}
      checked={checked}
      onPress={() => ignoresTaps || toggleGrocery(id)}
      style={style}
    >
      <GroceryText entry={entry} large={large} checked={checked} showsRecipes={showsRecipes} />
    </CheckRow>
  );
}
