import { isHeading, metaContent, textOf, withoutMark } from "../flattenPage.js";

const MAX_HEADINGS = 200;
const MAX_LENGTH = 300;
const SITE_SEPARATOR = / [|•·»–—-] /;

const fold = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");

/** The heading that the browser's title repeats, since that title alone also names the site. */
export function readPageTitle({ page: flattened }) {
  const page = flattened();
  const lineOf = (element) => withoutMark(textOf(page, element).slice(0, MAX_LENGTH));
  const titleElement = page.elements.find(({ tag }) => tag === "title");
  const given = [
    metaContent(page, "og:title")?.slice(0, MAX_LENGTH),
    titleElement && lineOf(titleElement),
  ].filter(Boolean);
  const siteName = fold(metaContent(page, "og:site_name") ?? "");
  const headings = page.elements
    .filter(isHeading)
    .slice(0, MAX_HEADINGS)
    .map((element) => ({ isMain: element.tag === "h1", text: lineOf(element) }))
    .filter(({ text }) => fold(text) && fold(text) !== siteName);

  const parts = given.flatMap((title) => [title, ...title.split(SITE_SEPARATOR)]).map(fold);
  const main = headings.filter(({ isMain }) => isMain);
  const heading =
    parts.map((part) => headings.find(({ text }) => fold(text) === part)).find(Boolean) ??
    main.find(({ text }) => parts.some((part) => part.includes(fold(text)))) ??
    main[0];
  return { title: heading?.text ?? given[0]?.split(SITE_SEPARATOR)[0] };
}
