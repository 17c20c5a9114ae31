import { randomUUID } from "node:crypto";

export async function insertSession(db, { userId, expiresAt }) {
  const id = randomUUID();
  await db("sessions").insert({ id, account_id: userId, expires_at: expiresAt });
  return id;
}

export const sessionById = (db, id) =>
  db("sessions")
    .join("accounts", "accounts.id", "sessions.account_id")
    .where("sessions.id", id)
    .first("sessions.id", "accounts.email", { userId: "accounts.id" });

export const deleteSession = (db, id) => db("sessions").where({ id }).delete();

export const deleteExpiredSessions = (db) =>
  db("sessions").where("expires_at", "<", Date.now()).delete();
