import { ApiError } from "../ApiError.js";

/** Puts the bearer token's session in `req.session`, or refuses with 401. */
export function requireSession({ tokens }) {
  return async (req, res, next) => {
    const token = /^Bearer +(\S+)$/i.exec(req.get("Authorization") ?? "")?.[1];
    req.session = token && (await tokens.sessionOf(token));
    if (!req.session) {
      res.set("WWW-Authenticate", "Bearer");
      throw new ApiError(401, "token_refused", "You are not signed in. Sign in again.");
    }
    next();
  };
}
