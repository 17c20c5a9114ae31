import { catalogRecipes } from "@companion/core/recipes/catalog";
import { create } from "zustand";
import { NewerDatabaseError } from "../db/connection.js";
import { claimStorage } from "../services/storageAccess";
import { loadEntitlement } from "./premium.js";
import { collections, settings } from "./storedData.js";

const HEAD_START_MS = 30;

/** `status` is loading, settingsRead, ready, or the reason why the data could not be opened. */
export const useStartup = create(() => ({ status: "loading" }));

const loadAll = (stores) => Promise.all(Object.values(stores).map((store) => store.load()));

async function loadStoredData() {
  const obstacle = await claimStorage();
  if (obstacle) return obstacle;
  await Promise.all([loadAll(settings), loadEntitlement()]);
  useStartup.setState({ status: "settingsRead" });
  // Home needs the catalog, which can be read while the database opens on its own thread.
  if (settings.profile.value().id) setTimeout(catalogRecipes, HEAD_START_MS);
  await loadAll(collections);
  return "ready";
}

export async function startApp() {
  useStartup.setState({ status: "loading" });
  const status = await loadStoredData().catch((error) =>
    error instanceof NewerDatabaseError ? "newerData" : "unreadable",
  );
  useStartup.setState({ status });
}
