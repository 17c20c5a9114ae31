import { act, screen } from "@testing-library/react-native";
import { profileSetting } from "../src/state/profile.js";
import { openApp, restartApp, tap, type } from "./support/app.js";
import { api, SILENCE } from "./support/fakeApi.js";
import { device } from "./support/fakeDevice.js";

const SESSION = { body: { token: "token-1", userId: "user-1" } };

async function submit(email, password, button = "Sign in") {
  await type("Email", email);
  await type("Password", password);
  await tap(button);
}

async function openSignedIn() {
  api.on("POST /auth/login", SESSION);
  await openApp();
  await tap("Settings");
  await tap("Sign in");
  await submit("cook@example.com", "long enough");
  await screen.findByText("Signed in");
}

jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });

test("an account is made in onboarding, and its token goes to the keychain", async () => {
  api.on("POST /auth/register", SESSION);
  await openApp({ profile: null });
  await tap("I understand");
  await tap("Continue");
  await tap("Sign in");
  await tap("Create account", "radio");
  await submit("cook", "short", "Create account");
  expect(screen.getByText("That doesn't look like an email address.")).toBeOnTheScreen();
  expect(screen.getByText("Use at least 8 characters.")).toBeOnTheScreen();
  expect(api.requests).toEqual([]);

  await submit(" Cook@Example.com ", "long enough", "Create account");
  expect(await screen.findByText("cook@example.com")).toBeOnTheScreen();
  expect([...device.keychain.values()]).toEqual(["token-1"]);
  expect(profileSetting.value().userId).toBe("user-1");
});

test("a refusal, or ten seconds of silence, leaves a local user", async () => {
  api.on("POST /auth/login", { status: 401, body: { code: "wrong_credentials" } });
  await openApp();
  await tap("Settings");
  await tap("Sign in");
  await submit("cook@example.com", "wrong");
  expect(screen.getByText("The email address or password is wrong.")).toBeOnTheScreen();

  api.on("POST /auth/login", SILENCE);
  await tap("Sign in");
  await act(() => jest.advanceTimersByTimeAsync(9_000));
  expect(screen.queryByText("Couldn't sign in")).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  expect(screen.getByText("Couldn't sign in")).toBeOnTheScreen();
  await tap("Continue without an account");
  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  expect(profileSetting.value().userId).toBeNull();
});

test("a session outlives an offline restart, and signing out revokes its token", async () => {
  await openSignedIn();
  api.reset();
  await restartApp();
  await tap("Settings");
  await tap("Sign out");
  expect(api.requests).toMatchObject([
    { route: "POST /auth/logout", headers: { Authorization: "Bearer token-1" } },
  ]);
  expect(device.keychain.size).toBe(0);
  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test.each([
  ["Account deleted", { status: 204 }, null],
  ["Sign in again to delete the account.", { status: 401, body: { code: "token_refused" } }, null],
  ["Deleting the account needs a connection.", { status: 502, body: "Bad gateway" }, "user-1"],
])("deleting the account can end in: %s", async (message, reply, userId) => {
  await openSignedIn();
  api.on("DELETE /auth/account", reply);
  await tap("Delete account");
  await tap("Delete");
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(api.requests[1].headers.Authorization).toBe("Bearer token-1");
  expect(profileSetting.value().userId).toBe(userId);
});
