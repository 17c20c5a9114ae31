// Long enough for the page that a reload replaces to let go.
const LOCK_WAIT_MS = 1500;

let isClaimed = false;

/** A browser keeps the database only for a secure origin, and lends it to one tab at a time. */
export async function claimStorage() {
  if (!window.isSecureContext) return "insecureOrigin";
  isClaimed ||= await new Promise((resolve) => {
    const holdUntilClosed = () => new Promise(() => resolve(true));
    navigator.locks
      .request("companion-storage", { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdUntilClosed)
      .catch(() => resolve(false));
  });
  return isClaimed ? null : "otherTab";
}
