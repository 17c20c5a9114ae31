/** Opens the browser's share sheet or, as most desktop browsers have none, copies the text. */
export async function sendText(text) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return "clipboard";
  }
  await navigator.share({ text }).catch((error) => {
    const wasDismissed = error.name === "AbortError";
    if (!wasDismissed) throw error;
  });
  return "sheet";
}
