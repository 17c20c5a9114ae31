import { editGrocery, groceryRowFor, mergeIntoList, pantryFoodOf } from "@companion/core/grocery";
import { t } from "i18next";
import { groceryRepository } from "../db/groceryRepository.js";
import { createCollection, newRecord, saveTogether } from "./createCollection.js";
import { newPantryRows, pantry } from "./pantry.js";
import { showToast } from "./toast.js";

export const groceryItems = createCollection(groceryRepository);

const idsOf = (rows) => rows.map((row) => row.id);

/** `report({ added, changed })` words the toast. */
async function addRows(rows, report) {
  const { added, changed } = mergeIntoList(groceryItems.items(), rows);
  const isSaved = await groceryItems.save({ put: [...changed, ...added.map(newRecord)] });
  if (isSaved) showToast(report({ added, changed }));
  return isSaved;
}

export const addRecipeRows = (rows) =>
  addRows(rows, ({ added }) => t("grocery.added", { count: added.length }));

export const addByHand = (lines) =>
  addRows(
    lines.map((line) => groceryRowFor(line)),
    ({ added, changed }) => {
      const [{ name }, ...others] = [...added, ...changed];
      if (others.length === 0) {
        const outcome = lines.some((line) => line.quantity) ? "addedMore" : "alreadyThere";
        return t(`grocery.${added.length ? "addedNamed" : outcome}`, { name });
      }
      const counts = { count: added.length, joined: changed.length };
      return t(changed.length ? "grocery.addedAndJoined" : "grocery.added", counts);
    },
  );

/** Reads the row afresh, since a second tap can come before the screen redraws. */
export const toggleGrocery = (id) =>
  groceryItems.update(id, { checked: !groceryItems.find(id)?.checked });

export const saveGrocery = (row, values) => groceryItems.update(row.id, editGrocery(row, values));

export function assignStore(ids, storeId) {
  const rows = groceryItems.items().filter((row) => ids.includes(row.id));
  return groceryItems.save({ put: rows.map((row) => ({ ...row, storeId })) });
}

/** For rows that have no store yet, which is where undo puts them back. */
export async function assignTheRest(rows, store) {
  if (!(await assignStore(idsOf(rows), store.id))) return;
  showToast(t("grocery.assign.done", { count: rows.length, store: store.name }), {
    undo: () => assignStore(idsOf(rows), null),
  });
}

export async function removeGrocery(id) {
  const row = groceryItems.find(id);
  return Boolean(row) && groceryItems.removeWithUndo(row, t("common.removed", { name: row.name }));
}

/** Takes the checked rows off the list and, in the same transaction, perhaps into the pantry. */
export async function finishChecked({ toPantry }) {
  const rows = groceryItems.items().filter((row) => row.checked);
  if (rows.length === 0) return;
  const stocked = toPantry ? newPantryRows(rows.map(pantryFoodOf), "manual") : [];
  if (await saveTogether([pantry, { put: stocked }], [groceryItems, { remove: idsOf(rows) }])) {
    showToast(t(toPantry ? "grocery.moved" : "grocery.cleared", { count: rows.length }), {
      undo: () => saveTogether([pantry, { remove: idsOf(stocked) }], [groceryItems, { put: rows }]),
    });
  }
}
