import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { test } from "node:test";
import supertest from "supertest";
import { spawnServer } from "./support/serverProcess.js";
import { freshDatabase, onEnd, postgresOnly, startServer } from "./support/testServer.js";

const sam = { email: "sam@example.com", password: "long enough" };

async function instance(t, env) {
  const server = await spawnServer(env);
  onEnd(t, server.stop);
  return { ...server, api: supertest(server.url) };
}

test("a token from one instance works on a second, and a logout holds on both", async (t) => {
  const env = await freshDatabase(t);
  const [first, second] = [await instance(t, env), await instance(t, env)];
  const { token, userId } = (await first.api.post("/auth/register").send(sam)).body;
  const account = ({ api }) => api.get("/auth/account").auth(token, { type: "bearer" });

  await account(first).expect(200);
  await account(second).expect(200, { userId, email: sam.email });
  await second.api.post("/auth/logout").auth(token, { type: "bearer" }).expect(204);
  await account(first).expect(401);
  await account(second).expect(401);
});

test("instances can start together on an empty database", postgresOnly, async (t) => {
  const env = await freshDatabase(t);
  const servers = await Promise.all([1, 2, 3].map(() => startServer(t, { env })));
  const { token } = (await servers[0].api.post("/auth/register").send(sam)).body;
  await servers[2].api.get("/auth/account").auth(token, { type: "bearer" }).expect(200);
});

test("a request under way is answered before a clean exit", async (t) => {
  const server = await instance(t, await freshDatabase(t));
  const request = http.request(`${server.url}/auth/register`, {
    method: "POST",
    headers: { "Content-Type": "application/json", Expect: "100-continue" },
  });
  await once(request, "continue");
  const stopped = server.stop();
  const [response] = await once(request.end(JSON.stringify(sam)), "response");
  assert.equal(response.resume().statusCode, 201);
  assert.equal(await stopped, 0);
});

test("bad settings stop the start, and each is named without its value", async (t) => {
  const env = { ...(await freshDatabase(t)), PORT: "eighty", JWT_SECRET: "hunter2" };
  await assert.rejects(spawnServer(env), ({ message }) => {
    assert.match(message, /^Exit 1: .*PORT must be a whole number.*JWT_SECRET must have/s);
    return !message.includes("hunter2");
  });
});

test("a port in use is reported", async (t) => {
  const env = await freshDatabase(t);
  const { port } = new URL((await instance(t, env)).url);
  await assert.rejects(spawnServer({ ...env, PORT: port }), /already in use/);
});
