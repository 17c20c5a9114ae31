const hint =
  "Get close to a few packs, with their names upright and well lit. It reads English labels, so it misses loose produce.";

export default {
  title: "Snap pantry",
  hint,
  take: "Take photo",
  retake: "Take another photo",
  choose: "Choose a photo",
  byHand: "Add manually",
  whyCamera: "Snap pantry needs the camera to read the packs on your shelves.",
  reading: "Reading the labels",
  notKept: "The photo is read on the app's own server, and isn't kept.",
  offline: {
    title: "Photo add needs a connection",
    text: "The server didn't answer. Nothing has been saved.",
  },
  unreadable: { title: "Couldn't use that photo", text: "Try again, or choose another one." },
  nothing: { title: "No foods found", text: hint },
  found: "Found in your photo",
  checkThem:
    "Untick anything that was misread. A photo reads names, not ingredients, so it checks nothing for gluten.",
  owned: "Already in your pantry",
  confirm_zero: "Nothing to add",
  confirm_one: "Add 1 item",
  confirm_other: "Add {{count}} items",
};
