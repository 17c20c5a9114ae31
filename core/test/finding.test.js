import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buyOneThing,
  findRecipes,
  indexRecipes,
  recipeCountsByLevel,
  suggestLoosening,
} from "../src/index.js";
import { DAIRY_FREE, STRICT, pantryOf, recipeOf, titlesOf } from "./support/recipes.js";

const find = (recipes, query) => findRecipes(indexRecipes(recipes), { profile: STRICT, ...query });
const titles = (recipes, query) => titlesOf(find(recipes, query));
const rice = (title, fields) => recipeOf(title, ["rice"], fields);

test("a time limit is inclusive, and counts resting", () => {
  const recipes = [
    rice("30", { cookMinutes: 25 }),
    rice("31", { cookMinutes: 26 }),
    rice("Chilled", { restMinutes: 60 }),
  ];
  assert.deepEqual(titles(recipes, { maxMinutes: 30 }), ["30"]);
  assert.deepEqual(titles(recipes, { maxMinutes: 31 }), ["30", "31"]);
});

test("an unknown time, difficulty or meal matches only 'any'", () => {
  const recipes = [rice("Import", { prepMinutes: null, cookMinutes: null, difficulty: null })];
  assert.deepEqual(titles(recipes, { maxMinutes: 15 }), []);
  assert.deepEqual(titles(recipes, { difficulties: ["easy", "medium", "hard"] }), []);
  assert.deepEqual(titles(recipes, { meal: "dinner" }), []);
  const unset = { maxMinutes: null, difficulties: [], text: "", maxMissing: null, meal: null };
  assert.equal(find(recipes, unset).results[0].recipe.totalMinutes, null);
});

test("a total stands in only for times that are not given", () => {
  const recipes = [
    rice("Total only", { prepMinutes: null, cookMinutes: null, totalMinutes: 15 }),
    rice("Edited since", { cookMinutes: 40, totalMinutes: 15 }),
  ];
  assert.deepEqual(titles(recipes, { maxMinutes: 15 }), ["Total only"]);
});

test("several difficulties can be chosen", () => {
  const recipes = ["easy", "medium", "hard"].map((difficulty) => rice(difficulty, { difficulty }));
  assert.deepEqual(titles(recipes, { difficulties: ["hard", "easy"] }), ["easy", "hard"]);
});

const RANKED = [
  recipeOf("All", ["rice", "eggs"], { cookMinutes: 50, difficulty: "hard" }),
  recipeOf("Brine", ["water", "salt"], { cookMinutes: 60 }),
  recipeOf("Éclair rice", ["rice", "peas"], { difficulty: "medium" }),
  recipeOf("half", ["rice", "leeks"]),
  recipeOf("A slow half", ["rice", "peas"], { cookMinutes: 30 }),
  recipeOf("Two short", ["rice", "eggs", "peas", "leeks"], { cookMinutes: 0 }),
  recipeOf("A miss", ["peas"]),
];
const pantry = pantryOf("rice", "eggs");

test("recipes rank by match, then fewer missing, then time, then title", () => {
  assert.deepEqual(
    titles([...RANKED].reverse(), { pantry }),
    RANKED.map((recipe) => recipe.title),
  );
});

test("quickest and easiest break their ties by match", () => {
  assert.deepEqual(titles(RANKED, { pantry, sort: "quickest" }).slice(0, 4), [
    "Two short",
    "Éclair rice",
    "half",
    "A miss",
  ]);
  assert.deepEqual(titles(RANKED, { pantry, sort: "easiest" }).slice(-4), [
    "Two short",
    "A miss",
    "Éclair rice",
    "All",
  ]);
});

test("'uses my pantry' needs a match besides staples, and the missing limit is inclusive", () => {
  const leftOut = (query) =>
    titles(RANKED, { pantry }).filter((title) => !titles(RANKED, query).includes(title));
  assert.deepEqual(leftOut({ pantry: [...pantry, { name: "salt" }], usesPantry: true }), [
    "Brine",
    "A miss",
  ]);
  assert.deepEqual(leftOut({ pantry, maxMissing: 1 }), ["Two short"]);
  assert.deepEqual(titles(RANKED, { pantry, maxMissing: 0 }), ["All", "Brine"]);
  assert.deepEqual(titles(RANKED, { usesPantry: true }), []);
});

test("with no pantry, easy dinners lead, unless a search names another title", () => {
  const recipes = [
    rice("Rice cakes", { meals: ["snack"], cookMinutes: 0 }),
    rice("Biryani", { meals: ["dinner"], difficulty: "hard" }),
    recipeOf("Stir-fry", ["rice", "tofu", "peas"], { meals: ["dinner"], cookMinutes: 15 }),
  ];
  assert.deepEqual(titles(recipes, {}), ["Stir-fry", "Biryani", "Rice cakes"]);
  assert.deepEqual(titles(recipes, { text: "rice" }), ["Rice cakes", "Stir-fry", "Biryani"]);
});

const DISHES = [
  recipeOf("Pilaf", ["rice", "butter"]),
  recipeOf("Oil pilaf", ["rice", "olive oil"], { variantOf: "Pilaf" }),
  recipeOf("Fondue", ["gruyere"], { cookMinutes: 30 }),
  recipeOf("Oatmeal", ["regular oats"]),
];

test("a dairy-free version takes its original's place, and its favourite mark", () => {
  assert.deepEqual(titles(DISHES, {}), ["Pilaf", "Fondue"]);
  const favourites = { favouritesOnly: true, favouriteIds: ["Pilaf", "Deleted"] };
  assert.deepEqual(titles(DISHES, favourites), ["Pilaf"]);
  assert.deepEqual(titles(DISHES, { ...favourites, profile: DAIRY_FREE }), ["Oil pilaf"]);
});

test("the profile hides only dishes that pass the filters and have no fitting version", () => {
  const hidden = (query) => find(DISHES, query).counts.hiddenByProfile;
  assert.equal(hidden({}), 1);
  assert.equal(hidden({ profile: DAIRY_FREE }), 2);
  assert.equal(hidden({ profile: DAIRY_FREE, maxMinutes: 15 }), 1);
  assert.deepEqual(recipeCountsByLevel(indexRecipes(DISHES), false), {
    strict: 2,
    moderate: 2,
    relaxed: 3,
  });
});

test("a saved change shows in the next index", () => {
  const saved = { ...DISHES[0], ingredients: recipeOf("", ["couscous"]).ingredients };
  assert.deepEqual(titles([DISHES[0]], {}), ["Pilaf"]);
  assert.deepEqual(titles([saved], {}), []);
});

const loosen = (query, keep) =>
  suggestLoosening(indexRecipes(RANKED), { profile: STRICT, pantry, ...query }, keep);

test("loosening offers the smallest step of each filter that gives results", () => {
  assert.deepEqual(loosen({ maxMinutes: 15, difficulties: ["hard"] }), [
    { filter: "maxMinutes", change: { maxMinutes: 60 }, count: 1 },
    { filter: "difficulties", change: { difficulties: [] }, count: 4 },
  ]);
});

test("when no single step helps, it clears the filters and keeps the search if it can", () => {
  assert.deepEqual(loosen({ text: "brnie", maxMinutes: 15, meal: "soup" }), [
    { filter: "all", change: { maxMinutes: null, meal: null, text: "brine" }, count: 1 },
  ]);
});

test("loosening leaves alone the filters that a screen fixes", () => {
  const filters = (keep) =>
    loosen({ text: "brine", usesPantry: true }, keep).map((one) => one.filter);
  assert.deepEqual(filters(), ["usesPantry", "text"]);
  assert.deepEqual(filters(["usesPantry"]), ["text"]);
});

test("buy one thing counts every recipe that a food completes, within the filters", () => {
  const index = indexRecipes([
    recipeOf("Omelet", ["eggs", "cheddar"]),
    recipeOf("Bake", ["rice", "cheese"]),
    recipeOf("Gratin", ["rice", "cheese", "cheddar"]),
    recipeOf("Oatcakes", ["eggs", "oats"]),
    recipeOf("Gruel", ["oats", "water"]),
    recipeOf("Slow gruel", ["oats"], { cookMinutes: 90 }),
  ]);
  const query = { profile: STRICT, pantry, maxMinutes: 30, maxMissing: 0, usesPantry: true };
  assert.deepEqual(buyOneThing(index, query, 2), [
    { name: "cheddar", shownName: "cheddar", recipeCount: 3 },
    { name: "oats", shownName: "certified gluten-free oats", recipeCount: 2 },
  ]);
});

test("buy one thing favors recipes that use the pantry, and offers no recipe twice over", () => {
  const index = indexRecipes([
    recipeOf("Soft serve", ["bananas"]),
    recipeOf("Pasta frittata", ["eggs", "gluten-free spaghetti or gluten-free pasta"]),
  ]);
  assert.deepEqual(
    buyOneThing(index, { profile: STRICT, pantry }).map((offer) => offer.name),
    ["gluten-free pasta", "banana"],
  );
});
