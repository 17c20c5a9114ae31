import { screen } from "@testing-library/react-native";
import { openApp, restartApp, settle, tap, type } from "./app.js";

export async function addToList(text) {
  await type("Add to the list", text);
  await tap("Add");
  await settle();
}

/** Starts the app on the list, and types `text` into it. */
export async function openList(text, options) {
  await openApp(options);
  await tap("List", "tab");
  await addToList(text);
}

export async function restartOnList() {
  await restartApp();
  await tap("List", "tab");
}

function textOf(node) {
  if (typeof node === "string") return node;
  const parts = node.children.map(textOf).filter(Boolean);
  return parts.join(node.type === "Text" ? "" : " | ");
}

/** The text of each row, with " | " between its lines. Sorted, as recycled rows are in any order. */
export const shownRows = (state) => screen.queryAllByRole("checkbox", state).map(textOf).sort();
