import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { settle, tap, type } from "./support/app.js";
import { api, SILENCE } from "./support/fakeApi.js";
import { device } from "./support/fakeDevice.js";
import { storage } from "./support/fakeSqlite.js";
import { addToList, openList, restartOnList, shownRows } from "./support/groceryList.js";

const FIVE = ["apples", "carrots", "eggs", "honey", "rice"];

async function swipeAway(name) {
  const swipe = getByGestureTestId(`swipe ${name}`);
  await act(async () => fireGestureHandler(swipe, [{ translationX: -200 }]));
}

function failWrites() {
  storage.beforeWrite = () => Promise.reject(new Error("The disk is full."));
}

test("acceptance 10, offline list: adding, checking and deleting outlast a restart", async () => {
  device.setOnline(false);
  await openList("2 kg potatoes, eggs, honey, rice");
  await tap("eggs", "checkbox");
  await swipeAway("honey");
  await screen.findByText("Deleted honey");
  await tap("Edit rice");
  await tap("Delete item");
  await restartOnList();
  expect(shownRows()).toEqual(["2 kg potatoes", "eggs"]);
  expect(shownRows({ checked: true })).toEqual(["eggs"]);
});

test("a delete is written at once, and can be undone", async () => {
  await openList("2 kg potatoes");
  await swipeAway("potatoes");
  await screen.findByText("Deleted potatoes");
  expect(storage.rows("SELECT id FROM groceryItems")).toEqual([]);
  await tap("Undo");
  await restartOnList();
  expect(shownRows()).toEqual(["2 kg potatoes"]);
});

test("2 kg potatoes, edited to 2 potatoes, has no unit after a restart", async () => {
  await openList("2 kg potatoes");
  await tap("Edit potatoes");
  await type("Amount", "lots");
  await tap("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/^Type a number/);
  await type("Amount", "2");
  await tap("Save");
  await restartOnList();
  expect(shownRows()).toEqual(["2 potatoes"]);
});

test("five quick ticks on slow storage show at once, and are all kept", async () => {
  await openList(FIVE.join("\n"));
  let catchUp;
  const stall = new Promise((resolve) => (catchUp = resolve));
  storage.beforeWrite = () => stall;
  for (const name of FIVE) await tap(name, "checkbox");
  const shownMeanwhile = shownRows({ checked: true });
  catchUp();
  await restartOnList();
  expect(shownMeanwhile).toEqual(FIVE);
  expect(shownRows({ checked: true })).toEqual(FIVE);
});

test("online and signed in, with a backend that never replies, the whole list shows at once", async () => {
  device.keychain.set("sessionToken", "token");
  api.on("GET /auth/account", SILENCE);
  await openList(FIVE.join(", "), { profile: { userId: "someone" } });
  await restartOnList();
  expect(shownRows()).toEqual(FIVE);
});

test("a failed write says so, takes the change back and keeps the typed text", async () => {
  await openList("rice");
  failWrites();
  await swipeAway("rice");
  await screen.findByText(/^Couldn't save that change/);
  await tap("rice", "checkbox");
  await addToList("6 eggs");
  expect(shownRows({ checked: false })).toEqual(["rice"]);
  expect(screen.getByLabelText("Add to the list")).toHaveDisplayValue("6 eggs");
  await tap("Edit rice");
  await type("Name", "brown rice");
  await tap("Save");
  await settle();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("brown rice");
});

test("an entry that is empty or too long is refused, with its reason", async () => {
  await openList(" ");
  expect(screen.getByRole("alert")).toHaveTextContent(/^Type what you need/);
  await addToList("rice\n".repeat(201));
  expect(screen.getByRole("alert")).toHaveTextContent("Add at most 200 items at a time.");
  expect(shownRows()).toEqual([]);
});
