import { ANY_CAMERA } from "../support/fakeCamera.js";

export const options = { browser: ANY_CAMERA };

export default async function (app, visit) {
  await app.tap("Settings");
  await app.see("Reminders");
  await visit("Settings");
  await app.tap(/^Strictness/);
  await visit("profile");
  await app.tap("Back");
  await app.tap(/^Free plan/);
  await visit("paywall");
  await app.tap("Start free trial");
  await app.tap(/^Sign in/);
  await app.tap("Sign in");
  await app.see("Type your password.");
  await visit("sign-in");
  await app.tap("Back");
  await app.tap(/^Disclaimer/);
  await visit("disclaimer");
  await app.tap("Back");
  await app.pickFile("Restore from a file", {
    name: "notes.txt",
    mimeType: "text/plain",
    buffer: Buffer.from("eggs"),
  });
  await app.see("Nothing was changed");
  await visit("a refused file");

  const items = [{ name: "rice" }, { name: "honey" }];
  await app.page.route("**/media", (route) => route.fulfill({ json: { items } }));
  await app.tap("Back");
  await app.tap(/^Add pantry items/);
  await app.tap("Snap pantry");
  await app.page.waitForFunction(() => document.querySelector("video")?.readyState === 4);
  await visit("Snap pantry");
  await app.tap("Take photo");
  await app.see("Found in your photo");
  await visit("detected foods");
}
