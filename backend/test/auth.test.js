import assert from "node:assert/strict";
import { test } from "node:test";
import jwt from "jsonwebtoken";
import { postgresOnly, startServer } from "./support/testServer.js";

const sam = { email: "sam@example.com", password: "crème brûlée" };
const wrong = { password: "a wrong guess" };
const bearer = (token) => ({ Authorization: `Bearer ${token}` });
const register = (api, change) => api.post("/auth/register").send({ ...sam, ...change });
const login = (api, change) => api.post("/auth/login").send({ ...sam, ...change });
const times = (count, send) => Promise.all(Array.from({ length: count }, (_, n) => send(n)));

test("signing in ignores the e-mail's case and spaces, and how accents are encoded", async (t) => {
  const { api, db } = await startServer(t);
  const created = await register(api).expect(201);
  assert.deepEqual(Object.keys(created.body), ["token", "userId"]);
  const retyped = { email: " SAM@Example.com ", password: sam.password.normalize("NFD") };
  assert.equal((await login(api, retyped).expect(200)).body.userId, created.body.userId);
  assert.match((await db("accounts").first()).password_hash, /^\$2b\$11\$/);
});

test("an e-mail gets one account, even when two ask at once", async (t) => {
  const { api } = await startServer(t);
  const answers = await Promise.all([register(api), register(api, { email: "Sam@example.com" })]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
});

test("a wrong password and an unknown e-mail get the same answer", async (t) => {
  const { api } = await startServer(t);
  await register(api);
  const { body } = await login(api, wrong).expect(401);
  await login(api, { email: "nobody@example.com" }).expect(401, body);
});

test("a password that only starts with the right 72 bytes is refused", async (t) => {
  const { api } = await startServer(t);
  const password = "x".repeat(72);
  await register(api, { password }).expect(201);
  assert.equal((await login(api, { password: `${password}y` })).body.code, "password_too_long");
});

test("bad credentials are refused with the cause", async (t) => {
  const { api } = await startServer(t);
  const cases = [
    [undefined, "email_required"],
    [[], "email_required"],
    [{ ...sam, email: [sam.email] }, "email_required"],
    [{ ...sam, email: "sam" }, "email_invalid"],
    [{ ...sam, email: "s\0m@example.com" }, "email_invalid"],
    [{ email: sam.email }, "password_required"],
    [{ ...sam, password: 12345678 }, "password_required"],
    [{ ...sam, password: "short" }, "password_too_short"],
  ];
  for (const [sent, code] of cases) {
    const { body } = await api.post("/auth/register").send(sent).expect(400);
    assert.equal(body.code, code);
    assert.match(body.message, /e-mail|password/);
  }
});

test("logout revokes that token alone, and deleting the account revokes all", async (t) => {
  const { api, db } = await startServer(t);
  const phone = bearer((await register(api)).body.token);
  const [tablet, laptop] = (await times(2, () => login(api))).map(({ body }) => bearer(body.token));
  const other = bearer((await register(api, { email: "kim@example.com" })).body.token);

  await api.post("/auth/logout").set(phone).expect(204);
  await api.post("/auth/logout").set(phone).expect(401);
  await api.delete("/auth/account").set(tablet).expect(204);
  await api.get("/auth/account").set(laptop).expect(401);
  await api.get("/auth/account").set(other).expect(200);
  await login(api).expect(401);
  assert.equal((await db("sessions")).length, 1);
  await register(api).expect(201);
});

test("only an unexpired token with our signature is accepted", async (t) => {
  const JWT_SECRET = "a secret that is only used in this test";
  const { api } = await startServer(t, { env: { JWT_SECRET } });
  const claims = jwt.verify((await register(api)).body.token, JWT_SECRET);
  const refused = [
    "",
    "nonsense",
    jwt.sign(claims, "another secret"),
    jwt.sign(claims, null, { algorithm: "none" }),
    jwt.sign({ ...claims, exp: 1 }, JWT_SECRET),
  ];
  for (const token of refused) {
    const { body } = await api.get("/auth/account").set(bearer(token)).expect(401);
    assert.equal(body.code, "token_refused");
  }
});

test("behind a proxy, guesses are limited by address and then by account", async (t) => {
  const { api } = await startServer(t, { env: { TRUST_PROXY: "1" } });
  const from = (host, change) => login(api, change).set("X-Forwarded-For", `192.0.2.${host}`);
  await register(api);

  await times(10, () => from(1, wrong).expect(401));
  const { body } = await from(1).expect(429).expect("Retry-After", /^\d+$/);
  assert.equal(body.code, "rate_limited");
  await from(2).expect(200);

  await times(20, (n) => from(10 + n, wrong));
  await from(99, wrong).expect(429);
});

test("with no proxy set, a forwarded address does not escape the limit", async (t) => {
  const { api } = await startServer(t);
  await times(60, () => api.get("/auth/account").expect(401));
  await api.get("/auth/account").set("X-Forwarded-For", "192.0.2.1").expect(429);
  await api.get("/health").expect(200);
});

test("instances count requests together, until the window ends", postgresOnly, async (t) => {
  const first = await startServer(t);
  const second = await startServer(t, { env: first.env });
  await times(60, (n) => (n % 2 ? first : second).api.get("/auth/account").expect(401));
  await second.api.get("/auth/account").expect(429);
  await first.db("rate_limits").update({ resets_at: new Date(0) });
  await second.api.get("/auth/account").expect(401);
});

test("a fault shows no internal text, and the log holds no credentials", async (t) => {
  const { api, db, logs } = await startServer(t);
  const { token } = (await register(api)).body;
  await api.get("/auth/account").set(bearer(token));
  await db.schema.renameTable("accounts", "gone");
  const fixed = { code: "server_error", message: "Something went wrong on the server." };
  await login(api).expect(500, fixed);

  const log = logs.join("");
  assert.match(log, /Request failed/);
  for (const secret of [sam.email, sam.password, token]) assert.ok(!log.includes(secret));
});
