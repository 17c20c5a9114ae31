import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";
import sharp from "sharp";
import { drawPacks } from "./support/drawPacks.js";
import { startServer } from "./support/testServer.js";

const send = (api, bytes, field = "photo") => api.post("/media").attach(field, bytes, "shelf.jpg");
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "white" } });

test("photos of packs", async (t) => {
  const { api, env, logs } = await startServer(t);
  const namesIn = async (photo) =>
    (await send(api, await photo).expect(200)).body.items.map(({ name }) => name);

  await t.test("give their foods, and leave nothing behind", async () => {
    const files = readdirSync(env.DATA_DIR);
    await send(api, await drawPacks(["Basmati Rice", "Honey", "Black Beans"])).expect(200, {
      items: [
        { name: "basmati rice", category: "grains" },
        { name: "honey", category: "baking" },
        { name: "black beans", category: "legumes" },
      ],
    });
    assert.deepEqual(readdirSync(env.DATA_DIR), files);
    assert.doesNotMatch(logs.join(""), /honey|shelf/i);
  });

  await t.test("give no ingredients, and no claim from the next pack", async () => {
    const pesto = { name: "Pesto", smallPrint: "Ingredients: basil, olive oil, cashews, garlic" };
    const photo = drawPacks(["Gluten Free\nCrackers", "Spaghetti", pesto]);
    assert.deepEqual(await namesIn(photo), ["gluten-free crackers", "spaghetti", "pesto"]);
  });

  await t.test("are read sideways, grey, transparent, in CMYK or as WebP", async () => {
    const photo = await drawPacks(["PEANUT\nBUTTER"]);
    const forms = [
      sharp(photo).rotate(270).withMetadata({ orientation: 6 }),
      sharp(photo).toColourspace("grey16").png(),
      sharp(photo).ensureAlpha(0.9).png(),
      sharp(photo).toColourspace("cmyk"),
      sharp(photo).webp(),
    ];
    for (const form of forms) assert.deepEqual(await namesIn(form.toBuffer()), ["peanut butter"]);
  });

  await t.test("give nothing when they have no print, whatever their shape", async () => {
    for (const [width, height] of [
      [300, 200],
      [1, 1],
      [5000, 1],
    ]) {
      assert.deepEqual(await namesIn(blank(width, height).png().toBuffer()), []);
    }
  });

  await t.test("are refused while the queue is full", async () => {
    const photo = await drawPacks(["Honey"]);
    const answers = await Promise.all(Array.from({ length: 9 }, () => send(api, photo)));
    const outcomes = answers.map(
      ({ status, body }) => `${status} ${body.code ?? body.items[0].name}`,
    );
    assert.deepEqual(new Set(outcomes), new Set(["200 honey", "503 busy"]));
    assert.deepEqual(await namesIn(photo), ["honey"]);
  });
});

test("a bad upload is refused with its cause, and the server stays up", async (t) => {
  const { api } = await startServer(t);
  const photo = await drawPacks(["Honey"]);
  const huge = await blank(8000, 5001).png({ compressionLevel: 1 }).toBuffer();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const form = () => api.post("/media").type("multipart/form-data; boundary=x");
  const cases = [
    [() => api.post("/media").send({ photo: "text" }), 400, "photo_required"],
    [() => send(api, photo, "image"), 400, "photo_required"],
    [() => send(api, photo).attach("photo", photo, "second.jpg"), 400, "photo_required"],
    [() => form().send("--x\r\nbroken"), 400, "photo_required"],
    [() => send(api, Buffer.from("a shopping list")), 415, "not_an_image"],
    [() => send(api, Buffer.alloc(0)), 415, "not_an_image"],
    [() => send(api, svg), 415, "not_an_image"],
    [() => send(api, Buffer.alloc(8 * 1024 * 1024 + 1)), 413, "photo_too_large"],
    [() => send(api, huge), 413, "too_many_pixels"],
    [() => send(api, photo.subarray(0, photo.length / 2)), 400, "photo_damaged"],
  ];
  for (const [request, status, code] of cases) {
    assert.equal((await request().expect(status)).body.code, code);
  }
  await api.get("/health").expect(200);
});
