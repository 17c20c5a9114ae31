import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { checkProduct } from "../src/index.js";

// Long enough that one unknown word does not make it unknown by its share alone.
const PLAIN_LIST = "sugar, salt, water, sunflower oil, cocoa, eggs, pepper, onion, garlic, honey";
const checkAfterList = (ending) => checkProduct({ ingredientsText: `${PLAIN_LIST}, ${ending}` });

const HIDDEN_GLUTEN = {
  typos: ["wheet", "barly", "barely", "smeolina", "Weizcnflocken", "wnaet protein"],
  "typos that are words": ["heat protein", "plain flower", "salt extract"],
  "misread letters": ["f1our", "vvheat", "rnalt extract", "bar|ey", "wh\u0435at", "bl\ufffd"],
  markup: ["WHEAT", "_wheat_", "<b>W</b>heat", "bl&eacute;", "𝐰𝐡𝐞𝐚𝐭", "ｗｈｅａｔ", "wheat²"],
  "broken words": ["whe-\nat", "bar ley", "w h e a t", "Ger - ste", "w eat"],
  "lost spaces": ["sugarwheat", "ryeflour", "oatfibre", "maltextract", "2wheat"],
  "lost commas": ["rice\nFlour", "sugar cocoa flour salt", "gluten-free oats sugar flour"],
  "vague words": ["cereals", "flour", "starch", "whole grains", "germ", "coating", "filling 20%"],
  "claims beside a grain": [
    "gluten-free oats, barley",
    "wheat (gluten free)",
    "wheat-free oats",
    "bread with gluten-free sauce",
    "wheat free-range eggs",
  ],
  "hedged claims": [
    "not certified gluten-free oats",
    "almost gluten free oats",
    "oats (no added gluten)",
    "regular or gluten-free pasta",
    "noodles (gluten-free option available)",
    "oats. Gluten free? No",
    "rice. We cannot guarantee that this product is free from nuts or gluten",
    "rice. May not be suitable for coeliacs",
  ],
  "refused claims": [
    "rice. Gluten free ❌",
    "rice. ✗ Gluten free",
    "rice. Gluten-free - No",
    "rice. Gluten free No",
    "rice. Gluten free (no)",
    "rice. Gluten Free: N",
    "rice. Gluten free: false",
    "rice. Gluten: maybe, Nuts: no",
    "riso. Senza glutine: no",
  ],
  "a plant that is not its source": ["cocoa cereal", "rice fortified flour", "grain coffee"],
  "an unknown start of a compound": ["Zorblaxknödel", "Zorblaxbrot"],
  statements: [
    "rice. Free from: nuts, soy, contains: wheat",
    "rice. No nuts, but wheat",
    "no preservatives and wheat",
    "rice. Nuts: No Gluten: Yes",
    "rice. Contains: zorblax",
    "rice. May contain other grains",
  ],
  "rare names": ["trahana", "kadayif", "puffed Kernza", "mugi koji", "Backerbsen", "petit beurre"],
  "unnamed parts": ["wrapper", "dusting", "crunchy bits", "bakery mix"],
  "lists beside a denial": ["rice. Sans gluten, blé sans OGM", "rice. No additives, wheat, egg"],
  brackets: ["sauce (water (wheat), salt", "sauce ((water, barley]))", "bread (potato, rosemary)"],
  "foreign names": [
    "tarwebloem",
    "haver",
    "grâu",
    "farinha",
    "mąka pszenna",
    "vetemjöl",
    "小麦粉",
    "пшеница",
  ],
};

const HIDDEN_MILK = {
  typos: ["mlik", "mi1k", "rnilk", "mi|k", "skimmed mild powder", "Magermllchpulver"],
  claims: ["lactose-free cheese", "dairy-free whey", "not vegan cheese", "rice. Dairy free: no"],
  "lost commas": ["coconut\nMilk", "dairy free chocolate sugar butter", "milk\nFree from nuts"],
  "a plural": ["hazelnuts milk powder", "almonds milk"],
  "refused claims": ["rice. Dairy free ✗", "rice. Milk free No"],
  "rare names": ["mizithra", "brocciu", "AMF", "WPC 80", "SMP", "bleu d'Auvergne", "fiore sardo"],
  "lost nouns": ["skimmed powder", "sweetened condensed", "white chips", "semisweet chips"],
  compounds: [
    "Kräuterbutter",
    "Milchreis",
    "Soja- Milch- und Eiprodukte",
    "Haselnussmilchschokolade",
  ],
  "foreign names": ["melkpoeder", "leite", "mleko", "mjölk", "牛乳"],
};

const HARMLESS = {
  "broken words": ["buck-\nwheat", "Kakao - butter", "zuc - chero"],
  typos: ["lodized salt", "emulsifyer", "Guarkemmehl"],
  "named sources": [
    "corn germ",
    "modified starch (maize)",
    "filling (dates, salt)",
    "cereal (rice)",
  ],
  claims: ["non-GMO gluten-free oats", "rice. Gluten: no", "rice. Contains no wheat or milk"],
  "denied lists": [
    "riz. Sans blé, orge ni seigle.",
    "arroz. Sin trigo, cebada ni centeno.",
    "rice. Free of wheat, barley, rye, milk.",
    "rice. Free from artificial colours, gluten and dairy.",
    "rice. Suitable for vegans and coeliacs.",
    "riso. Senza glutine e senza derivati del latte.",
  ],
  "other warnings": [
    "rice. Made in a dedicated gluten-free facility.",
    "rice. Not suitable for infants under 12 months.",
    "Sorbit. Kann bei übermäßigem Verzehr abführend wirken.",
  ],
  advice: ["rice. Keep away from heat.", "rice. Made in a nut-free facility"],
};

function each(kinds, title, assertion) {
  describe(title, () => {
    for (const [kind, endings] of Object.entries(kinds)) {
      it(kind, () => endings.forEach((ending) => assertion(checkAfterList(ending), ending)));
    }
  });
}

each(HIDDEN_GLUTEN, "gluten is not cleared behind", ({ verdict }, ending) =>
  assert.notEqual(verdict, "none_found", ending),
);
each(HIDDEN_MILK, "milk is not cleared behind", ({ dairy }, ending) =>
  assert.notEqual(dairy, "none_found", ending),
);
each(HARMLESS, "no alarm is raised by harmless", ({ verdict, dairy, unrecognised }, ending) =>
  assert.deepEqual([verdict, dairy, unrecognised], ["none_found", "none_found", []], ending),
);

describe("one unknown ingredient in a long list", () => {
  it("leaves dairy not checked, even on a pack labelled gluten-free", () => {
    assert.equal(checkAfterList("zorblax. Gluten free.").dairyAdvice, "unknown");
    assert.equal(checkAfterList("zorblax, whey.").dairyAdvice, "contains");
    assert.equal(checkAfterList("dates.").dairyAdvice, "none_found");
  });

  it("gives no verdict when it is one of the first four", () => {
    const ingredientsText = "water, zorblax, rice, sugar, salt, cocoa, honey, dates, figs, limes.";
    const { verdict, dairy } = checkProduct({ ingredientsText });
    assert.deepEqual([verdict, dairy], ["unknown", "unknown"]);
  });
});

describe("no gluten is found, yet the advice is not fine,", () => {
  it("when one ingredient of a long list is unknown, unless the pack is labelled", () => {
    for (const ending of ["zorblax", "almond zorblax"]) {
      const { verdict, evidence } = checkAfterList(`${ending}.`);
      assert.deepEqual([verdict, evidence], ["none_found", "unrecognised"], ending);
    }
    assert.equal(checkAfterList("zorblax dates.").evidence, "none");
    assert.equal(checkAfterList("zorblax. Gluten free.").evidence, "none");
  });

  it("when an ingredient may be made with wheat", () => {
    for (const ending of ["binder", "hydrolyzed protein", "fried onions", "crispy rice"]) {
      assert.equal(checkAfterList(ending).evidence, "varies", ending);
    }
    assert.equal(checkAfterList("thickener: guar gum").evidence, "none");
  });
});

it("parts a list with no commas at its tabs, bullets and wide gaps", () => {
  for (const gap of ["\t", " * ", " ● ", "  "]) {
    const ingredientsText = ["rice", "flour", "salt"].join(gap);
    assert.equal(checkProduct({ ingredientsText }).verdict, "likely_gluten", ingredientsText);
  }
  assert.equal(checkProduct({ ingredientsText: "Rice  flour" }).verdict, "none_found");
});

it("takes a part of a list for a cut-off one", () => {
  for (const ingredientsText of [
    ", salt, yeast, sugar.",
    "and salt, yeast, sugar.",
    "Filling: apples, sugar, cinnamon.",
    "Main ingredients: chicken, rice, peas",
    "Sugar, salt, and other ingredients",
    "Sugar, salt, oil. See pack for full list",
    "Sugar, salt, oil . . .",
    "Sugar, salt, ???, oil",
    "Sucre, sel, huile Voir plus",
  ]) {
    assert.equal(checkProduct({ ingredientsText }).unknownBecause, "cut_off", ingredientsText);
  }
});

it("takes the name of a dish for no ingredient list", () => {
  const verdictOf = (ingredientsText) => checkProduct({ ingredientsText }).verdict;
  for (const name of ["Korean chicken", "Cod bites", "Fried fish", "Lemon drizzle"]) {
    assert.equal(verdictOf(name), "unknown", name);
  }
  for (const name of ["Dry roasted peanuts", "Date paste", "Smoked salmon", "Pineapple rings"]) {
    assert.equal(verdictOf(name), "none_found", name);
  }
});
