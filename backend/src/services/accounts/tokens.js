import { createSecretKey } from "node:crypto";
import jwt from "jsonwebtoken";
import { storedSecret } from "../../models/secrets.js";
import { deleteExpiredSessions, insertSession, sessionById } from "../../models/sessions.js";

const LIFETIME_SECONDS = 180 * 24 * 60 * 60;

/** Each token names a stored session, so deleting the row revokes it on every instance. */
export async function openTokens(db, { jwtSecret }) {
  const key = createSecretKey(jwtSecret ?? (await storedSecret(db, "token signing")), "utf8");

  function sessionIdIn(token) {
    try {
      return jwt.verify(token, key, { algorithms: ["HS256"] }).jti;
    } catch {
      return undefined;
    }
  }

  return {
    async issue(userId) {
      await deleteExpiredSessions(db);
      const expiresAt = Date.now() + LIFETIME_SECONDS * 1000;
      const jwtid = await insertSession(db, { userId, expiresAt });
      return jwt.sign({}, key, { jwtid, subject: userId, expiresIn: LIFETIME_SECONDS });
    },

    /** The token's `{ id, userId, email }`, or undefined if it is false, expired or revoked. */
    async sessionOf(token) {
      const id = sessionIdIn(token);
      return id && sessionById(db, id);
    },
  };
}
