import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { inTransaction } from "../db/connection.js";
import { showSaveFailure, showToast } from "./toast.js";

const byAge = (a, b) => (a.createdAt > b.createdAt) - (a.createdAt < b.createdAt);

function applyChange(items, { put = [], remove = [] }) {
  const byId = new Map(items.map((item) => [item.id, item]));
  remove.forEach((id) => byId.delete(id));
  put.forEach((item) => byId.set(item.id, item));
  return [...byId.values()].sort(byAge);
}

/** Gives `fields` an id and a creation time. */
export function newRecord(fields) {
  return { ...fields, id: randomUUID(), createdAt: new Date().toISOString() };
}

/**
 * Stores `[collection, { put, remove }]` pairs in one transaction, and resolves to whether that
 * worked. Screens show the change at once; a failed write takes it back and says so.
 */
export async function saveTogether(...changes) {
  const settlers = changes.map(([collection, change]) => collection.stage(change));
  const isSaved = await inTransaction(async (database) => {
    for (const [collection, change] of changes) await collection.repository.write(database, change);
  }).then(
    () => true,
    () => false,
  );
  settlers.forEach((settle) => settle(isSaved));
  if (!isSaved) showSaveFailure();
  return isSaved;
}

/** The rows of one table, oldest first, kept in memory for the screens. */
export function createCollection(repository) {
  const useStore = create(() => ({ items: [] }));
  const pending = new Set();
  let stored = [];

  const collection = {
    repository,
    useItems: () => useStore((state) => state.items),
    useItem: (id) => useStore((state) => state.items.find((item) => item.id === id)),
    items: () => useStore.getState().items,
    find: (id) => collection.items().find((item) => item.id === id),

    async load() {
      stored = await repository.readAll();
      useStore.setState({ items: stored });
    },

    stage(change) {
      pending.add(change);
      useStore.setState({ items: applyChange(collection.items(), change) });
      return function settle(isSaved) {
        pending.delete(change);
        if (isSaved) stored = applyChange(stored, change);
        else useStore.setState({ items: [...pending].reduce(applyChange, stored) });
      };
    },

    /** `put` holds whole rows to add or replace; `remove` holds ids. */
    save: (change) => saveTogether([collection, change]),

    async update(id, fields) {
      const item = collection.find(id);
      return Boolean(item) && collection.save({ put: [{ ...item, ...fields }] });
    },

    async removeWithUndo(item, message) {
      const isSaved = await collection.save({ remove: [item.id] });
      if (isSaved) showToast(message, { undo: () => collection.save({ put: [item] }) });
      return isSaved;
    },
  };
  return collection;
}
