import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { billing } from "../src/services/billing.js";
import { collections, settings } from "../src/state/storedData.js";
import { openApp, restartApp, tap } from "./support/app.js";
import { device } from "./support/fakeDevice.js";
import { storage } from "./support/fakeSqlite.js";
import { storeOneOfEverything } from "./support/oneOfEverything.js";
import { giveTrial } from "./support/premium.js";

const tables = () => Object.values(collections).map((collection) => collection.items());

async function deleteAllAndStartAgain() {
  await tap("Delete all data");
  await tap("Delete");
  for (const button of ["I understand", "Continue", "Start cooking"]) await tap(button);
  await restartApp();
}

async function pickForRestore(text) {
  device.pickedFile = text;
  await tap("Settings");
  await tap("Restore from a file");
}

test("acceptance 12, delete all data: back to onboarding, with empty lists", async () => {
  await giveTrial();
  await storeOneOfEverything();
  device.keychain.set("sessionToken", "token-1");
  await tap("Settings");
  await tap("Export to a file");
  await tap("Delete all data");
  await tap("Cancel");
  expect(tables()).not.toContainEqual([]);

  await deleteAllAndStartAgain();
  expect(tables().flat()).toEqual([]);
  await tap("List", "tab");
  expect(screen.getByText("Your list is empty")).toBeOnTheScreen();
  expect(settings.profile.value().strictness).toBe("strict");
  expect(device.keychain.size + device.files.size).toBe(0);
  expect(await billing.getEntitlement()).toMatchObject({ active: true });
});

test("export, delete all data and restore gives back the same data", async () => {
  await storeOneOfEverything();
  const before = tables();
  await tap("Settings");
  await tap("Export to a file");
  await deleteAllAndStartAgain();
  await pickForRestore(device.sharedFile);
  expect(screen.getByText(/Its diet is Moderate, with dairy/)).toBeOnTheScreen();
  await tap("Replace");
  await restartApp();
  expect(tables()).toEqual(before);
  expect(settings.profile.value()).toMatchObject({ strictness: "moderate", reason: "caregiver" });
  expect(settings.imports.value()).toEqual({ saved: 1 });
});

test("a bad file, or a restore that can't be written, changes nothing", async () => {
  const text = JSON.stringify(require("./fixtures/1.0.0/export.json"));
  await openApp({ pantry: ["rice"] });
  const before = tables();
  await pickForRestore(text.slice(0, -40));
  expect(screen.getByText(/isn't an export from this app, or it is incomplete/)).toBeOnTheScreen();

  await tap("Back");
  await pickForRestore(text);
  storage.beforeWrite = (sql) =>
    sql.includes("safeSpots") && Promise.reject(new Error("disk full"));
  await tap("Replace");
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(tables()).toEqual(before);
  await restartApp();
  expect(tables()).toEqual(before);
  expect(settings.profile.value().strictness).toBe("strict");
});

test("a setting that can't be stored is taken back", async () => {
  await openApp();
  await tap("Settings");
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));
  await tap("Dairy-free", "switch");
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Dairy-free" })).not.toBeChecked();
});
