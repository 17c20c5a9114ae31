import assert from "node:assert/strict";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { scratchDir, startServer } from "./support/testServer.js";

const BUNDLE = `index-${"0123456789abcdef".repeat(2)}.js`;

function webBuild(t) {
  const dir = path.join(scratchDir(t), ".hidden", "dist");
  mkdirSync(dir, { recursive: true });
  writeFileSync(path.join(dir, "index.html"), "<title>Companion</title>");
  writeFileSync(path.join(dir, BUNDLE), "console.log(1);\n".repeat(500));
  writeFileSync(path.join(dir, ".env"), "private");
  return dir;
}

test("health follows the database", async (t) => {
  const { api, db } = await startServer(t);
  await api.get("/health").expect(200, { status: "ok" });
  await db.destroy();
  assert.equal((await api.get("/health").expect(503)).body.code, "database_unavailable");
});

test("unreadable requests get a code and a plain message", async (t) => {
  const { api } = await startServer(t);
  const post = () => api.post("/auth/login").type("json");
  const cases = [
    [() => api.get("/nowhere"), 404, "not_found"],
    [() => post().send('{"email": '), 400, "invalid_json"],
    [() => post().send({ email: "a".repeat(2_000_000) }), 413, "body_too_large"],
    [() => post().set("Content-Encoding", "gzip").send("{}"), 400, "bad_request"],
  ];
  for (const [send, status, code] of cases) {
    const { body } = await send().expect(status);
    assert.deepEqual(Object.keys(body), ["code", "message"]);
    assert.equal(body.code, code);
  }
});

test("the web build is served from under a dot-folder, with hashed files cached", async (t) => {
  const { api } = await startServer(t, { env: { WEB_DIR: webBuild(t) } });
  const page = await api
    .get("/")
    .expect(200, /Companion/)
    .expect("Cache-Control", "no-cache");
  assert.match(page.get("Content-Security-Policy"), /script-src 'self' 'wasm-unsafe-eval'/);
  assert.doesNotMatch(page.get("Content-Security-Policy"), /upgrade-insecure-requests/);
  assert.equal(page.get("RateLimit-Limit"), undefined);
  await api
    .get(`/${BUNDLE}`)
    .set("Accept-Encoding", "gzip")
    .expect("Cache-Control", /immutable/)
    .expect("Content-Encoding", "gzip");
  await api.get("/.env").expect(404);
});

test("CORS_ORIGINS narrows which sites may call", async (t) => {
  const { api } = await startServer(t, { env: { CORS_ORIGINS: "https://app.example.com/" } });
  const allowed = async (origin) =>
    (await api.get("/health").set("Origin", origin)).get("Access-Control-Allow-Origin");
  assert.equal(await allowed("https://app.example.com"), "https://app.example.com");
  assert.equal(await allowed("https://other.example.com"), undefined);
});
