import { AxeBuilder } from "@axe-core/playwright";

const SMALLEST_TARGET = 44;

async function axeFindings(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(-160)}`));
}

// Runs in the page.
function inspectLayout(smallest) {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"),
    );
  const nameOf = (element) => element.ariaLabel ?? element.textContent.slice(0, 60);

  function isSmall(control) {
    const { width, height } = control.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < smallest;
  }

  function isCutOff(text, overflow, start, end) {
    const range = document.createRange();
    range.selectNodeContents(text);
    const ink = range.getBoundingClientRect();
    for (let box = text; box; box = box.parentElement) {
      const rule = getComputedStyle(box)[overflow];
      if (rule === "auto" || rule === "scroll") return false;
      const edges = box.getBoundingClientRect();
      if (rule === "hidden" && (ink[start] < edges[start] - 1 || ink[end] > edges[end] + 1))
        return true;
    }
    return false;
  }

  const controls =
    "button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]";
  return [
    ...shown(controls)
      .filter(isSmall)
      .map((control) => `small target: ${nameOf(control)}`),
    ...shown("[dir=auto]:not(input, textarea)")
      .filter(
        (text) =>
          isCutOff(text, "overflowX", "left", "right") ||
          isCutOff(text, "overflowY", "top", "bottom"),
      )
      .map((text) => `cut off: ${nameOf(text)}`),
  ];
}

/** Small touch targets and cut-off text on the current screen. */
export const layoutFindings = (page) => page.evaluate(inspectLayout, SMALLEST_TARGET);

/** Those, and the serious and critical findings of axe. */
export async function accessFindings(page) {
  return [...(await axeFindings(page)), ...(await layoutFindings(page))];
}

// Runs in the page. A phone scales text alone, whereas a browser's zoom scales everything.
export function doubleFontSizes() {
  // The tab bar caps its labels with a prop that only phones heed.
  document.styleSheets[0].insertRule("[role=tablist] { --text-scale: 1.2 }");
  for (const { cssRules } of document.styleSheets) {
    for (const { style } of cssRules) {
      for (const property of ["fontSize", "lineHeight"]) {
        if (style?.[property].endsWith("px"))
          style[property] = `calc(${style[property]} * var(--text-scale, 2))`;
      }
    }
  }
}
