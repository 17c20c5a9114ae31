import sharp from "sharp";

const LONGEST_SIDE = 1600;

// Uploads reach no decoder but these three. The setting holds for the whole process.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["Jpeg", "Png", "Webp"].map((kind) => `VipsForeignLoad${kind}Buffer`) });
// The cache would keep photos in memory after their answer is sent.
sharp.cache(false);

/** Reads only the header. Null if the bytes are no JPEG, PNG or WebP. */
export function megapixelsOf(bytes) {
  if (bytes.length === 0) return null;
  return sharp(bytes, { limitInputPixels: false })
    .metadata()
    .then(({ width, height }) => (width * height) / 1e6)
    .catch(() => null);
}

/** The photo upright and shrunk, as RGB `{ width, height, data }`. Null if it is damaged. */
export function pixelsOf(bytes) {
  // Some phones write JPEGs that draw a warning, and yet are whole.
  return sharp(bytes, { autoOrient: true, failOn: "error" })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true })
    .then(({ data, info }) => ({ width: info.width, height: info.height, data }))
    .catch(() => null);
}
