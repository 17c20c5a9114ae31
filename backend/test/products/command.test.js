import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import { csv, jsonl, row, startShop } from "../support/products.js";
import { spawnServer } from "../support/serverProcess.js";
import { onEnd } from "../support/testServer.js";

const manyRows = (length) => Array.from({ length }, (_, at) => row(at));

async function downloadSite(t, answer) {
  const site = createServer((req, res) => answer(res, req.url)).listen(0, "127.0.0.1");
  await once(site, "listening");
  onEnd(t, () => site.close().closeAllConnections());
  return `http://127.0.0.1:${site.address().port}`;
}

test("the command filters by country and accounts for every row", async (t) => {
  const { command, file, namesFor } = await startShop(t);
  const soldIn = (number, ...countries_tags) => row(number, { countries_tags });
  const rows = [
    row(1),
    soldIn(2, "en:spain", "en:united-kingdom"),
    soldIn(3, "en:france"),
    row(4, { code: "" }),
  ];
  const countries = ["--country", "us, United Kingdom", "--country", "Narnia"];
  assert.deepEqual(await command(file(csv(rows)), ...countries).finished, {
    code: 0,
    output:
      "Saved 2 of 4 rows.\n" +
      "Left out 1: not sold in the chosen countries\n" +
      "Skipped 1, first on line 5: no barcode of up to 14 digits\n" +
      "No row has en:narnia in countries_tags. Check the country's name.\n",
  });
  assert.deepEqual(await namesFor("crunch"), ["Test Crunch 1", "Test Crunch 2"]);
});

test("a load that is killed keeps its work, and a second run completes it", async (t) => {
  const { command, count, namesFor } = await startShop(t);
  const rows = manyRows(21_000);
  const site = await downloadSite(t, (res, url) => {
    if (url === "/stalls") res.write(csv(rows.slice(0, 20_500)));
    else if (url === "/moved") res.writeHead(302, { Location: "/whole" }).end();
    else res.end(gzipSync(jsonl(rows)));
  });

  const first = command(`${site}/stalls`);
  await once(first.child.stderr, "data");
  first.child.kill("SIGKILL");
  assert.match((await first.finished).output, /^20,000 rows read, 20,000 saved \([\d,]+ rows\/s\)/);
  assert.deepEqual(await namesFor("crunch 19999"), ["Test Crunch 19999"]);

  assert.match((await command(`${site}/moved`).finished).output, /Saved 21,000 of 21,000 rows/);
  assert.equal(await count(), 21_000);
  for (const number of [19_999, 20_999]) {
    assert.deepEqual(await namesFor(`crunch ${number}`), [`Test Crunch ${number}`]);
  }
});

test("a load that can't finish fails with its cause", async (t) => {
  const { command, file } = await startShop(t);
  const site = await downloadSite(t, (res, url) => {
    if (url === "/gone") res.writeHead(404).end();
    else res.write(csv(manyRows(50)), () => res.destroy());
  });
  const cases = [
    [[], /Give one file or URL/],
    [["no-such-export.csv"], /no such file/],
    [[file("")], /not an Open Food Facts export/],
    [[file(gzipSync(csv(manyRows(500))).subarray(0, 900))], /unexpected end of file/],
    [[file(csv([row(1)])), "--country", "FR"], /No row gave a product/],
    [[`${site}/gone`], /status 404/],
    [[`${site}/breaks`], /closed/],
  ];
  for (const [args, cause] of cases) {
    const { code, output } = await command(...args).finished;
    assert.match(output, cause);
    assert.equal(code, 1);
  }
});

test("the start-up log gives the line to run until there are products", async (t) => {
  const { env, load } = await startShop(t);
  async function startLog() {
    const server = await spawnServer(env);
    await server.stop();
    return server.startLog;
  }
  assert.match(await startLog(), /Run: npm run products:load -- https:\S+\.csv\.gz/);
  await load(csv([row(1)]));
  assert.doesNotMatch(await startLog(), /products:load/);
});
