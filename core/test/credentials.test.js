import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { registrationSchema, signInSchema } from "../src/account/index.js";

const good = { email: "sam@example.com", password: "long enough" };
const faultIn = (change, schema = registrationSchema) =>
  schema.safeParse({ ...good, ...change }).error?.issues[0].message;

test("the e-mail loses its case and outer spaces, and the password keeps them", () => {
  assert.deepEqual(
    registrationSchema.parse({ email: " Sam.O+gf@Example.COM ", password: " Long enough " }),
    { email: "sam.o+gf@example.com", password: " Long enough " },
  );
});

test("each fault has its code", () => {
  assert.equal(faultIn({ email: "  " }), "email_required");
  assert.equal(faultIn({ email: "sam@example" }), "email_invalid");
  assert.equal(faultIn({ email: `${"a".repeat(250)}@example.com` }), "email_invalid");
  assert.equal(faultIn({ password: "" }), "password_required");
  assert.equal(faultIn({ password: "seven77" }), "password_too_short");
  assert.equal(faultIn({ password: "seven77" }, signInSchema), undefined);
});

test("the upper limit counts bytes, as bcrypt does", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", minLength: 12, maxLength: 30 }), (password) => {
      const fits = Buffer.byteLength(password.normalize("NFC")) <= 72;
      assert.equal(faultIn({ password }), fits ? undefined : "password_too_long");
    }),
    { seed: 1 },
  );
  assert.equal(faultIn({ password: "é".repeat(36) }), undefined);
  assert.equal(faultIn({ password: `${"é".repeat(36)}a` }), "password_too_long");
});
