import { act, screen } from "@testing-library/react-native";
import { openApp, restartApp, settle, tap, type } from "./support/app.js";
import { api } from "./support/fakeApi.js";
import { device } from "./support/fakeDevice.js";
import { storage } from "./support/fakeSqlite.js";
import { giveTrial } from "./support/premium.js";

const stored = (column = "name") =>
  storage.rows("SELECT * FROM pantryItems").map((row) => row[column]);
const goToPantry = () => tap(/^(Add pantry items|Pantry)/);

async function openPantry(options) {
  await openApp(options);
  await goToPantry();
}

async function add(text) {
  await type("What do you have?", text);
  await tap("Add");
  await settle();
}

describe("typing", () => {
  test("an empty or over-long name gets a message, and a duplicate isn't added", async () => {
    await openPantry({ pantry: ["eggs"] });
    await add("  ");
    expect(screen.getByText("Type the name of a food.")).toBeOnTheScreen();
    await add("x".repeat(81));
    expect(screen.getByText("A name can have at most 80 characters.")).toBeOnTheScreen();
    await add("2 lbs Chicken Thighs, EGG");
    expect(screen.getByText("Already in your pantry: EGG")).toBeOnTheScreen();
    expect(stored()).toEqual(["eggs", "Chicken Thighs"]);
    expect(stored("category")).toEqual(["dairy", "meat"]);
  });

  test("a failed write is shown, and gives the typed text back", async () => {
    await openPantry();
    storage.beforeWrite = () => Promise.reject(new Error("disk full"));
    await add("rice");
    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Edit rice" })).toBeNull();
    expect(screen.getByLabelText("What do you have?")).toHaveDisplayValue("rice");
  });

  test("an item is edited, deleted and brought back", async () => {
    await openPantry({ pantry: ["eggs", "rice"] });
    await tap("Edit rice");
    await type("Name", "egg");
    await tap("Save");
    expect(screen.getByText("That is already in your pantry.")).toBeOnTheScreen();
    await type("Name", "quinoa");
    await tap("Back");
    await tap("Keep editing");
    await tap("Save");
    await tap("Delete quinoa");
    expect(stored()).toEqual(["eggs"]);
    await tap("Undo");
    expect(stored()).toEqual(["eggs", "quinoa"]);
  });

  test("a conflict is flagged with a swap, and a label is asked about once", async () => {
    await openPantry({ pantry: ["flour", "stock cubes", "rice"] });
    expect(screen.getByText("Avoid at Strict")).toBeOnTheScreen();
    expect(screen.getByText(/Try .* instead/)).toBeOnTheScreen();
    await tap("2 items need a look", "checkbox");
    expect(screen.queryByText("rice")).toBeNull();
    await tap(/labelled gluten-free\? Yes/);
    await restartApp();
    await goToPantry();
    expect(screen.getByText("1 item needs a look")).toBeOnTheScreen();
    expect(screen.queryByText(/labelled gluten-free\?/)).toBeNull();
  });
});

describe("Snap pantry", () => {
  test("acceptance 11, camera denied: it explains, and offers manual add", async () => {
    device.camera.status = "denied";
    await openPantry();
    await tap("Snap pantry");
    expect(await screen.findByText(/needs the camera to read the packs/)).toBeOnTheScreen();
    await tap("Add manually");
    await add("rice");
    expect(stored()).toEqual(["rice"]);
  });

  test("the paywall comes first, then the connection, then the prompt", async () => {
    device.camera.answer = "denied";
    await openPantry();
    await tap("Snap pantry");
    await tap("Start free trial");
    await act(async () => device.setOnline(false));
    await tap("Snap pantry");
    expect(await screen.findByText("Photo add needs a connection")).toBeOnTheScreen();
    expect(device.camera.prompts).toBe(0);
    await act(async () => device.setOnline(true));
    await tap("Try again");
    expect(await screen.findByText("Camera access is off")).toBeOnTheScreen();
    expect(device.camera.prompts).toBe(1);
  });

  test("a resized photo gives checkboxes, and nothing is saved before confirming", async () => {
    const append = jest.spyOn(FormData.prototype, "append");
    await giveTrial();
    await openPantry({ pantry: ["eggs"] });
    await tap("Snap pantry");
    await tap("Take photo");
    expect(await screen.findByText("Photo add needs a connection")).toBeOnTheScreen();

    const items = ["rice", "egg", "honey"].map((name) => ({ name, category: "other" }));
    api.on("POST /media", { body: { items } });
    await tap("Try again");
    expect(await screen.findByRole("checkbox", { name: "rice" })).toBeChecked();
    expect(screen.getByRole("checkbox", { name: "egg" })).not.toBeChecked();
    expect(append).toHaveBeenLastCalledWith(
      "photo",
      expect.objectContaining({ uri: "photo resized to height 1600" }),
    );
    expect(stored()).toEqual(["eggs"]);

    await tap("honey", "checkbox");
    await tap("Add 1 item");
    expect(stored()).toEqual(["eggs", "rice"]);
    expect(stored("addedVia")).toEqual(["manual", "photo"]);
  });
});
