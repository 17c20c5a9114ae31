import { t } from "i18next";
import { useMemo } from "react";
import { storeRepository } from "../db/storeRepository.js";
import { createCollection, newRecord } from "./createCollection.js";
import { showToast } from "./toast.js";

export const stores = createCollection(storeRepository);

export function useStores() {
  const items = stores.useItems();
  return useMemo(() => [...items].sort((a, b) => a.sortOrder - b.sortOrder), [items]);
}

export async function addStore({ name }) {
  const sortOrder = Math.max(-1, ...stores.items().map((store) => store.sortOrder)) + 1;
  const isSaved = await stores.save({ put: [newRecord({ name, sortOrder })] });
  if (isSaved) showToast(t("grocery.addedNamed", { name }));
  return isSaved;
}

/** Its rows keep its id, so they show under "No store" and go back to it on undo. */
export const removeStore = (store) =>
  stores.removeWithUndo(store, t("grocery.stores.removed", { name: store.name }));
