import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { openApp, restartApp, tap, type } from "./support/app.js";
import { api, SILENCE } from "./support/fakeApi.js";
import { device } from "./support/fakeDevice.js";
import {
  importLink,
  jobReply,
  LINK,
  openMyRecipes,
  readyReply,
  storedRecipes,
} from "./support/imports.js";

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function start(options) {
  await openApp(options);
  await openMyRecipes();
}

// For the whole file: going back to real timers between tests hangs the next one.
jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });

test("acceptance 7, import: abc gets an inline error and starts no job", async () => {
  await start();
  await importLink(readyReply(), "abc");
  await see("Enter a link that starts with http:// or https://.");
  expect(api.requests).toEqual([]);
});

test("acceptance 8, import timeout: a silent server fails at 30 s and offers manual entry", async () => {
  await start();
  await importLink(SILENCE);
  await wait(29_000);
  expect(screen.getByText("Fetching the page")).toBeOnTheScreen();
  await wait(1000);
  expect(screen.getByText(/^The import failed/)).toBeOnTheScreen();
  await tap("Enter manually");
  await see("Manual entry");
});

test("a shared link goes through each stage to a draft, which is stored only on Save", async () => {
  await start({ profile: { strictness: "moderate" } });
  api.on("GET /import/1", jobReply("parsing"));
  await importLink(jobReply("queued"), `Weekend pancakes\n${LINK}`);
  expect(api.requests[0].body).toEqual({ url: LINK, strictness: "moderate", dairyFree: false });
  await see("Step 2 of 3");
  api.on("GET /import/1", readyReply({ totalTime: "PT25M" }));
  await see("Instead of plain flour");
  expect(storedRecipes()).toEqual([]);

  await tap("Save");
  await see("Open the original");
  expect(storedRecipes()).toMatchObject([{ source: "imported", sourceUrl: LINK, baseServings: 4 }]);
  await restartApp();
  await tap("Recipes", "tab");
  await type("Search recipes", "weekend pancakes");
  expect(screen.getByRole("button", { name: "Weekend pancakes" })).toHaveTextContent(/25 min/);
});

test.each([
  ["the time limit", () => wait(30_000), "Try again"],
  ["Cancel", () => tap("Cancel"), "Import"],
])("a reply after %s is ignored, and polling stops", async (_, end, button) => {
  await start();
  let reply;
  api.on("GET /import/1", new Promise((resolve) => (reply = resolve)));
  await importLink(jobReply("fetching"));
  await wait(1000);
  await end();
  reply(readyReply());
  await wait(5000);
  expect(screen.getByRole("button", { name: button })).toBeEnabled();
  expect(api.requests).toHaveLength(2);
});

const UNREACHABLE = "Couldn't reach the server";
const FAULTS = [
  [jobReply("failed", { error: "unreadable" }), "Couldn't read that page"],
  [{ status: 500, body: { code: "server_error" } }, UNREACHABLE],
  [jobReply("failed", { error: "no_recipe" }), "No recipe found"],
  [{ body: "<html>Sign in to this Wi-Fi</html>" }, UNREACHABLE],
  [{ status: 429, body: { code: "rate_limited" } }, "The server is busy"],
  [jobReply("ready", { draftRecipe: { title: "Soup", ingredients: [7] } }), UNREACHABLE],
  [{ status: 503, body: { code: "busy" } }, "The server is busy"],
  // Its first poll finds the backend gone.
  [jobReply("fetching"), UNREACHABLE],
];

test("each fault says what happened and offers manual entry, and trying again works", async () => {
  await start();
  await importLink();
  await see(UNREACHABLE);
  for (const [reply, message] of FAULTS) {
    api.on("POST /import", reply);
    await tap("Try again");
    await see(message);
    expect(screen.getByRole("button", { name: "Enter manually" })).toBeOnTheScreen();
  }
  api.on("POST /import", readyReply());
  await tap("Try again");
  await see("1 swap made");
});

test("offline, a pasted caption is converted and saved with its link, using no free import", async () => {
  await AsyncStorage.setItem("imports", JSON.stringify({ saved: 2 }));
  device.setOnline(false);
  await start();
  await importLink(readyReply());
  await see("Import needs a connection");
  await tap("Enter manually");
  await type("Recipe or caption", "Best noodles in town! #dinner");
  await tap("Convert recipe");
  await see(/^No recipe found/);
  await type("Recipe or caption", "Quick supper 🍜\nServes 2\n• 200 g spaghetti\n• 2 eggs");
  await tap("Convert recipe");
  await tap("Save");
  await see(/^200 g gluten-free spaghetti/);
  expect(api.requests).toEqual([]);
  expect(storedRecipes()).toMatchObject([{ source: "manual", sourceUrl: LINK }]);
  expect(JSON.parse(await AsyncStorage.getItem("imports"))).toEqual({ saved: 2 });
});

test("a discarded import is free, a deleted one isn't, and the fourth opens the paywall unfetched", async () => {
  await AsyncStorage.setItem("imports", JSON.stringify({ saved: 2 }));
  await start();
  await importLink(readyReply());
  await see("Draft");
  await tap("Back");
  await tap("Discard");
  await importLink(readyReply());
  await tap("Save");
  await tap("Delete recipe");

  await restartApp();
  await openMyRecipes();
  await importLink(readyReply());
  expect(await screen.findByRole("button", { name: "Start free trial" })).toBeOnTheScreen();
  expect(api.requests).toHaveLength(2);
});
