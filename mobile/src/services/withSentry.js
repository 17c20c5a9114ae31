/** Runs `work(Sentry)`. A build with no DSN leaves the library out. */
export function withSentry(work) {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) work(require("@sentry/react-native"));
}
