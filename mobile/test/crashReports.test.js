import * as Sentry from "@sentry/react-native";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { CrashBoundary } from "../src/components/frame/CrashBoundary.js";
import { startCrashReports } from "../src/services/crashReports.js";

const PRIVATE = "cook@example.com";
let sent;

beforeEach(() => {
  sent = [];
  process.env.EXPO_PUBLIC_SENTRY_DSN = "https://key@sentry.invalid/1";
});

global.fetch = async (_, { body } = {}) => {
  if (String(body).includes("event_id")) sent.push(body);
  return { status: 200, headers: new Headers(), json: async () => null };
};

afterAll(() => Sentry.close());

test("with no DSN, Sentry doesn't start", () => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  startCrashReports();
  expect(Sentry.getClient()).toBeUndefined();
});

test("an unhandled error is sent with its stack and no personal data", async () => {
  global.ErrorUtils.setGlobalHandler(() => {});
  startCrashReports();
  Sentry.setUser({ email: PRIVATE });
  Sentry.setExtra("search", PRIVATE);
  Sentry.addBreadcrumb({ message: PRIVATE });

  await global.ErrorUtils.getGlobalHandler()(new RangeError(`No account for ${PRIVATE}`), true);
  await Sentry.flush();

  expect(sent).toHaveLength(1);
  expect(sent[0]).not.toContain(PRIVATE);
  const event = JSON.parse(sent[0].split("\n").at(-1));
  const [{ type, stacktrace }] = event.exception.values;
  expect(type).toBe("RangeError");
  expect(stacktrace.frames).not.toHaveLength(0);
  expect(event.sdk.settings).toEqual({ infer_ip: "never" });
  for (const field of ["user", "request", "breadcrumbs", "contexts", "extra"]) {
    expect(event).not.toHaveProperty(field);
  }
});

test("a screen that crashes is reported, and can be tried again", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  startCrashReports();
  let isBroken = true;
  function Screen() {
    if (isBroken) throw new TypeError(PRIVATE);
    return <Text>Working</Text>;
  }
  render(
    <CrashBoundary>
      <Screen />
    </CrashBoundary>,
  );
  await Sentry.flush();
  expect(sent).toEqual([expect.stringContaining("TypeError")]);

  isBroken = false;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(screen.getByText("Working")).toBeOnTheScreen();
});
