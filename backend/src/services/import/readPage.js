import { decodeBuffer } from "encoding-sniffer";
import { findLink, MAX_RECIPE_TEXT_LENGTH, readRecipeText } from "../../core.js";
import { extractRecipe } from "./extractRecipe.js";
import { readPost } from "./social/readPost.js";
import { findRecipeLink } from "./social/recipeLink.js";
import { socialSiteOf } from "./social/sites.js";

const SIGN_IN_PATH = /^\/(accounts\/)?login\b/;

function readSocialPage(site, html, url) {
  if (SIGN_IN_PATH.test(new URL(url).pathname)) return { recipe: null, isWithheld: true };
  const { caption, title, link, isCutOff } = readPost(site, html);
  // A pin's own text is only a teaser for the page that it links to.
  if (findLink(link)) return { recipe: null, link: findLink(link) };
  if (caption === null || caption.length > MAX_RECIPE_TEXT_LENGTH)
    return { recipe: null, isWithheld: true };
  const recipe = isCutOff ? null : readRecipeText(caption);
  if (recipe) return { recipe: { ...recipe, title: title ?? recipe.title } };
  return { recipe: null, link: findRecipeLink(caption), isWithheld: isCutOff };
}

/**
 * A fetched page's `recipe`, or else the `link` to it, if there is one.
 * `isWithheld` says that a social site kept back all or part of the caption.
 */
export function readPage({ url, bytes, charset }) {
  const html = decodeBuffer(bytes, {
    transportLayerEncodingLabel: charset,
    defaultEncoding: "utf-8",
  });
  const site = socialSiteOf(url);
  return site ? readSocialPage(site, html, url) : { recipe: extractRecipe(html) };
}
