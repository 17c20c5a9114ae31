export default {
  title: "Your kitchen",
  tabs: { Home: "Home", Recipes: "Recipes", Check: "Check", List: "List", EatOut: "Eat out" },
  tiles: { Recipes: "Recipes", List: "Grocery list", EatOut: "Eat out", Check: "Check a product" },
  ready_one: "1 recipe is ready now",
  ready_other: "{{count}} recipes are ready now",
  matching_zero: "Cook with what you have",
  matching_one: "1 recipe uses your pantry",
  matching_other: "{{count}} recipes use your pantry",
  pantryPrompt: "Tell us what you have, and we'll find dinner.",
  tip: "Today's tip",
};
