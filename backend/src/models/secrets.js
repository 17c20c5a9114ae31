import { randomBytes } from "node:crypto";

/** A random secret, made by whichever instance asks first and then shared by all. */
export async function storedSecret(db, name) {
  await db("secrets")
    .insert({ name, value: randomBytes(48).toString("base64url") })
    .onConflict("name")
    .ignore();
  const { value } = await db("secrets").where({ name }).first("value");
  return value;
}
