import { screen } from "@testing-library/react-native";
import { billing } from "../src/services/billing.js";
import { settle, tap, type } from "./support/app.js";
import { storage } from "./support/fakeSqlite.js";
import { openList, restartOnList, shownRows } from "./support/groceryList.js";

const withStores = (...names) => ({
  rows: { stores: names.map((name, sortOrder) => ({ name, sortOrder })) },
});
const heading = (name) => screen.queryByRole("heading", { name });

async function saveStore(name) {
  await type("Store name", name);
  await tap("Save");
  await settle();
}

test("one store is free, and a second opens the paywall", async () => {
  await openList("rice");
  await tap("Stores");
  await tap("Add a store");
  await saveStore("Market");
  await tap("Add a store");
  expect(await screen.findByRole("heading", { name: "Premium" })).toBeOnTheScreen();
  expect(storage.rows("SELECT name, sortOrder FROM stores")).toEqual([
    { name: "Market", sortOrder: 0 },
  ]);
});

test("with Premium a list is split between two stores in a few taps, and shopped one at a time", async () => {
  await billing.purchase("monthly");
  await openList("apples, eggs, honey, rice", withStores("Market"));
  await tap("Stores");
  await tap("Add a store");
  await saveStore("Corner shop");
  await tap("Back");
  await tap("Assign stores");
  await tap("apples at Market", "radio");
  await tap("All the rest at Corner shop");
  await tap("Done");
  await restartOnList();
  expect(heading("No store")).toBeNull();
  await tap("Start shopping");
  await tap("Corner shop", "radio");
  expect(shownRows()).toEqual(["eggs", "honey", "rice"]);
  await tap("Market", "radio");
  expect(shownRows()).toEqual(["apples"]);
});

test("without Premium, stores are kept and can be renamed, though not to a bad name", async () => {
  await openList("rice", withStores("Market", "Corner shop"));
  await tap("Stores");
  await tap("Rename Market");
  for (const [name, message] of [
    [" ", "Type the store's name."],
    ["a".repeat(41), "Use at most 40 characters."],
    ["corner SHOP", "You already have a store of that name."],
  ]) {
    await saveStore(name);
    expect(screen.getByRole("alert")).toHaveTextContent(message);
  }
  await saveStore("MARKET");
  expect(storage.rows("SELECT name FROM stores ORDER BY sortOrder")).toEqual([
    { name: "MARKET" },
    { name: "Corner shop" },
  ]);
});

test("deleting a store keeps its rows, and undo puts them back in it", async () => {
  await openList("rice", withStores("Market"));
  await tap("Edit rice");
  await tap("Market", "radio");
  await tap("Save");
  await tap("Stores");
  await tap("Delete Market");
  await tap("Back");
  expect(heading("No store")).toBeOnTheScreen();
  expect(shownRows()).toEqual(["rice"]);
  await tap("Undo");
  await restartOnList();
  expect(heading("Market")).toBeOnTheScreen();
});
