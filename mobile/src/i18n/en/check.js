export default {
  title: "Check a product",
  mode: "How to check",
  modes: { search: "Search", label: "Paste a label" },
  search: "Ingredient, product or barcode",
  oftenAsked: "Try one",
  examples: [
    "soy sauce",
    "oats",
    "buckwheat",
    "malt vinegar",
    "stock cube",
    "couscous",
    "maltodextrin",
    "ghee",
  ],
  didYouMean: "Did you mean",
  unknownName:
    "“{{name}}” isn't an ingredient that we know, so it hasn't been checked for gluten or dairy. Read the pack or ask the maker.",
  label: {
    field: "Label text",
    hint: "Include any “Contains” or “May contain” lines. Reads English, French, German, Spanish, Italian and Norwegian, offline.",
    clear: "Clear the label",
  },
};
