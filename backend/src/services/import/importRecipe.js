import { ImportFailure } from "./ImportFailure.js";
import { captionAddress } from "./social/sites.js";

/** The pipeline: fetch, read, follow at most one link, convert. `onStage` hears of each stage. */
export async function importRecipe(url, { fetchPage, readPage, convert, onStage }) {
  await onStage("fetching");
  const page = await fetchPage(captionAddress(url));

  await onStage("parsing");
  let found = await readPage(page);
  const sourceUrl = found.link ?? url;
  if (found.link) found = await readPage(await fetchPage(captionAddress(found.link)));
  if (!found.recipe) throw new ImportFailure(found.isWithheld ? "unreadable" : "no_recipe");

  await onStage("converting");
  return convert({ ...found.recipe, sourceUrl });
}
