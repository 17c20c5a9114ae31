import { findLink } from "../../../core.js";
import { socialSiteOf } from "./sites.js";

/** The link that a caption calls its recipe. Shops, profiles and home pages are passed over. */
export function findRecipeLink(caption) {
  const lines = caption.split("\n").filter((line) => line.trim());
  const links = lines.flatMap((line, at) => {
    const url = URL.parse(findLink(line));
    if (!url || socialSiteOf(url) || (url.pathname === "/" && !url.search)) return [];
    const above = at > 0 && !findLink(lines[at - 1]) ? lines[at - 1] : "";
    const isIntroduced = /^\W*(http|www)/i.test(line) || above.trim().endsWith(":");
    return /recipe/i.test(isIntroduced ? above + line : line) ? [url.href] : [];
  });
  return links[0] ?? null;
}
