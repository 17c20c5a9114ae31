export default {
  title: "Your kitchen",
  tabs: { Home: "Home", Recipes: "Recipes", Check: "Check", List: "List", EatOut: "Eat out" },
  tiles: { Recipes: "Recipes", List: "Grocery list", EatOut: "Eat out", Check: "Check a product" },
  ready_one: "1 recipe is ready now",
  ready_other: "{{count}} recipes are ready now",
  matching_zero: "Cook with what you have",
  matching_one: "1 recipe uses your pantry",
  matching_other: "{{count}} recipes use your pantry",
  pantryPrompt: "We'll find dinner in what you have",
  import: { label: "Import a recipe", detail: "Any link, converted for your diet" },
  tip: "Today's tip",
};
