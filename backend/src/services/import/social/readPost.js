import { flattenPage, metaContent } from "../flattenPage.js";

const JSON_STRING = /^\s*"(?:[^"\\]|\\.)*"/;
const MAX_STRING_LENGTH = 120_000;

/** The JSON string after each of `landmarks` in turn, inside scripts too large to parse whole. */
function stringAfter(html, ...landmarks) {
  let at = 0;
  for (const landmark of landmarks) {
    at = html.indexOf(landmark, at);
    if (at < 0) return null;
    at += landmark.length;
  }
  try {
    return JSON.parse(JSON_STRING.exec(html.slice(at, at + MAX_STRING_LENGTH))?.[0] ?? "null");
  } catch {
    return null;
  }
}

/** A preview that ends in an ellipsis may have lost the end of the ingredient list. */
const fromPreview = (caption) => ({ caption, isCutOff: /(\.\.\.|…)$/.test(caption ?? "") });

const READERS = {
  youtube: (html) => ({
    title: stringAfter(html, '"videoDetails":', '"title":'),
    caption:
      stringAfter(html, '"videoDetails":', '"shortDescription":') ??
      stringAfter(html, '"attributedDescriptionBodyText":', '"content":'),
  }),

  tiktok: (html) => ({
    caption: stringAfter(html, '"webapp.video-detail":', '"itemStruct":', '"desc":'),
  }),

  instagram(html) {
    const caption = stringAfter(html, '"if_not_gated_logged_out":', '"caption":{', '"text":');
    if (caption) return { caption };
    const preview = metaContent(flattenPage(html), "og:description") ?? "";
    const post = /^[^"]{0,200} \d{4}(?:: "(.*?)(?:"\.?)?)?$/s.exec(preview);
    return fromPreview(post && (post[1] ?? ""));
  },

  facebook(html) {
    const caption = stringAfter(html, '"creation_story":', '"message":{', '"text":');
    if (caption) return { caption };
    const page = flattenPage(html);
    return fromPreview(metaContent(page, "og:description") ?? metaContent(page, "description"));
  },

  pinterest(html) {
    const page = flattenPage(html);
    return {
      caption: stringAfter(html, '"v3GetPinQuery":', '"description":'),
      link: metaContent(page, "pinterestapp:source") ?? metaContent(page, "og:see_also"),
    };
  },
};

/**
 * A social page's `{ caption, title?, link?, isCutOff? }`. The caption is "" for a post without
 * one, and null when the site sent something else, such as a consent page.
 */
export const readPost = (site, html) => READERS[site](html);
