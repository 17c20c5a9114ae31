import { draftRecipe } from "@companion/core";
import { tap, type } from "./app.js";
import { api } from "./fakeApi.js";
import { storage } from "./fakeSqlite.js";

export const LINK = "https://recipes.example/pancakes";

/** The backend's reply for a job. */
export const jobReply = (status, fields) => ({
  body: { id: "1", url: LINK, status, error: null, draftRecipe: null, ...fields },
});

export function readyReply(changes) {
  const page = {
    sourceUrl: LINK,
    title: "Weekend pancakes",
    yieldText: "Serves 4",
    ingredients: ["200 g plain flour", "2 eggs", "300 ml milk"],
    steps: ["Whisk everything together.", "Fry in a hot pan."],
    ...changes,
  };
  return jobReply("ready", { draftRecipe: draftRecipe(page, { strictness: "strict" }) });
}

export async function openMyRecipes() {
  await tap("Recipes", "tab");
  await tap("My recipes");
}

/** Starts from My recipes. Without a `reply` the backend is down. */
export async function importLink(reply, pasted = LINK) {
  if (reply) api.on("POST /import", reply);
  await tap("Import from a link");
  await type("Recipe link", pasted);
  await tap("Import");
}

export const storedRecipes = () => storage.rows("SELECT * FROM recipes");
