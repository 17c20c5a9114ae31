import { ApiError } from "../ApiError.js";
import { accountByEmail, deleteAccount, insertAccount } from "../models/accounts.js";
import { deleteSession } from "../models/sessions.js";

export function authController({ db, passwords, tokens }) {
  const signedInAs = async (userId) => ({ token: await tokens.issue(userId), userId });

  return {
    async openAccount(req, res) {
      const { email, password } = req.input;
      const passwordHash = await passwords.hash(password);
      const userId = await insertAccount(db, { email, passwordHash });
      if (!userId) {
        throw new ApiError(409, "email_taken", "That e-mail address already has an account.");
      }
      res.status(201).json(await signedInAs(userId));
    },

    async signIn(req, res) {
      const account = await accountByEmail(db, req.input.email);
      if (!(await passwords.matches(req.input.password, account?.passwordHash))) {
        throw new ApiError(401, "wrong_credentials", "The e-mail address or password is wrong.");
      }
      res.json(await signedInAs(account.id));
    },

    async signOut(req, res) {
      await deleteSession(db, req.session.id);
      res.status(204).end();
    },

    showAccount(req, res) {
      const { userId, email } = req.session;
      res.set("Cache-Control", "no-store").json({ userId, email });
    },

    async closeAccount(req, res) {
      await deleteAccount(db, req.session.userId);
      res.status(204).end();
    },
  };
}
