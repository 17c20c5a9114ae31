import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

// Enough for the server to read a pack's name.
const LONG_SIDE = 1600;

/** Resolves to `{ uri, width, height }`, or to nothing if the user backs out. */
export const choosePhoto = async () => (await launchImageLibraryAsync()).assets?.[0];

/** Resolves to the address of a small JPEG copy, which also drops the photo's location. */
export async function shrinkPhoto({ uri, width, height }) {
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONG_SIDE)
    editor.resize({ [width > height ? "width" : "height"]: LONG_SIDE });
  const image = await editor.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}
