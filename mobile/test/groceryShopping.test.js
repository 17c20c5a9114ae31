import { screen } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Share } from "react-native";
import { settle, switchDiet, tap, type } from "./support/app.js";
import { storage } from "./support/fakeSqlite.js";
import { openList, shownRows } from "./support/groceryList.js";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const namesIn = (table) =>
  storage.rows(`SELECT name FROM ${table} ORDER BY name`).map((row) => row.name);

test("labels and warnings follow the diet: on the list, in shared text and in the shop", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await openList("couscous, milk, rolled oats, zorblax", { profile: { strictness: "relaxed" } });
  expect(shownRows()).toEqual([
    "couscous | Avoid at Relaxed",
    "milk",
    "rolled oats | Gluten traces possible",
    "zorblax | Not checked for gluten",
  ]);

  await switchDiet({ level: "Strict", toggleDairy: true });
  const strictRows = [
    "certified gluten-free rolled oats",
    "couscous | Avoid at Strict",
    "milk | Not dairy-free",
    "zorblax | Not checked for gluten | Dairy not checked",
  ];
  expect(shownRows()).toEqual(strictRows);

  await tap("Share the list");
  const [heading, lines] = share.mock.lastCall[0].message.split("\n\n");
  expect(heading).toMatch(/Strict \(celiac-level\): no wheat.*\nDairy-free: /);
  expect(lines.split("\n").sort()).toEqual([
    "- certified gluten-free rolled oats",
    "- couscous [Avoid at Strict]",
    "- milk [Not dairy-free]",
    "- zorblax [Not checked for gluten] [Dairy not checked]",
  ]);

  await tap("Start shopping");
  expect(screen.getByText("0 of 4 in the basket")).toBeOnTheScreen();
  expect(shownRows()).toEqual(strictRows);
});

test("the item form warns as a name is typed, and explains why", async () => {
  await openList("rice");
  await tap("Edit rice");
  await type("Name", "couscous");
  expect(screen.getByText("Avoid at Strict")).toBeOnTheScreen();
  await tap("Gluten and dairy advice");
  expect(screen.getByText("Likely gluten")).toBeOnTheScreen();
});

test("the screen is kept awake only while shopping, which still works if that is refused", async () => {
  await openList("rice");
  activateKeepAwakeAsync.mockClear().mockRejectedValueOnce(new Error("Saving power."));
  deactivateKeepAwake.mockClear().mockRejectedValueOnce(new Error("Not active."));
  await tap("Start shopping");
  await tap("rice", "checkbox");
  expect(screen.getByText("1 of 1 in the basket")).toBeOnTheScreen();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await tap("Back");
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test("checked rows move to the pantry, all or none, and the move can be undone", async () => {
  await openList("6 eggs, honey, 1 kg rice", { pantry: ["egg"] });
  const stored = () => ({ list: namesIn("groceryItems"), pantry: namesIn("pantryItems") });
  const before = stored();
  await tap("6 eggs", "checkbox");
  await tap("1 kg rice", "checkbox");

  storage.beforeWrite = (sql) => sql.startsWith("DELETE") && Promise.reject(new Error("Full."));
  await tap("Move 2 checked to pantry");
  await screen.findByText(/^Couldn't save that change/);
  expect(stored()).toEqual(before);

  storage.beforeWrite = null;
  await tap("Move 2 checked to pantry");
  await screen.findByText("Moved 2 to your pantry");
  expect(stored()).toEqual({ list: ["honey"], pantry: ["egg", "rice"] });
  await tap("Undo");
  await settle();
  expect(stored()).toEqual(before);

  await tap("Delete checked");
  await screen.findByText("2 deleted");
  expect(stored()).toEqual({ list: ["honey"], pantry: ["egg"] });
});
