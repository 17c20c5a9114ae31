import { t } from "i18next";
import { closeAccount, logIn, logOut, register } from "../api/accounts.js";
import { whenTokenIsRefused } from "../api/client.js";
import { sessionToken } from "../services/sessionToken";
import { profileSetting } from "./profile.js";
import { showSaveFailure, showToast } from "./toast.js";

/** Rejects with a failure that has a `code`, and the user stays a local one. */
export async function signIn(credentials, { isNew }) {
  const { token, userId } = await (isNew ? register : logIn)(credentials);
  await sessionToken.keep(token);
  return profileSetting.update({ userId, email: credentials.email });
}

export async function signOut() {
  try {
    const token = await sessionToken.read();
    await sessionToken.forget();
    // Signing out works offline too. A token that the server never hears about lapses by itself.
    if (token) logOut(token).catch(() => {});
  } catch {
    showSaveFailure();
    return false;
  }
  return profileSetting.update({ userId: null, email: null });
}

export async function deleteAccount() {
  try {
    await closeAccount();
  } catch ({ code }) {
    const reason = code === "token_refused" ? "signInFirst" : "failed";
    return showToast(t(`account.remove.${reason}`), { isError: true });
  }
  await sessionToken.forget();
  if (await signOut()) showToast(t("account.remove.done"));
}

whenTokenIsRefused(signOut);
