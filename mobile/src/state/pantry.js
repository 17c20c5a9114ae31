import { describePantryItem } from "@companion/core/pantry";
import { t } from "i18next";
import { pantryRepository } from "../db/pantryRepository.js";
import { createCollection, newRecord } from "./createCollection.js";
import { showToast } from "./toast.js";

export const pantry = createCollection(pantryRepository);

/** New rows for those of the `{ name, pantryKey, category }` foods that the pantry lacks. */
export function newPantryRows(foods, addedVia) {
  const keys = new Set(pantry.items().map((item) => item.pantryKey));
  const isFirstOfItsKind = ({ pantryKey }) => !keys.has(pantryKey) && keys.add(pantryKey);
  return foods.filter(isFirstOfItsKind).map((food) => newRecord({ ...food, addedVia }));
}

export async function addToPantry(foods, addedVia = "manual") {
  const rows = newPantryRows(foods, addedVia);
  if (rows.length === 0) return true;
  const isSaved = await pantry.save({ put: rows });
  if (isSaved) {
    showToast(t("pantry.added", { count: rows.length, name: rows[0].name }), {
      undo: () => pantry.save({ remove: rows.map((row) => row.id) }),
    });
  }
  return isSaved;
}

/** Whether renaming `item` would make it the same food as another row. */
export function wouldDuplicate(item, name) {
  const { pantryKey } = describePantryItem(name);
  return pantry.items().some((other) => other.id !== item.id && other.pantryKey === pantryKey);
}

export function editPantryItem(item, { name, category }) {
  const food = describePantryItem(name);
  // What the user said about one pack's label says nothing about another food.
  const answers = food.pantryKey === item.pantryKey ? item.answers : null;
  return pantry.update(item.id, { ...food, category, answers });
}

export const answerForPantryItem = (item, answer) =>
  pantry.update(item.id, { answers: { ...item.answers, ...answer } });

export const removeFromPantry = (item) =>
  pantry.removeWithUndo(item, t("common.removed", { name: item.name }));
