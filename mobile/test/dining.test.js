import { searchRestaurants } from "@companion/core";
import { screen, within } from "@testing-library/react-native";
import { Linking } from "react-native";
import { artwork } from "../assets/artwork/index.js";
import { openApp, switchDiet, tap, type } from "./support/app.js";

const item = (name) => within(screen.getByTestId(`menu-item ${name}`));
const expectDisclaimer = () => expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();

async function search(text, profile) {
  await openApp({ profile });
  await tap("Eat out", "tab");
  await type("Search chains", text);
}

async function openChain(name, profile) {
  await search(name, profile);
  await tap(name);
}

test("acceptance 6, strictness: Relaxed to Strict turns a Safer item into Ask", async () => {
  await openChain("Chipotle", { strictness: "relaxed" });
  expect(item("Barbacoa").getByText("Safer")).toBeOnTheScreen();
  expect(item("Barbacoa").queryByText(/fresh gloves/)).toBeNull();
  await switchDiet({ level: "Strict" });
  expect(item("Barbacoa").getByText("Ask")).toBeOnTheScreen();
  expect(item("Barbacoa").getByText(/The kitchen also handles wheat/)).toBeOnTheScreen();
  expect(item("Barbacoa").getByText(/fresh gloves/)).toBeOnTheScreen();
  expect(screen.queryByText("Safer")).toBeNull();
});

test("a chain's card follows the level and dairy-free", async () => {
  await search("CHIPOTLÉ");
  expect(screen.getByTestId("chain-card")).toHaveTextContent(/20 Ask5 Avoid$/);
  await switchDiet({ level: "Moderate", toggleDairy: true });
  expect(screen.getByTestId("chain-card")).toHaveTextContent(/17 Safer3 Ask2 Avoid3 with dairy$/);
  expectDisclaimer();
});

test("dairy has its own line, which never changes the gluten badge", async () => {
  await openChain("P.F. Chang's", { strictness: "moderate", dairyFree: true });
  expect(item("GF Fried Rice").getByText("Contains dairy")).toBeOnTheScreen();
  expect(item("GF Fried Rice").getByText("Safer")).toBeOnTheScreen();
  expect(item("GF Pad Thai").getByText("Dairy not checked")).toBeOnTheScreen();
});

test("a chain shows where its facts come from, and opens its own guide", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue();
  await openChain("Nando's");
  expect(screen.getByText("UK menu · October 2026")).toBeOnTheScreen();
  expect(screen.getByText(/^Second-hand facts/)).toBeOnTheScreen();
  expectDisclaimer();
  await tap("Official allergen guide");
  expect(openURL).toHaveBeenCalledWith("https://www.nandos.co.uk/allergens");
});

test("a chain with no known guide says so, and has no dead button", async () => {
  await openChain("Texas Roadhouse");
  expect(screen.getByText(/Ask staff for a copy/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Official allergen guide" })).toBeNull();
});

test("ordering tips follow the chain and the level", async () => {
  await openChain("KFC");
  await tap("Ordering tips", "radio");
  expect(screen.getByText(/is rated Avoid at Strict/)).toBeOnTheScreen();
  expect(screen.getByText(/Even crumbs and shared oil/)).toBeOnTheScreen();
  expect(screen.queryByText(/with no gravy/)).toBeNull();
  expectDisclaimer();
  await switchDiet({ level: "Relaxed" });
  expect(screen.getByText(/with no gravy/)).toBeOnTheScreen();
  expect(screen.queryByText(/is rated Avoid/)).toBeNull();
});

test("a place with no guide leads to general tips and to a new safe spot", async () => {
  await search("Corner café ");
  expect(screen.getByText("No guide for “Corner café”")).toBeOnTheScreen();
  await tap("Tips for any restaurant");
  expect(screen.getByText(/go in the same oil/)).toBeOnTheScreen();
  expectDisclaimer();
  await tap("Back");
  await tap("Save as safe spot");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Corner café");
  expectDisclaimer();
});

test("every chain's picture is bundled", () => {
  expect(searchRestaurants("").filter(({ art }) => !(art in artwork))).toEqual([]);
});
