import { randomUUID } from "node:crypto";

/** Gives the new account's id, or undefined when the e-mail already has one. */
export async function insertAccount(db, { email, passwordHash }) {
  const [row] = await db("accounts")
    .insert({ id: randomUUID(), email, password_hash: passwordHash })
    .onConflict("email")
    .ignore()
    .returning("id");
  return row?.id;
}

export const accountByEmail = (db, email) =>
  db("accounts").where({ email }).first("id", { passwordHash: "password_hash" });

/** Its sessions go with it. */
export const deleteAccount = (db, id) => db("accounts").where({ id }).delete();
