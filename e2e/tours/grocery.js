const DINNERS = ["Buttered egg rice", "Fluffy pancakes"];

export default async function (app, visit) {
  await app.tap("List", "tab");
  await app.see("Your list is empty");
  await visit("empty list");
  await app.type(
    "Add to the list",
    "2 kg potatoes, rolled oats, soy sauce, 2 large lemons, zorblax",
  );
  await app.tap("Add");
  await app.see("5 added");
  for (const title of DINNERS) {
    await app.openRecipe(title);
    await app.tap("Add missing to list");
    if (title === DINNERS[0]) await visit("recipe added to the list");
    await app.tap("Back");
  }
  await app.tap("List", "tab");
  await visit("list with no store");
  await app.tap("Stores");
  await app.see("No stores yet");
  await visit("no stores");
  await app.tap("Add a store");
  await app.tap("Save");
  await app.see("Type the store's name.");
  await visit("store with an error");
  await app.type("Store name", "Farmers' market");
  await app.tap("Save");
  await app.see("Nothing on the list");
  await visit("stores");
  await app.tap("Back");
  await app.tap("Assign stores");
  await app.tap("potatoes at Farmers' market", "radio");
  await visit("assigning stores");
  await app.tap("Back");
  await app.switchDiet({ toggleDairy: true });
  await app.tap("2 kg potatoes", "checkbox");
  await visit("list by store");
  await app.tap("By recipe", "radio");
  await visit("list by recipe");
  await app.tap("Edit butter");
  await visit("list item");
  await app.tap("Gluten and dairy advice");
  await visit("advice on a list item");
  await app.tap("Close");
  await app.tap("Back");
  await app.tap("Start shopping");
  await app.see(/in the basket$/);
  await visit("shopping");
  await app.tap("Back");
  await app.control("Delete checked").scrollIntoViewIfNeeded();
  await visit("end of the list");
}
