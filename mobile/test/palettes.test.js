import { palettes } from "../src/theme/palettes.js";

const SURFACES = ["page", "card"];
const TONES = ["green", "brown", "red", "amber", "quiet"];
const WASHES = TONES.map((tone) => `${tone}Wash`);
const TEXT_PAIRS = [
  ...TONES.flatMap((tone) => [...SURFACES, `${tone}Wash`].map((ground) => [tone, ground])),
  ...[...SURFACES, ...WASHES].flatMap((ground) =>
    ["text", "quiet", "green"].map((ink) => [ink, ground]),
  ),
  ["onGreen", "green"],
  ["onRed", "red"],
  ["onLeaf", "leaf"],
  ["onLeaf", "leafLight"],
];

// WCAG 2's relative luminance.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((digits) => {
    const share = parseInt(digits, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(palettes))("the %s palette", (_, palette) => {
  function contrast(pair) {
    const lights = pair.map((colour) => luminance(palette[colour]) + 0.05);
    return Math.max(...lights) / Math.min(...lights);
  }

  test("gives text a contrast of 4.5", () => {
    expect(TEXT_PAIRS.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  });

  test("gives the edges of controls a contrast of 3", () => {
    expect(SURFACES.filter((ground) => contrast(["controlEdge", ground]) < 3)).toEqual([]);
  });
});
