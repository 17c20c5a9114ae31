/** Resolves to what keeps the app from its storage. On a phone nothing does. */
export async function claimStorage() {
  return null;
}
