import { saveTogether } from "./createCollection.js";
import { collections } from "./storedData.js";
import { hideToast } from "./toast.js";

/** Replaces every table in one transaction. A collection that `rows` doesn't name is emptied. */
export function replaceRows(rows) {
  // An Undo still on offer would bring back a row from before.
  hideToast();
  return saveTogether(
    ...Object.entries(collections).map(([name, collection]) => [
      collection,
      { remove: collection.items().map((item) => item.id), put: rows[name] },
    ]),
  );
}
