import { ApiError } from "../../ApiError.js";
import { createWorkerPool } from "../workerPool.js";

const MAX_MEGAPIXELS = 40;

/** Refuses from the header alone, so that a bad file never waits in the queue. */
async function checkHeader(bytes) {
  const { megapixelsOf } = await import("./pixels.js");
  const megapixels = await megapixelsOf(bytes);
  if (!megapixels) {
    throw new ApiError(415, "not_an_image", "The file is not a JPEG, PNG or WebP image.");
  }
  if (megapixels > MAX_MEGAPIXELS) {
    throw new ApiError(413, "too_many_pixels", `The photo is over ${MAX_MEGAPIXELS} megapixels.`);
  }
}

/** One photo at a time, since the models use several cores. Nothing loads before the first. */
export function openPhotos() {
  const pool = createWorkerPool(new URL("./photoWorker.js", import.meta.url), {
    threads: 1,
    maxWaiting: 4,
  });
  return {
    async foodsIn(bytes) {
      await checkHeader(bytes);
      const foods = await pool.run("findFoods", bytes);
      if (!foods) throw new ApiError(400, "photo_damaged", "The photo is damaged or cut short.");
      return foods;
    },
    close: pool.close,
  };
}
