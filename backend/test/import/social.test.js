import assert from "node:assert/strict";
import { test } from "node:test";
import { importRecipe } from "../../src/services/import/importRecipe.js";
import { readPage } from "../../src/services/import/readPage.js";
import { recipePage } from "../support/recipeSite.js";

const CAPTION = '"Lazy" noodles 🍜\n\n• 200 g noodles\n• 2 tbsp soy sauce\n\n#dinner';
const WATCH = "https://www.youtube.com/watch?v=abc";
const REEL = "https://www.instagram.com/reel/abc/";
const VIDEO = "https://www.tiktok.com/@cook/video/1";
const POST = "https://www.facebook.com/reel/1";
const BLOG = "https://blog.example/pancakes";

const script = (data) => `<script>var data = ${JSON.stringify(data)};</script>`;
const meta = (name, content) => `<meta property="${name}" content='${content}'>`;
const watchPage = (shortDescription) =>
  script({ videoDetails: { title: "Video", shortDescription } });

/** Runs the pipeline on pages held in memory; nothing is fetched. */
function importFrom(pages, url = Object.keys(pages)[0]) {
  const stages = [];
  return importRecipe(url, {
    fetchPage: (address) => ({ url: address, bytes: Buffer.from(pages[address]) }),
    readPage,
    convert: (extracted) => ({ ...extracted, stages }),
    onStage: (stage) => stages.push(stage),
  });
}

const POSTS = [
  ["a YouTube video", WATCH, watchPage(CAPTION)],
  ["a YouTube short", WATCH, watchPage(CAPTION), "https://m.youtube.com/shorts/abc?si=1"],
  [
    "YouTube's second copy",
    WATCH,
    script({ attributedDescriptionBodyText: { content: CAPTION } }),
    "https://youtu.be/abc",
  ],
  [
    "a TikTok slideshow, without line breaks",
    VIDEO,
    script({
      "webapp.video-detail": { itemInfo: { itemStruct: { desc: CAPTION.replace(/\n+/g, " ") } } },
    }),
    VIDEO.replace("video", "photo"),
  ],
  [
    "an Instagram preview",
    REEL,
    meta("og:description", `5 likes, 1 comments - cook on May 2, 2025: "${CAPTION}". `),
  ],
  [
    "Instagram's page data",
    REEL,
    script({ if_not_gated_logged_out: { caption: { text: CAPTION } } }),
  ],
  ["a Facebook preview", POST, meta("og:description", CAPTION)],
  [
    "Facebook's page data",
    POST,
    script({
      creation_story: { comet_sections: { message: { story: { message: { text: CAPTION } } } } },
    }),
  ],
];

for (const [name, url, html, pasted] of POSTS) {
  test(`reads the caption of ${name}`, async () => {
    const { ingredients, stages } = await importFrom({ [url]: html }, pasted);
    assert.deepEqual(ingredients, ["200 g noodles", "2 tbsp soy sauce"]);
    assert.deepEqual(stages, ["fetching", "parsing", "converting"]);
  });
}

test("follows a caption's recipe link, and not its shop or profile", async () => {
  const caption = `My pan: https://shop.example/pan\nMore recipes: ${REEL}\n\nFULL RECIPE:\n${BLOG}`;
  const { title, sourceUrl } = await importFrom({
    [WATCH]: watchPage(caption),
    [BLOG]: recipePage(),
  });
  assert.deepEqual([title, sourceUrl], ["Weekend pancakes", BLOG]);
});

test("follows a pin's link, but only one link", async () => {
  const pin = "https://www.pinterest.co.uk/pin/1/";
  assert.equal(
    (await importFrom({ [pin]: meta("og:see_also", BLOG), [BLOG]: recipePage() })).sourceUrl,
    BLOG,
  );
  await assert.rejects(importFrom({ [pin]: meta("og:see_also", pin) }), { code: "no_recipe" });
});

test("a caption with no recipe, or a post with no caption, is no_recipe", async () => {
  await assert.rejects(importFrom({ [WATCH]: watchPage("Best pasta in town!") }), {
    code: "no_recipe",
  });
  await assert.rejects(
    importFrom({ [REEL]: meta("og:description", "5 likes - cook on May 2, 2025") }),
    { code: "no_recipe" },
  );
});

test("a consent page, a login page or a caption that is cut off is unreadable", async () => {
  const withheld = [
    { [WATCH]: "<h1>Before you continue</h1>" },
    { "https://www.facebook.com/login/": meta("description", "Log in to see this.") },
    { [POST]: meta("og:description", "2 eggs\n100 g rice\n1 tbsp...") },
  ];
  for (const pages of withheld) await assert.rejects(importFrom(pages), { code: "unreadable" });
});
