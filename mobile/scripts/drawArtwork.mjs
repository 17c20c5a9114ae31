// Draws the dish pictures that the catalog uses, from Microsoft's Fluent Emoji (MIT).
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { icons } from "@iconify-json/fluent-emoji-flat";
import sharp from "sharp";

const PIXELS = 336;
const recipeFolder = join(import.meta.dirname, "../../core/data/recipes");
const artFolder = join(import.meta.dirname, "../assets/artwork");

const recipes = readdirSync(recipeFolder).flatMap((file) =>
  JSON.parse(readFileSync(join(recipeFolder, file), "utf8")),
);
const names = [...new Set(recipes.map((recipe) => recipe.art))].sort();

mkdirSync(artFolder, { recursive: true });
for (const name of names) {
  const file = join(artFolder, `${name}.png`);
  if (existsSync(file)) continue;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${icons.width} ${icons.height}">${icons.icons[name].body}</svg>`;
  await sharp(Buffer.from(svg)).resize(PIXELS).png({ palette: true }).toFile(file);
}

const entries = names.map((name) => `  "${name}": require("./${name}.png"),\n`).join("");
writeFileSync(
  join(artFolder, "index.js"),
  `/*! Fluent Emoji, Copyright (c) Microsoft Corporation, MIT License */\nexport const artwork = {\n${entries}};\n`,
);
