import { describePantryItem } from "@companion/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import App from "../../App.js";
import { withDatabase } from "../../src/db/connection.js";
// Compiled now, so that no wait for a screen is spent on Babel.
import "../../src/navigation/laterScreens.js";
import { newRecord } from "../../src/state/createCollection.js";
import { answerDialog } from "../../src/state/dialog.js";
import { useStartup } from "../../src/state/startup.js";
import { collections } from "../../src/state/storedData.js";
import { hideToast } from "../../src/state/toast.js";

/** Lets queued writes end and screens catch up. */
export const settle = () => act(() => withDatabase(() => {}));

async function launch() {
  useStartup.setState({ status: "loading" });
  hideToast();
  answerDialog(false);
  render(<App />);
  await screen.findAllByRole("heading");
}

/**
 * Starts the whole app on the phone's code path. `profile: null` is a fresh install; `pantry` lists
 * names; `rows` maps a collection's name to its stored rows.
 */
export async function openApp({ profile = {}, pantry = [], rows } = {}) {
  if (profile) await AsyncStorage.setItem("profile", JSON.stringify({ id: "test", ...profile }));
  const pantryRows = pantry.map((name) => ({ ...describePantryItem(name), addedVia: "manual" }));
  for (const [name, records] of Object.entries({ pantry: pantryRows, ...rows })) {
    const put = records.map((record) => ({ ...newRecord(), ...record }));
    await withDatabase((database) => collections[name].repository.write(database, { put }));
  }
  await launch();
}

/** Closes the app and starts it again from what is stored. */
export async function restartApp() {
  await settle();
  screen.unmount();
  await launch();
}

export async function tap(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

export async function openRecipe(title) {
  await tap("Recipes", "tab");
  await type("Search recipes", title);
  await tap(title);
}

/** Uses the header's quick switch. */
export async function switchDiet({ level, toggleDairy }) {
  await tap(/Change diet/);
  if (level) await tap(new RegExp(`^${level}`), "radio");
  if (toggleDairy) await tap("Dairy-free", "switch");
  await tap("Done");
}
