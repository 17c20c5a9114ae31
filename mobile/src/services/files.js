import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

// Where our exports wait for the share sheet, and where Expo's modules copy what the user picks.
const COPY_FOLDERS = ["Exports", "DocumentPicker", "Camera", "ImagePicker", "ImageManipulator"];

/** Hands a JSON file to the share sheet, from where it can be saved or sent. */
export async function offerFile(name, text) {
  const file = new File(Paths.cache, "Exports", name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

/** Resolves to a file with `size` and `text()`, or to nothing if the user backs out. */
export async function pickFile() {
  const { assets } = await getDocumentAsync();
  return assets && new File(assets[0].uri);
}

export function deleteTemporaryCopies() {
  for (const name of COPY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
