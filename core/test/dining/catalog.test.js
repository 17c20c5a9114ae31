import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";
import { z } from "zod/v3";
import findings from "../../data/dining/findings.json" with { type: "json" };
import generalTips from "../../data/dining/tips.json" with { type: "json" };
import { catalogRestaurants } from "../../src/dining/catalog.js";
import { CHAIN_FILES } from "../../src/dining/files.js";
import { MENU_RATINGS, STRICTNESS_LEVELS } from "../../src/index.js";

const text = z.string().min(1);
const texts = z.array(text).nonempty();
const AUDIENCES = ["everyone", "traces", "belowStrict", "dairyFree", ...STRICTNESS_LEVELS];
const tipsSchema = z.record(z.enum(AUDIENCES), texts);

// A kitchen finding alone would rate a dish without saying what is in it.
const isAboutRecipe = (id) =>
  id === "no_gluten" || !["shared_kitchen", "cross_contact"].includes(findings[id].evidence);

const groupSchema = z.strictObject({
  findings: z
    .array(z.enum(Object.keys(findings)))
    .refine((ids) => ids.filter(isAboutRecipe).length === 1, "needs one recipe finding"),
  note: text.optional(),
  itemsByDairy: z.record(z.enum(["contains", "may_contain", "none_found", "unknown"]), texts),
});

const chainSchema = z.strictObject({
  id: z.string().regex(/^[a-z-]+$/),
  name: text,
  otherNames: texts.optional(),
  art: text,
  country: z.enum(["US", "UK"]),
  factsDate: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/),
  guideUrl: z.string().url().startsWith("https://").nullable(),
  tips: tipsSchema.refine((tips) => tips.everyone, "needs a tip for everyone"),
  menu: z.array(groupSchema),
});

const items = catalogRestaurants().flatMap((chain) =>
  chain.menuItems.map((item) => ({ ...item, label: `${chain.name}: ${item.name}` })),
);

test("every chain's file is bundled, and holds evidence but no rating", () => {
  const files = readdirSync(new URL("../../data/restaurants", import.meta.url));
  assert.deepEqual(
    CHAIN_FILES.map(({ id }) => `${id}.json`),
    files.filter((file) => file.endsWith(".json")).sort(),
  );
  for (const chain of CHAIN_FILES)
    assert.deepEqual(chainSchema.safeParse(chain).error?.issues, undefined, chain.id);
  assert.ok(z.record(tipsSchema).safeParse(generalTips).success);
});

test("every chain has tips and at least six distinct items, each with a reason", () => {
  for (const { id, tips, menuItems } of catalogRestaurants()) {
    assert.ok(texts.safeParse(tips).success, id);
    assert.ok(menuItems.length >= 6, id);
    assert.equal(new Set(menuItems.map(({ name }) => name)).size, menuItems.length, id);
  }
  for (const { label, note } of items) assert.match(note, /^[A-Z].+\.$/, label);
});

test("no item with a gluten ingredient is rated better than Avoid", () => {
  const withGluten = items.filter((item) => item.findings.some((id) => id.startsWith("gluten")));
  assert.ok(withGluten.length > 200);
  for (const { label, riskByStrictness } of withGluten)
    assert.deepEqual(Object.values(riskByStrictness), ["avoid", "avoid", "avoid"], label);
});

test("an item named after a wheat food is Avoid, unless its name rules that out", () => {
  const wheatFood =
    /bun\b|bread|bagel|croissant|biscuit|donut|flour|malt|crouton|cookie|pasta|cake/i;
  const ruledOut = /gluten.f|\bGF\b|no bun|no bread|without croutons|cauliflower/i;
  const named = items.filter(({ name }) => wheatFood.test(name) && !ruledOut.test(name));
  assert.ok(named.length > 40);
  for (const { label, riskByStrictness } of named)
    assert.equal(riskByStrictness.relaxed, "avoid", label);
});

test("no stricter level is rated more kindly", () => {
  for (const { label, riskByStrictness } of items) {
    const [strict, moderate, relaxed] = STRICTNESS_LEVELS.map((level) =>
      MENU_RATINGS.indexOf(riskByStrictness[level]),
    );
    assert.ok(strict >= moderate && moderate >= relaxed && relaxed >= 0, label);
  }
});

test("every Ask has a question, and no other rating has one", () => {
  for (const { label, riskByStrictness, questionsByStrictness } of items) {
    for (const level of STRICTNESS_LEVELS) {
      const hasQuestion = questionsByStrictness[level].length > 0;
      assert.equal(hasQuestion, riskByStrictness[level] === "ask", `${label} at ${level}`);
    }
  }
});

test("no reason or tip calls a food safe", () => {
  assert.doesNotMatch(JSON.stringify([CHAIN_FILES, findings, generalTips]), /\bsafe(ly)?\b/i);
});
