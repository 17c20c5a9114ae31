/** On the web the library is a download of its own, which the first screen doesn't wait for. */
export function withSentry(work) {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) import("@sentry/react-native").then(work);
}
