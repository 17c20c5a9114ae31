import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { test } from "node:test";
import { readSettings } from "../../src/config/settings.js";
import { openContext } from "../../src/context.js";
import { importJobs } from "../../src/models/importJobs.js";
import { MAX_PAGE_BYTES } from "../../src/services/import/fetchPage.js";
import { MAX_RUNNING_JOBS } from "../../src/services/import/importer.js";
import { finishedJob, recipePage, startSite } from "../support/recipeSite.js";
import { startServer } from "../support/testServer.js";

const env = { IMPORT_ALLOWED_ADDRESSES: "127.0.0.1", RATE_LIMIT_SCALE: "100" };
const neverReply = () => {};
const startJob = async (api, body) => (await api.post("/import").send(body).expect(202)).body;
const runJob = async (api, body) => finishedJob(api, (await startJob(api, body)).id);
const outcome = ({ status, error, draftRecipe }) => [status, error, draftRecipe];
const swapped = (job) => job.draftRecipe.ingredients.flatMap((line) => line.substitutedFrom ?? []);

test("a link becomes a draft converted for the profile", async (t) => {
  const [{ api, logs }, { url }] = [await startServer(t, { env }), await startSite(t)];
  const { id, ...queued } = await startJob(api, { url });
  assert.deepEqual(queued, { url, status: "queued", error: null, draftRecipe: null });

  const job = await finishedJob(api, id);
  const { title, source, sourceUrl } = job.draftRecipe;
  assert.deepEqual([title, source, sourceUrl], ["Weekend pancakes", "imported", url]);
  assert.deepEqual(swapped(job), ["plain flour"]);
  assert.deepEqual(swapped(await runJob(api, { url, dairyFree: true })), ["plain flour", "milk"]);
  assert.ok(!logs.join().includes(url));
});

test("pasted text with a title, a line break and then the address imports the address", async (t) => {
  const [{ api }, site] = [await startServer(t, { env }), await startSite(t)];
  const job = await runJob(api, { url: `Weekend pancakes\n${site.url}pancakes` });
  assert.deepEqual([job.status, site.paths], ["ready", ["/pancakes"]]);
});

test("bad input is refused and creates no job", async (t) => {
  const [{ api, db }, { url }] = [await startServer(t, { env }), await startSite(t)];
  const cases = [
    [undefined, "url_invalid"],
    [{ url: "abc" }, "url_invalid"],
    [{ url: url.replace("http", "ftp") }, "url_invalid"],
    [{ url: [url] }, "url_invalid"],
    [{ url: "http://127.0.0.1:99999/" }, "url_invalid"],
    [{ url, strictness: "loose" }, "strictness_invalid"],
    [{ url, strictness: ["strict"] }, "strictness_invalid"],
    [{ url, dairyFree: "yes" }, "dairy_free_invalid"],
  ];
  for (const [body, code] of cases) {
    assert.equal((await api.post("/import").send(body).expect(400)).body.code, code);
  }
  assert.deepEqual(await db("import_jobs"), []);
  await api.get("/import/1").expect(400);
  await api.get(`/import/${randomUUID()}`).expect(404);
});

test("with default settings, a private address is unreadable and the limit is 30 s", async (t) => {
  const [{ api, context }, site] = [await startServer(t), await startSite(t)];
  assert.deepEqual(outcome(await runJob(api, { url: site.url })), ["failed", "unreadable", null]);
  assert.deepEqual(site.paths, []);
  assert.equal(context.settings.importTimeoutMs, 30_000);
  assert.throws(
    () => readSettings({ IMPORT_ALLOWED_ADDRESSES: "all" }),
    /IMPORT_ALLOWED_ADDRESSES/,
  );
});

test("a hostile page of the largest size has no recipe, and the next import works", async (t) => {
  const { api } = await startServer(t, { env });
  const hostile = await startSite(t, (_req, res) => res.end("<div>".repeat(MAX_PAGE_BYTES / 5)));
  assert.deepEqual(outcome(await runJob(api, { url: hostile.url })), ["failed", "no_recipe", null]);
  assert.equal((await runJob(api, { url: (await startSite(t)).url })).status, "ready");
});

test("a site that never replies times out, and is hung up on", async (t) => {
  const { api } = await startServer(t, { env, settings: { importTimeoutMs: 1000 } });
  const site = await startSite(t, neverReply);
  const hungUp = once(site.server, "connection").then(([socket]) => once(socket, "close"));
  assert.deepEqual(outcome(await runJob(api, { url: site.url })), ["failed", "timeout", null]);
  await hungUp;
});

test("a second instance reports the stage and the draft of the first one's job", async (t) => {
  const [first, site] = [await startServer(t, { env }), await startSite(t, neverReply)];
  const asked = once(site.server, "request");
  const { id } = await startJob(first.api, { url: site.url });
  const [, reply] = await asked;

  const second = await startServer(t, { env: first.env });
  assert.equal((await second.api.get(`/import/${id}`)).body.status, "fetching");
  reply.end(recipePage());
  assert.equal((await finishedJob(second.api, id)).draftRecipe.title, "Weekend pancakes");
});

test("a job that no instance is running fails at its deadline, and a late result is ignored", async (t) => {
  const { api, db } = await startServer(t);
  const jobs = importJobs(db);
  const { id } = await jobs.create("https://recipes.example/", 100);
  await jobs.advance(id, "parsing");
  assert.deepEqual(outcome(await finishedJob(api, id)), ["failed", "timeout", null]);

  const unread = await jobs.create("https://recipes.example/", -1);
  for (const late of [id, unread.id]) {
    await jobs.advance(late, "ready", { draftRecipe: { title: "Late" } });
    assert.deepEqual(outcome(await finishedJob(api, late)), ["failed", "timeout", null]);
  }
});

test("an instance that shuts down fails its jobs at once", async (t) => {
  const [{ api, context }, site] = [await startServer(t, { env }), await startSite(t, neverReply)];
  const leaving = await openContext(context.settings, context.logger);
  const { id } = await leaving.importer.start(site.url, {});
  await leaving.close();
  assert.deepEqual(outcome((await api.get(`/import/${id}`)).body), ["failed", "timeout", null]);
});

test("an expired job is not found, and is then deleted", async (t) => {
  const { api, db, env: shared } = await startServer(t);
  const create = () => importJobs(db).create("https://recipes.example/", 1000);
  const [old, recent] = [await create(), await create()];
  await db("import_jobs")
    .where({ id: old.id })
    .update({ expires_at: Date.now() - 1 });
  await api.get(`/import/${old.id}`).expect(404);
  await startServer(t, { env: shared });
  assert.deepEqual(await db("import_jobs").pluck("id"), [recent.id]);
});

test("a full instance refuses more jobs", async (t) => {
  const [{ api }, { url }] = [await startServer(t, { env }), await startSite(t, neverReply)];
  for (let count = 0; count < MAX_RUNNING_JOBS; count++) await startJob(api, { url });
  assert.equal((await api.post("/import").send({ url }).expect(503)).body.code, "busy");
});
