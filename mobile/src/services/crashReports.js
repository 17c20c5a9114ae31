import Constants from "expo-constants";
import { Platform } from "react-native";
import { withSentry } from "./withSentry";

// An error's message is left out too: it can quote what the user typed.
function withoutPersonalData({
  event_id,
  timestamp,
  platform,
  level,
  release,
  environment,
  debug_meta,
  exception,
}) {
  const values = exception?.values.map(({ type, mechanism, stacktrace }) => ({
    type,
    mechanism,
    stacktrace,
  }));
  const tags = { os: Platform.OS };
  return {
    event_id,
    timestamp,
    platform,
    level,
    release,
    environment,
    debug_meta,
    tags,
    exception: { values },
  };
}

export function startCrashReports() {
  withSentry((Sentry) =>
    Sentry.init({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      release: Constants.expoConfig?.version,
      beforeSend: withoutPersonalData,
      // The native half sends its own events, with a device id, past `beforeSend`.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
    }),
  );
}

/** For an error that brought a screen down, which React keeps from Sentry's own handlers. */
export const reportCrash = (error) => withSentry((Sentry) => Sentry.captureException(error));
