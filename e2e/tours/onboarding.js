export const options = { profile: null };

export default async function (app, visit) {
  await visit("disclaimer");
  await app.tap("I understand");
  await app.see("What brings you here?");
  await visit("reason and level");
  await app.text("Fries from a shared fryer").scrollIntoViewIfNeeded();
  await visit("level comparison");
  await app.tap("Continue");
  await app.see("Do you avoid dairy too?");
  await visit("dairy");
}
