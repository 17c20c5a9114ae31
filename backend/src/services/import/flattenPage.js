import { Parser } from "htmlparser2";

const MAX_ELEMENTS = 200_000;

const tags = (list) => new Set(list.split(" "));
const UNREAD = tags("script style svg nav select noscript template iframe textarea figcaption");
const PARAGRAPHS = tags(
  "p ul ol dl table section article aside header footer main blockquote pre hr form",
);
const LINES = tags("div dt dd title legend summary");
const ROWS = tags("li tr");
const HEADINGS = tags("h1 h2 h3 h4 h5 h6");
const SPACED = tags("td th sup");
const SCREEN_READER_ONLY = /sr-only|screen-?reader|visually-?hidden/i;

/** Collects text, holding back spaces, breaks and marks until there is a word to follow them. */
class TextWriter {
  text = "";
  #breaks = 0;
  #space = false;
  #mark = "";

  breakLine(count) {
    this.#breaks = Math.max(this.#breaks, count);
  }

  addBreak() {
    this.#breaks = Math.min(this.#breaks + 1, 2);
  }

  space() {
    this.#space = true;
  }

  markLine(mark) {
    this.#mark = mark;
  }

  write(raw) {
    const words = raw.replace(/\s+/g, " ");
    if (words.startsWith(" ")) this.space();
    if (words === " " || words === "") return;
    const gap = this.#breaks ? "\n".repeat(this.#breaks) + this.#mark : this.#space ? " " : "";
    this.text += gap + words.trim();
    this.#breaks = 0;
    this.#mark = "";
    this.#space = words.endsWith(" ");
  }
}

/** An htmlparser2 handler. It builds no tree, so that depth costs nothing. */
class Flattener {
  elements = [];
  writer = new TextWriter();
  #open = null;
  #justClosed = null;

  onparserinit(parser) {
    this.parser = parser;
  }

  onopentag(tag, attributes) {
    const parent = this.#open;
    const inRow = Boolean(parent && (parent.inRow || parent.tag === "li"));
    const unread =
      parent?.unread ||
      UNREAD.has(tag) ||
      (tag === "button" && !inRow && !HEADINGS.has(parent?.tag)) ||
      (!HEADINGS.has(tag) && SCREEN_READER_ONLY.test(attributes.class ?? ""));
    const start = this.writer.text.length;
    this.#open = { tag, attributes, parent, inRow, unread, start, end: start };
    if (this.elements.push(this.#open) > MAX_ELEMENTS) this.parser.pause();
    if (unread) return;
    // Style sheets often set an amount apart from its food where the markup has no space.
    const isOwnPart = attributes.class || attributes.itemprop || tag !== this.#justClosed;
    if (this.#justClosed && isOwnPart) this.writer.space();
    this.#separate(this.#open);
    if (ROWS.has(tag)) this.writer.markLine("- ");
    if (HEADINGS.has(tag)) this.writer.markLine("# ");
    if (tag === "br") this.writer.addBreak();
  }

  ontext(text) {
    if (this.#open?.unread) return;
    if (this.#justClosed && /^[A-Z][a-z]/.test(text)) this.writer.space();
    this.#justClosed = null;
    if (this.#open && this.#open.tag !== "pre") return this.writer.write(text);
    text.split(/\r\n?|\n/).forEach((line, index) => {
      if (index > 0) this.writer.addBreak();
      this.writer.write(line);
    });
  }

  onclosetag(tag) {
    const element = this.#open;
    if (element?.tag !== tag) return;
    this.#open = element.parent;
    element.end = this.writer.text.length;
    if (element.unread) return;
    this.#justClosed = tag;
    this.#separate(element);
    if (ROWS.has(tag) || HEADINGS.has(tag)) this.writer.markLine("");
  }

  #separate({ tag, inRow }) {
    const isBlock = PARAGRAPHS.has(tag) || LINES.has(tag);
    if (HEADINGS.has(tag)) this.writer.breakLine(2);
    else if (ROWS.has(tag)) this.writer.breakLine(1);
    else if (SPACED.has(tag) || (isBlock && inRow)) this.writer.space();
    else if (isBlock) this.writer.breakLine(PARAGRAPHS.has(tag) ? 2 : 1);
  }
}

/**
 * HTML as a person would type it: "# " starts a heading, "- " a list item or table row.
 * Each of `elements` has its `tag`, `attributes`, `parent`, and `start` and `end` in `text`.
 * A page with too many elements is empty, since part of one could hold part of a recipe.
 */
export function flattenPage(html) {
  const flattener = new Flattener();
  new Parser(flattener).end(html);
  const { elements, writer } = flattener;
  return elements.length > MAX_ELEMENTS
    ? { text: "", elements: [] }
    : { text: writer.text, elements };
}

export const isHeading = ({ tag }) => HEADINGS.has(tag);

export const textOf = (page, { start, end }) => page.text.slice(start, end).trim();

export const withoutMark = (line) => line.replace(/^[#-] /, "");

export function metaContent(page, name) {
  const isNamed = ({ tag, attributes }) =>
    tag === "meta" && (attributes.property === name || attributes.name === name);
  return page.elements.find(isNamed)?.attributes.content?.trim() || null;
}
