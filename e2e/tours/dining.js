export default async function (app, visit) {
  await app.tap("Eat out", "tab");
  await app.see("Burger King");
  await visit("Eat out");
  await app.tap(/^Safe spots/);
  await visit("no safe spots");
  await app.tap("Back");
  await app.type("Search chains", "chickfila");
  await app.tap(/^Chick-fil-A/);
  await visit("restaurant");
  await app.tap("Ordering tips", "radio");
  await visit("ordering tips");
  await app.tap("Back");

  await app.type("Search chains", "dominos");
  await app.tap(/^Domino's/);
  await app.tap("Save as safe spot");
  await app.tap("Save");
  await app.see(/^Choose a rating/);
  await visit("safe spot with no rating");
  await app.tap("3 out of 5", "radio");
  await app.tap("Save");
  await app.see(/^Your safe spot/);
  await visit("restaurant with nothing to order");
  await app.tap("Back");

  await app.type("Search chains", "The corner café");
  await visit("no such chain");
  await app.tap("Tips for any restaurant");
  await visit("dining tips");
  await app.tap("Back");
  await app.tap("Save as safe spot");
  await app.tap("5 out of 5", "radio");
  await app.type("Note", "Separate toaster, and the cook changed gloves without being asked.");
  await visit("safe spot");
  await app.tap("Save");
  await app.tap("Clear search");
  await app.tap(/^Safe spots/);
  await visit("safe spots");
  await app.tap("Back");

  await app.switchDiet({ level: "Moderate", toggleDairy: true });
  await visit("Eat out without dairy");
  await app.type("Search chains", "cheesecake");
  await app.tap(/^The Cheesecake Factory/);
  await visit("restaurant without dairy");
}
