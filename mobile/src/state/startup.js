import { create } from "zustand";
import { NewerDatabaseError } from "../db/connection.js";
import { claimStorage } from "../services/storageAccess";
import { loadEntitlement } from "./premium.js";
import { collections, settings } from "./storedData.js";

/** `status` is loading, ready, or the reason why the data could not be opened. */
export const useStartup = create(() => ({ status: "loading" }));

async function loadStoredData() {
  const obstacle = await claimStorage();
  if (obstacle) return obstacle;
  const stores = [...Object.values(settings), ...Object.values(collections)];
  await Promise.all([...stores.map((store) => store.load()), loadEntitlement()]);
  return "ready";
}

export async function startApp() {
  useStartup.setState({ status: "loading" });
  const status = await loadStoredData().catch((error) =>
    error instanceof NewerDatabaseError ? "newerData" : "unreadable",
  );
  useStartup.setState({ status });
}
