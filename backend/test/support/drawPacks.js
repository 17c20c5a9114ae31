import { createRequire } from "node:module";
import sharp from "sharp";

const FONT = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf",
);
const PACK = { width: 440, height: 520 };
const GAP = 60;
const COLOURS = ["#f6e7b4", "#d8ecd2", "#f7d9cf", "#d6e4f5"];

const rectangle = (size, background) => sharp({ create: { ...size, channels: 3, background } });

function drawPack(pack, index) {
  const { name, smallPrint = "" } = typeof pack === "string" ? { name: pack } : pack;
  const text = {
    text: `<span size="56pt">${name}</span>\n\n<span size="22pt">${smallPrint}</span>`,
    font: "Figtree Bold",
    fontfile: FONT,
    width: PACK.width - 40,
    align: "centre",
    rgba: true,
  };
  return rectangle(PACK, COLOURS[index % COLOURS.length])
    .composite([{ input: { text } }])
    .png()
    .toBuffer();
}

/** A JPEG of packs on shelves, three to a shelf. A pack is its name, or `{ name, smallPrint }`. */
export async function drawPacks(packs) {
  const left = (column) => GAP + column * (PACK.width + GAP);
  const top = (row) => GAP + row * (PACK.height + GAP);
  const fronts = await Promise.all(packs.map(drawPack));
  const size = { width: left(Math.min(packs.length, 3)), height: top(Math.ceil(packs.length / 3)) };
  return rectangle(size, "#6b5440")
    .composite(
      fronts.map((input, at) => ({ input, left: left(at % 3), top: top(Math.floor(at / 3)) })),
    )
    .jpeg()
    .toBuffer();
}
