// Draws the pictures that the catalogs use, from Microsoft's Fluent Emoji (MIT).
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { icons } from "@iconify-json/fluent-emoji-flat";
import sharp from "sharp";

const PIXELS = 336;
const dataFolder = join(import.meta.dirname, "../../core/data");
const artFolder = join(import.meta.dirname, "../assets/artwork");

const entriesIn = (folder) =>
  readdirSync(join(dataFolder, folder))
    .filter((file) => file.endsWith(".json"))
    .flatMap((file) => JSON.parse(readFileSync(join(dataFolder, folder, file), "utf8")));

const placed = (name, offset, size) =>
  `<svg x="${offset}" y="${offset}" width="${size}" height="${size}" viewBox="0 0 ${icons.width} ${icons.height}">${icons.icons[name].body}</svg>`;

/** One picture, or a dish with its main food at the corner: "spaghetti lemon". */
function drawing(art) {
  const [dish, food] = art.split(" ");
  const parts = food ? placed(dish, 0, 90) + placed(food, 48, 52) : placed(dish, 0, 100);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${parts}</svg>`;
}

const fileOf = (art) => `${art.replace(" ", "_")}.png`;
const arts = new Set(["recipes", "restaurants"].flatMap(entriesIn).map((entry) => entry.art));

mkdirSync(artFolder, { recursive: true });
for (const art of arts) {
  const file = join(artFolder, fileOf(art));
  if (!existsSync(file))
    await sharp(Buffer.from(drawing(art)))
      .resize(PIXELS)
      .png({ palette: true, effort: 3 })
      .toFile(file);
}

const entries = [...arts].map((art) => `  "${art}": require("./${fileOf(art)}"),\n`).join("");
writeFileSync(
  join(artFolder, "index.js"),
  `/*! Fluent Emoji, Copyright (c) Microsoft Corporation, MIT License */\nexport const artwork = {\n${entries}};\n`,
);
