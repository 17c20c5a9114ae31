import { once } from "node:events";
import { createServer } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import { onEnd } from "./testServer.js";

export const PANCAKES = {
  "@type": "Recipe",
  name: "Weekend pancakes",
  recipeIngredient: ["200 g plain flour", "2 eggs", "300 ml milk"],
  recipeInstructions: ["Whisk everything together.", "Fry in a hot pan."],
};

export const scriptPage = (json) => `<script type="application/ld+json">${json}</script>`;
export const recipePage = (changes) => scriptPage(JSON.stringify({ ...PANCAKES, ...changes }));

/** A web site on a free loopback port until the test ends. `paths` lists what was asked of it. */
export async function startSite(
  t,
  answer = (_req, res) => res.end(recipePage()),
  host = "127.0.0.1",
) {
  const paths = [];
  const server = createServer((req, res) => {
    paths.push(req.url);
    answer(req, res);
  }).listen(0, host);
  await once(server, "listening");
  onEnd(t, () => server.close().closeAllConnections());
  const { port } = server.address();
  return { url: `http://${host}:${port}/`, port, paths, server };
}

export async function finishedJob(api, id) {
  for (;;) {
    const { body } = await api.get(`/import/${id}`).expect(200);
    if (body.status === "ready" || body.status === "failed") return body;
    await sleep(25);
  }
}
