import assert from "node:assert/strict";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import { createPageFetcher, MAX_PAGE_BYTES } from "../../src/services/import/fetchPage.js";
import { readPage } from "../../src/services/import/readPage.js";
import { recipePage, startSite } from "../support/recipeSite.js";
import { onEnd } from "../support/testServer.js";

const fetchPage = createPageFetcher(["127.0.0.1"]);
const unreadable = { code: "unreadable" };
const byGuard = (error) => error.code === "unreadable" && /not allowed/.test(error.cause.message);
const redirect = (res, location) => res.writeHead(302, { location }).end();

test("loopback is refused before connecting, however it is spelled", async (t) => {
  const site = await startSite(t);
  let connections = 0;
  site.server.on("connection", () => connections++);
  for (const host of [
    "127.0.0.1",
    "localhost",
    "127.1",
    "2130706433",
    "0x7f.0.0.1",
    "[::ffff:127.0.0.1]",
  ]) {
    for (const scheme of ["http", "https"]) {
      await assert.rejects(createPageFetcher([])(`${scheme}://${host}:${site.port}/`), byGuard);
    }
  }
  assert.equal(connections, 0);
});

test(
  "a redirect to an address that isn't allowed is refused",
  { skip: process.platform === "darwin" && "macOS has one loopback address" },
  async (t) => {
    const inner = await startSite(t, undefined, "127.0.0.2");
    const outer = await startSite(t, (_req, res) => redirect(res, inner.url));
    await assert.rejects(fetchPage(outer.url), byGuard);
    assert.deepEqual([outer.paths, inner.paths], [["/"], []]);
  },
);

test("a redirect to another scheme is refused", async (t) => {
  const site = await startSite(t, (_req, res) => redirect(res, "data:text/html,hello"));
  await assert.rejects(fetchPage(site.url), unreadable);
});

test("a proxy in the environment is not a way past the guard", async (t) => {
  const [site, proxy] = [await startSite(t), await startSite(t)];
  const { env } = process;
  onEnd(t, () => (process.env = env));
  process.env = { http_proxy: proxy.url };
  await fetchPage(site.url);
  assert.deepEqual([site.paths, proxy.paths], [["/"], []]);
});

test("five redirects are followed, and a sixth is not", async (t) => {
  const site = await startSite(t, (req, res) => {
    const left = Number(req.url.slice(1));
    return left ? redirect(res, `/${left - 1}`) : res.end("here");
  });
  assert.equal((await fetchPage(`${site.url}5`)).url, `${site.url}0`);
  await assert.rejects(fetchPage(`${site.url}6`), unreadable);
});

test("the size limit counts bytes after decompression", async (t) => {
  const site = await startSite(t, (req, res) => {
    res
      .writeHead(200, { "Content-Encoding": "gzip" })
      .end(gzipSync(Buffer.alloc(Number(req.url.slice(1)))));
  });
  assert.equal((await fetchPage(site.url + MAX_PAGE_BYTES)).bytes.length, MAX_PAGE_BYTES);
  await assert.rejects(fetchPage(site.url + (MAX_PAGE_BYTES + 1)), unreadable);
});

test("an error status or a page that breaks off is unreadable", async (t) => {
  const site = await startSite(t, (req, res) => {
    if (req.url === "/refused") return res.writeHead(403).end(recipePage());
    res.writeHead(200, { "Content-Length": 9999 }).write("<li>2 eggs</li>", () => res.destroy());
  });
  await assert.rejects(fetchPage(`${site.url}refused`), unreadable);
  await assert.rejects(fetchPage(`${site.url}broken`), unreadable);
});

test("the encoding comes from the header or the page, and is otherwise UTF-8", async (t) => {
  const html = recipePage({ name: "Crêpes" });
  const replies = [
    ["text/html; charset=ISO-8859-1", Buffer.from(html, "latin1")],
    ["text/html", Buffer.from(`<meta charset="windows-1252">${html}`, "latin1")],
    ["text/html", Buffer.from(`\ufeff${html}`, "utf16le")],
    ["text/html; charset=nonsense", Buffer.from(html)],
  ];
  for (const [type, bytes] of replies) {
    const site = await startSite(t, (_req, res) =>
      res.writeHead(200, { "Content-Type": type }).end(bytes),
    );
    assert.equal(readPage(await fetchPage(site.url)).recipe.title, "Crêpes");
  }
});
