export const TAB_ICONS = {
  Home: "house",
  Recipes: "chef-hat",
  Check: "scan-barcode",
  List: "shopping-basket",
  EatOut: "utensils",
};
