import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { MAX_LABEL_LENGTH, checkProduct } from "../src/index.js";

const check = (ingredientsText, tags) => checkProduct({ ingredientsText, ...tags });
const LABELLED = { labelTags: ["en:no-gluten"] };

function marked(text, concern = "gluten") {
  return check(text)
    .highlights.filter((each) => each.concern === concern && each.level !== "note")
    .map(({ start, end }) => text.slice(start, end));
}

function gives(field, expected, texts) {
  for (const text of texts) {
    it(`${JSON.stringify(text)} gives ${expected}`, () =>
      assert.equal(check(text)[field], expected));
  }
}

describe("the gluten verdict", () => {
  gives("verdict", "likely_gluten", [
    ..."wheat barley rye triticale malt spelt semolina couscous".split(" "),
    "durum semolina, water",
    "malted milk, sugar",
    "sugar, cocoa. Contains: wheat",
    "wheat glucose syrup, pectin",
    "gluten-free wheat starch, water",
    "gluten-free barley, water",
    "gluten-free pasta, breadcrumbs",
    "flour (iron, niacin), water",
    "pasta (egg, water), tomatoes",
    "couscous (corn, rice)",
    "sauce (water, stock [salt, extract {barley}]), rice",
  ]);
  gives("verdict", "may_contain", [
    "rice. May contain other gluten cereals",
    "rice. Made on shared equipment with wheat.",
    "rice. Wheat and soy may be present.",
    "rolled oats, honey",
  ]);
  gives("verdict", "none_found", [
    "buckwheat flour, maltodextrin",
    "farine de blé noir, sel",
    "glutinous rice, maltitol",
    "rice, salt. Wheat-free.",
    "gluten-free oats, honey",
    "oats (gluten free), honey",
    "oats, honey. Certified gluten free.",
    "pasta (corn flour, rice flour), tomatoes",
    "fish, batter (potato starch, water, salt)",
  ]);
});

describe("the dairy verdict", () => {
  gives("dairy", "contains", [
    "sugar, cocoa. Contains: milk",
    "lactose-free milk",
    "rice, ghee",
    "non-dairy creamer (corn syrup, sodium caseinate)",
    "sugar, cocoa. Contains soy milk",
    "ice cream (almond, vanilla)",
  ]);
  gives("dairy", "may_contain", [
    "sugar, cocoa. May contain milk.",
    "sugar, cocoa. May contain nuts milk",
    "dates, dark chocolate",
    "dates, caramel",
  ]);
  gives("dairy", "none_found", [
    "coconut milk, cocoa butter, lactic acid",
    "eggs, butter beans, peanut butter, cream of tartar",
    "water, sugar, colour: caramel",
    "rice, pesto (basil, olive oil, cashews, salt)",
    "water, almonds, salt, free from gluten and dairy",
  ]);
  gives("dairy", "unknown", ["", "zorblax, salt"]);

  it("never changes the gluten verdict", () => {
    assert.equal(check("milk, cream, salt").verdict, "none_found");
  });
});

describe("why a text is unknown", () => {
  gives("verdict", "unknown", [" "]);
  gives("unknownBecause", "blank", [" ", "", null, undefined]);
  gives("unknownBecause", "placeholder", [
    "n/a",
    "Ingredients:",
    "see pack",
    "Gluten free",
    "Contains: egg",
    "Allergens: egg, soy",
    "Tomato soup",
    "Energy 200kcal, Fat 3g, Sugars 4g, Protein 2g, Salt 1g",
    "Store in a cool dry place. Add water.",
  ]);
  gives("unknownBecause", "cut_off", [
    "sugar, salt,",
    "sugar, salt and",
    "sugar, salt…",
    "sugar, ... salt.",
    "sugar, salt, etc.",
    "sugar, filling (dates, salt",
    "dates, salt), sugar.",
    "sugar, salt, rice, eggs, water, cocoa, honey, dates, pepper, emulsif",
  ]);
  gives("unknownBecause", "unrecognised", ["rice, zorblax, salt", "砂糖、食塩"]);

  it("takes a length at which databases cut their text for a cut", () => {
    const reasonAt = (length) => check("rice, salt.".padStart(length)).unknownBecause;
    const reasons = [253, 254, 255, 256, 257].map(reasonAt);
    assert.deepEqual(reasons, [null, "cut_off", "cut_off", "cut_off", null]);
  });

  it("lets a database record end in a comma", () => {
    assert.equal(check("sugar, salt,", { allergenTags: [] }).verdict, "none_found");
  });

  it("reads up to the limit and refuses more", () => {
    const text = "rice, wheat".padStart(MAX_LABEL_LENGTH);
    assert.equal(check(text).verdict, "likely_gluten");
    const { verdict, dairy, unknownBecause } = check(` ${text}`);
    assert.deepEqual([verdict, dairy, unknownBecause], ["unknown", "unknown", "too_long"]);
  });
});

describe("tags", () => {
  for (const [tags, verdict, dairy] of [
    [{ allergenTags: ["en:gluten"] }, "likely_gluten", "none_found"],
    [{ allergenTags: ["gluten", "en:milk"] }, "likely_gluten", "contains"],
    [{ allergenTags: ["de:Gerstenmalz"] }, "likely_gluten", "none_found"],
    [{ allergenTags: ["nl:tarwe"] }, "unknown", "none_found"],
    [{ allergenTags: ["en:nuts"] }, "none_found", "none_found"],
    [{ tracesTags: ["en:gluten", "en:milk"] }, "may_contain", "may_contain"],
  ]) {
    it(`${JSON.stringify(tags)} gives ${verdict}, and ${dairy} for dairy`, () => {
      const result = check("sugar, salt", tags);
      assert.deepEqual([result.verdict, result.dairy], [verdict, dairy]);
    });
  }

  it("puts likely gluten before may contain, and that before unknown", () => {
    const tracesTags = ["en:gluten"];
    assert.equal(check("rye, zorblax", { tracesTags }).verdict, "likely_gluten");
    assert.equal(check("zorblax", { tracesTags }).verdict, "may_contain");
  });

  it("lets a gluten-free label settle oats and an unnamed starch", () => {
    const { verdict, labelConflict } = check("oats, starch, salt", LABELLED);
    assert.deepEqual([verdict, labelConflict], ["none_found", false]);
  });

  it("shows the conflict when a gluten-free label meets evidence", () => {
    for (const text of ["rice, barley malt", "rice. May contain wheat."]) {
      const { verdict, labelConflict } = check(text, LABELLED);
      assert.deepEqual([verdict, labelConflict], [check(text).verdict, true]);
    }
  });

  it("does not let a gluten-free label stand in for the text", () => {
    assert.equal(check("", LABELLED).verdict, "unknown");
    assert.equal(check("cukier, woda", LABELLED).verdict, "unknown");
  });
});

describe("highlights", () => {
  for (const [text, words, concern] of [
    ["Wheatflour, sugar", ["Wheatflour"]],
    ["_wheat_ starch", ["wheat_ starch"]],
    ["rice, barley malt, salt", ["barley malt"]],
    ["🍪 sucre, farine de blé, œufs", ["farine de blé"]],
    ["Zucker, Salz, Wei-\nzenmehl", ["Wei-\nzenmehl"]],
    ["coconut milk, whey, rye", ["whey"], "dairy"],
  ]) {
    it(`marks ${JSON.stringify(text)}`, () => assert.deepEqual(marked(text, concern), words));
  }

  it("explains why wheat glucose syrup is flagged", () => {
    const reasonFor = (text) => check(text).highlights[0].reason;
    assert.notEqual(reasonFor("wheat glucose syrup"), reasonFor("wheat"));
  });

  it("lists the words that it did not read, as written", () => {
    assert.deepEqual(check("Zorblax dates, salt, sugar").unrecognised, ["Zorblax"]);
  });
});
