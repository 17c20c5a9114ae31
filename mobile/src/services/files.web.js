import { getDocumentAsync } from "expo-document-picker";

export async function offerFile(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
}

export const pickFile = async () => (await getDocumentAsync({ base64: false })).assets?.[0].file;

/** A browser makes no copies. */
export function deleteTemporaryCopies() {}
