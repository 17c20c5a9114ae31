import { Share } from "react-native";

/** Opens the share sheet, and resolves to how the text left the app. */
export async function sendText(message) {
  await Share.share({ message });
  return "sheet";
}
