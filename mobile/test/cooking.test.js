import { catalogRecipes } from "@companion/core";
import { screen, within } from "@testing-library/react-native";
import { openApp, openRecipe, restartApp, switchDiet, tap, type } from "./support/app.js";

const shownTitles = () =>
  screen
    .getAllByTestId("recipe-card")
    .map((card) => within(card).getAllByText(/./)[0].props.children);

test("acceptance 1, empty pantry: after onboarding, What can I make? prompts for items", async () => {
  await openApp({ profile: null });
  expect(screen.getByText("Get tested before giving up gluten")).toBeOnTheScreen();
  await tap("I understand");
  expect(screen.getByRole("radio", { name: "Strict (celiac-level)" })).toBeChecked();
  await tap("Continue");
  await tap("Start cooking");
  await tap("What can I make?");
  expect(screen.getByText("Your pantry is empty")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add pantry items" })).toBeOnTheScreen();
});

test("acceptance 2, scaling: 200 g of flour for 4 is 300 g for 6", async () => {
  await openApp();
  await openRecipe("Fluffy pancakes");
  expect(screen.getByText(/^200 g gluten-free flour/)).toBeOnTheScreen();
  await tap("More servings");
  await tap("More servings");
  expect(screen.getByText(/^300 g gluten-free flour/)).toBeOnTheScreen();
});

test("acceptance 4, dairy-free: a search for cheese gives only dairy-free recipes", async () => {
  await openApp({ profile: { dairyFree: true } });
  await tap("Recipes", "tab");
  await type("Search recipes", "cheese");
  const dairyFree = catalogRecipes()
    .filter((recipe) => recipe.isDairyFree)
    .map((recipe) => recipe.title);
  expect(shownTitles()).toContain("Cashew cheese dip");
  expect(dairyFree).toEqual(expect.arrayContaining(shownTitles()));
});

test("a typed pantry ranks recipes, and is still there after a restart", async () => {
  await openApp();
  await tap("Add pantry items");
  await type("What do you have?", "eggs, rice, butter");
  await tap("Add");
  await restartApp();
  await tap("What can I make?");
  const card = screen.getByRole("button", { name: "Buttered egg rice" });
  expect(card).toHaveTextContent(/Ready now/);
  expect(screen.getAllByTestId("recipe-card")[0]).toHaveTextContent(/Ready now/);
});

test("a line that isn't counted as missing says that it is optional", async () => {
  await openApp();
  await openRecipe("Egg fried rice");
  expect(screen.getByRole("button", { name: /scallions/ })).toHaveTextContent(/Optional/);
});

test("a chip's count is what it gives, and a dead end offers a way out", async () => {
  await openApp();
  await tap("Recipes", "tab");
  const [, count] = screen
    .getByRole("checkbox", { name: /^Hard, / })
    .props.accessibilityLabel.split(", ");
  await tap(/^Hard, /, "checkbox");
  expect(screen.getByText(`${count} recipes`)).toBeOnTheScreen();
  await tap(/^15 min, /, "checkbox");
  expect(screen.getByText("No matches — loosen a filter")).toBeOnTheScreen();
  await tap(/^Any difficulty · \d+ recipes$/);
  expect(screen.getByRole("checkbox", { name: /^15 min, / })).toBeChecked();
  expect(shownTitles()).not.toHaveLength(0);
});

test("a favourite outlives a restart, and follows its recipe into dairy-free", async () => {
  await openApp();
  await openRecipe("Fluffy pancakes");
  await tap("Favourite", "checkbox");
  await switchDiet({ toggleDairy: true });
  expect(screen.getByText("Doesn't fit dairy-free")).toBeOnTheScreen();
  await restartApp();
  await tap("Recipes", "tab");
  await tap("Favourites, 1", "checkbox");
  expect(screen.getByTestId("recipe-card")).toHaveTextContent(/pancakes.*Dairy-free version/i);
});
