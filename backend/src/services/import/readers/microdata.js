import { textOf } from "../flattenPage.js";

const scopeType = ({ attributes }) => attributes.itemtype ?? attributes.typeof;
const isRecipeScope = (element) => /(^|[/:])recipe\s*$/i.test(scopeType(element) ?? "");

function propertiesOf({ attributes }) {
  const names = (attributes.itemprop ?? attributes.property)?.toLowerCase().split(/\s+/) ?? [];
  return names.map((name) => name.replace(/^(schema|v):/, ""));
}

/** Each recipe's own elements by property: an author's or a review's `name` is not the title. */
function recipeScopes(page) {
  const scopeInside = new Map();
  const recipes = new Map();
  for (const element of page.elements) {
    const scope = scopeInside.get(element.parent);
    const opensScope = "itemscope" in element.attributes || scopeType(element);
    scopeInside.set(element, opensScope ? element : scope);
    if (opensScope && isRecipeScope(element)) recipes.set(element, new Map());
    const properties = recipes.get(scope);
    for (const name of properties ? propertiesOf(element) : []) {
      if (!properties.has(name)) properties.set(name, []);
      const elements = properties.get(name);
      const isNested = element.start < elements.at(-1)?.end;
      if (!isNested) elements.push(element);
    }
  }
  return [...recipes.values()];
}

function readScope(page, properties) {
  const valueOf = (element) =>
    element.attributes.content || element.attributes.datetime || textOf(page, element);
  const texts = (...names) =>
    (names.map((name) => properties.get(name)).find(Boolean) ?? []).map(valueOf).filter(Boolean);
  return {
    title: texts("name", "headline")[0],
    ingredients: texts("recipeingredient", "ingredients", "ingredient"),
    steps: texts("recipeinstructions", "instructions", "step"),
    yields: texts("recipeyield", "yield"),
    prepTime: texts("preptime")[0],
    cookTime: texts("cooktime")[0],
    totalTime: texts("totaltime")[0],
  };
}

/** Reads schema.org microdata and RDFa. */
export function readMicrodata({ page }) {
  const recipes = recipeScopes(page()).map((properties) => readScope(page(), properties));
  return recipes.find((recipe) => recipe.ingredients.length > 0) ?? recipes[0] ?? null;
}
