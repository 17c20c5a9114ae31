import { act, fireEvent, screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { manageSubscription, purchasePlan } from "../src/state/premium.js";
import { openApp, restartApp, settle, tap, type } from "./support/app.js";
import { storage } from "./support/fakeSqlite.js";

const spot = (name, fields) => ({ name, note: "", rating: 4, strictness: "strict", ...fields });
const FIVE_SPOTS = [1, 2, 3, 4, 5].map((number) => spot(`Place ${number}`));

async function storedSpots() {
  await settle();
  return storage.rows("SELECT * FROM safeSpots");
}

async function goToSpots() {
  await tap("Eat out", "tab");
  await tap("Safe spots");
}

async function openSpots(safeSpots = [], profile = {}) {
  await openApp({ profile, rows: { safeSpots } });
  await goToSpots();
}

async function fillNewSpot(name) {
  await tap("Add a place");
  await type("Name", name);
  await tap("5 out of 5", "radio");
}

test("acceptance 9, free limit: a sixth safe spot opens the paywall and saves nothing", async () => {
  await openSpots(FIVE_SPOTS.slice(1));
  await fillNewSpot("The fifth");
  await tap("Save");
  await tap("Back");
  await tap("Chipotle");
  await tap("Save as safe spot");
  expect(await screen.findByRole("heading", { name: "Premium" })).toBeOnTheScreen();
  expect(await storedSpots()).toHaveLength(5);
});

test("Premium lifts the limit, and a lapse with the form open keeps what was saved", async () => {
  await openSpots(FIVE_SPOTS);
  await act(() => purchasePlan("monthly"));
  await fillNewSpot("The sixth");
  await tap("Save");
  await fillNewSpot("The seventh");
  await act(manageSubscription);
  await tap("Save");
  expect(await screen.findByRole("heading", { name: "Premium" })).toBeOnTheScreen();
  expect(await storedSpots()).toHaveLength(6);
});

test("editing is never gated, and keeps the level of the rating", async () => {
  await openSpots([...FIVE_SPOTS, spot("Old name", { strictness: "relaxed" })]);
  await tap("Edit Old name");
  await type("Name", "New name");
  await tap("Save");
  expect(screen.getByText("New name")).toBeOnTheScreen();
  expect(screen.getByText("Rated at Relaxed")).toBeOnTheScreen();
  expect(await storedSpots()).toHaveLength(6);
});

test("a spot tied to a chain is still there after a restart, and opens the menu", async () => {
  const note = `Ask for "new gloves"; it's <b>quiet</b> at 3 $t(common.save) {{name}}\n🌮`;
  await openSpots([], { strictness: "moderate" });
  expect(screen.getByText("No safe spots yet")).toBeOnTheScreen();
  await fillNewSpot("Chipotle on 5th");
  await tap("Chipotle (US)", "radio");
  await type("Note", note);
  await tap("Save");
  await restartApp();
  await goToSpots();
  expect(await storedSpots()).toMatchObject([
    { restaurantId: "chipotle", name: "Chipotle on 5th", note, rating: 5, strictness: "moderate" },
  ]);
  expect(screen.getByText(note)).toBeOnTheScreen();
  expect(screen.getByLabelText("5 out of 5")).toBeOnTheScreen();
  expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
  await tap("Menu for Chipotle on 5th");
  expect(screen.getByText("Barbacoa")).toBeOnTheScreen();
});

test("a missing name or rating, or a long note, gets its error and saves nothing", async () => {
  await openSpots();
  await tap("Add a place");
  await type("Note", "a".repeat(501));
  await tap("Save");
  expect(screen.getByText("Fill this in.")).toBeOnTheScreen();
  expect(screen.getByText("Choose a rating from 1 to 5.")).toBeOnTheScreen();
  expect(screen.getByText("Use at most 500 characters.")).toBeOnTheScreen();
  expect(await storedSpots()).toEqual([]);
});

test("a failed save keeps the form, and a double tap then saves once", async () => {
  await openSpots();
  await fillNewSpot("Corner café");
  storage.beforeWrite = () => Promise.reject(new Error("disk full"));
  await tap("Save");
  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
  storage.beforeWrite = null;
  const save = screen.getByRole("button", { name: "Save" });
  await act(async () => {
    fireEvent.press(save);
    fireEvent.press(save);
  });
  expect(await storedSpots()).toMatchObject([{ name: "Corner café" }]);
});

test("a delete is stored at once and can be undone, even if the chain has gone", async () => {
  await openSpots([spot("Corner café", { restaurantId: "closed-down" })]);
  const before = await storedSpots();
  expect(screen.queryByRole("button", { name: /^Menu for/ })).toBeNull();
  await tap("Delete Corner café");
  expect(await storedSpots()).toEqual([]);
  await tap("Undo");
  expect(await storedSpots()).toEqual(before);
});

test("shared text names the user's level, and the level that each spot was rated at", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const lastMessage = () => share.mock.lastCall[0].message;
  const spots = [
    spot("Corner café", { note: "Separate toaster." }),
    spot("Chip shop", { strictness: "relaxed" }),
    spot("Diner", { strictness: null }),
  ];
  await openSpots(spots, { dairyFree: true });
  await tap("Share Corner café");
  expect(lastMessage().split("\n\n")).toEqual([
    "A gluten-free spot I saved\nMy level: Strict (celiac-level), dairy-free",
    "Corner café\nRated 4 out of 5 at Strict\nSeparate toaster.",
    expect.stringContaining("not medical advice"),
  ]);
  await tap("Share all safe spots");
  expect(lastMessage()).toContain(
    "Chip shop\nRated 4 out of 5 at Relaxed, a level not meant for celiac disease",
  );
  expect(lastMessage()).toContain("Diner\nRated 4 out of 5, level not recorded");
});
