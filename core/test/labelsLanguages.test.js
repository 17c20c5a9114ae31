import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { checkProduct } from "../src/index.js";

const GLUTEN = "likely_gluten";
const MILK = "contains";
const MAY = "may_contain";
const NONE = "none_found";
const UNKNOWN = "unknown";

const CASES = {
  English: [
    ["Romaine, toasted khobez, pepper jack", GLUTEN, MILK],
    ["Eggs, spinach, Oaxaca", NONE, MAY],
    ["Jack mackerel, Swiss chard, protective ice glaze", NONE, NONE],
    ["Bovine hide collagen peptides, hyaluronic acid, MCT oil", NONE, NONE],
    ["ENRICHED FLOUR (NIACIN, IRON), WATER, WHEY", GLUTEN, MILK],
    ["Corn, sugar, malt flavouring", GLUTEN, NONE],
    ["Potatoes, oil. Made in a factory that handles wheat and milk.", MAY, MAY],
    ["Water, modified starch (corn), contains 2% or less of: soy milk, salt", NONE, NONE],
    ["Rice flakes, mild chili, quinoa grains. Suitable for coeliacs.", NONE, NONE],
    ["Dates, cashews. Free from: gluten, milk, contains: nuts", NONE, NONE],
  ],
  French: [
    ["Thon, feuille de brick, Kiri", GLUTEN, MILK],
    ["Endives, noix, bleu 5%", NONE, MAY],
    ["Lait d'amande et de vache, sucre", NONE, MAY],
    ["Choux de Bruxelles, fonds d'artichauts, pavot bleu, ananas dans son jus", NONE, NONE],
    ["Farine de BLÉ, beurre, sucre", GLUTEN, MILK],
    ["Farine, eau, sel", GLUTEN, NONE],
    ["Pâte (eau, sel, huile), pommes", GLUTEN, NONE],
    ["Sucre, cacao. Traces éventuelles de gluten et de lait.", MAY, MAY],
    ["Lait de coco, fécule de pomme de terre, pâte d'amande", NONE, NONE],
    ["Flocons d'avoine sans gluten, miel. Ne contient pas de lait.", NONE, NONE],
    ["Fromage à pâte molle, noix", NONE, MILK],
  ],
  German: [
    ["Ruchmehl, Wasser, Hefe, Bergkas", GLUTEN, MILK],
    ["Putenoberkeulenfleisch, Rüebli, Käferbohnen, Erlenrauch", NONE, NONE],
    ["Hering, Salz. Kann Gräten enthalten.", NONE, NONE],
    ["Weizenvollkornmehl, Wasser, Magermilchpulver", GLUTEN, MILK],
    ["ROGGENFLOCKEN, Buchweizen", GLUTEN, NONE],
    ["Hartweizengriess, Wasser", GLUTEN, NONE],
    ["Reis- und Dinkelmehl, Salz", GLUTEN, NONE],
    ["Vollkornflocken, Rosinen", MAY, NONE],
    ["Zucker, Kakao. Kann Spuren von Weizen und Milch enthalten.", MAY, MAY],
    ["Buchweizenmehl, Olivenöl, Kakaobutter, Milchsäure, Johannisbrotkernmehl", NONE, NONE],
    ["Glutenfreie Haferflocken, Kokosmilch, Holunderbeersaft", NONE, NONE],
    ["Ziegenfrischkäse, Kräuter", NONE, MILK],
  ],
  Spanish: [
    ["Jamón, picos camperos, rulo de cabra", GLUTEN, MILK],
    ["Pluma de cerdo, mermelada casera, sal. Puede contener restos de hueso.", NONE, NONE],
    ["Harina de trigo, azúcar, leche entera", GLUTEN, MILK],
    ["Masa, tomate, aceite de oliva", GLUTEN, NONE],
    ["Espinacas, besamel", GLUTEN, MILK],
    ["Azúcar, almendras. Puede contener trazas de gluten y leche.", MAY, MAY],
    ["Arroz, sal marina. No apto para celíacos.", MAY, NONE],
    ["Trigo sarraceno, manteca de cacao, leche de coco. Sin gluten.", NONE, NONE],
  ],
  Italian: [
    ["Eliche, pomodoro, bufala", GLUTEN, MAY],
    ["Calamari, scampi, oli puri, fesa di tacchino", NONE, NONE],
    ["Semola di grano duro, acqua", GLUTEN, NONE],
    ["Farina 00, burro, zucchero", GLUTEN, MILK],
    ["Zucchero, nocciole. Può contenere tracce di frumento e latte.", MAY, MAY],
    ["Farina di grano saraceno, farina mais, burro di cacao, lievito di birra", NONE, NONE],
    ["Mele, pesche. Senza glutine e senza latte.", NONE, NONE],
  ],
  Norwegian: [
    ["Sammalt hvetemel, vann, skummetmelkpulver", GLUTEN, MILK],
    ["Byggryn, vann, salt", GLUTEN, NONE],
    ["Havregryn, rosiner. Kan inneholde spor av melk.", MAY, MAY],
    ["Poteter, rapsolje, maisstivelse, kokosmelk, melkesyre", NONE, NONE],
  ],
  "languages that are not read": [
    ["Tarwebloem, suiker, water, melkpoeder", UNKNOWN, UNKNOWN],
    ["Água, sal, tomate, bolacha, aroma, vinagre, canela", UNKNOWN, UNKNOWN],
    ["Mąka pszenna, cukier, mleko", UNKNOWN, UNKNOWN],
    ["Socker, salt, vatten, kakao, paprika", UNKNOWN, UNKNOWN],
    ["小麦粉、砂糖、食塩", UNKNOWN, UNKNOWN],
    ["Мука, сахар, соль", UNKNOWN, UNKNOWN],
  ],
};

for (const [language, cases] of Object.entries(CASES)) {
  describe(`labels in ${language}`, () => {
    for (const [ingredientsText, ...expected] of cases) {
      it(ingredientsText, () => {
        const { verdict, dairy } = checkProduct({ ingredientsText });
        assert.deepEqual([verdict, dairy], expected);
      });
    }
  });
}
