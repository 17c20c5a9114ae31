import { Router } from "express";
import { ipKeyGenerator } from "express-rate-limit";
import { body } from "express-validator";
import { authController } from "../controllers/auth.controller.js";
import {
  MAX_PASSWORD_BYTES,
  MIN_PASSWORD_LENGTH,
  registrationSchema,
  signInSchema,
} from "../core.js";
import { bySchema, checkInput } from "../middleware/checkInput.js";
import { limitRequests } from "../middleware/limitRequests.js";
import { requireSession } from "../middleware/requireSession.js";

const MESSAGES = {
  email_required: "Give an e-mail address.",
  email_invalid: "That is not a valid e-mail address.",
  password_required: "Give a password.",
  password_too_short: `The password needs at least ${MIN_PASSWORD_LENGTH} characters.`,
  password_too_long: `The password can't be longer than ${MAX_PASSWORD_BYTES} bytes.`,
};

const credentials = ({ shape }) =>
  checkInput(
    bySchema(body("email"), shape.email, MESSAGES),
    bySchema(body("password"), shape.password, MESSAGES),
  );

/** One address is stopped before it can use up the account's allowance and lock its owner out. */
function limitGuesses(context) {
  const failures = { minutes: 15, skipSuccessfulRequests: true };
  return [
    limitRequests(context, {
      ...failures,
      name: "guesses from an address",
      limit: 10,
      keyGenerator: (req) => `${req.input.email} ${ipKeyGenerator(req.ip)}`,
    }),
    limitRequests(context, {
      ...failures,
      name: "guesses at an account",
      limit: 30,
      keyGenerator: (req) => req.input.email,
    }),
  ];
}

export function authRoutes(context) {
  const auth = authController(context);
  const limit = limitRequests(context, { name: "auth", limit: 60, minutes: 1 });
  const signedIn = requireSession(context);
  return Router()
    .post("/auth/register", limit, credentials(registrationSchema), auth.openAccount)
    .post("/auth/login", limit, credentials(signInSchema), limitGuesses(context), auth.signIn)
    .post("/auth/logout", limit, signedIn, auth.signOut)
    .get("/auth/account", limit, signedIn, auth.showAccount)
    .delete("/auth/account", limit, signedIn, auth.closeAccount);
}
