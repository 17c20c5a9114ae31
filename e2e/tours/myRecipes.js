const CAPTION = `Friday night pizza with mushrooms
Makes 2 pizzas

500 g bread flour
7 g yeast
1 tbsp soy sauce
2 tbsp cornmeal
1 tsp Nonna's magic dust

Knead for 10 minutes, then leave in a warm place until it has doubled in size.
Bake until golden.`;

const failed = { id: "1", status: "failed", error: "unreadable" };

export default async function (app, visit) {
  const visitAt = async (text, name) => {
    await app
      .text(text)
      .first()
      .evaluate((node) => node.scrollIntoView());
    await visit(name);
  };

  await app.tap("Recipes", "tab");
  await app.tap("My recipes");
  await visit("my recipes, empty");

  await app.tap("Import from a link");
  await app.type("Recipe link", "abc");
  await app.tap("Import");
  await visit("import, bad link");
  // Answered here, so that the backend fetches nothing.
  let hold;
  const request = new Promise((resolve) => (hold = resolve));
  await app.page.route("**/import", hold);
  await app.type("Recipe link", "https://recipes.example/pizza");
  await app.tap("Import");
  await app.see("Step 1 of 3");
  await visit("import, working");
  await (await request).fulfill({ json: failed });
  await app.see("Couldn't read that page");
  await visit("import, failed");

  await app.tap("Enter manually");
  await visit("manual entry");
  await app.type("Recipe or caption", CAPTION);
  await app.tap("Convert recipe");
  await app.see("Draft");
  await visit("draft");
  await app.type("Servings", "4");
  await visitAt("Instead of soy sauce", "draft, swaps and questions");
  await app.type("Step 2", "Brush with malt vinegar and bake.");
  await visitAt("Method", "draft, steps");
  await visitAt("Optional details", "draft, details");

  await app.tap("Save");
  await app.tap("Save anyway");
  await app.see("Open the original");
  await app.tap("Back");
  await visit("my recipes");
}
