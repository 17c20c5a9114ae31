// First, because the app looks for notifee's native half as it loads.
import { phone } from "./support/fakeNotifee.js";
import { act, screen } from "@testing-library/react-native";
import { differenceInHours } from "date-fns/differenceInHours";
import { AppState, Linking } from "react-native";
import { openApp, settle, tap } from "./support/app.js";

beforeEach(() => void phone.reset());

async function comeForward() {
  const [, listener] = AppState.addEventListener.mock.calls.at(-1);
  await act(async () => listener("active"));
}

test("the Sunday toggle schedules Sundays at 10:00, and turning it off cancels them", async () => {
  await openApp();
  await tap("Settings");
  await tap("Sunday planning", "switch");
  const times = phone.scheduled.map(({ at }) => [at.getDay(), at.getHours(), at.getMinutes()]);
  expect(times).toEqual(Array(26).fill([0, 10, 0]));
  await tap("Sunday planning", "switch");
  expect(phone.scheduled).toEqual([]);
});

test("each return to the app moves the one check-in to a week ahead", async () => {
  phone.permission = "granted";
  await openApp({ profile: { checkInReminder: true, lastActiveAt: "2020-01-01T00:00:00.000Z" } });
  await comeForward();
  await comeForward();
  expect(phone.scheduled.map(({ at }) => differenceInHours(at, new Date()))).toEqual([7 * 24]);
});

test("when denied, the toggles lead to the system's settings", async () => {
  phone.answer = "denied";
  await openApp();
  await tap("Settings");
  await tap("Check-in", "switch");
  expect(screen.getAllByText("Enable in system settings")).toHaveLength(2);
  expect(screen.getByRole("switch", { name: "Check-in" })).not.toBeChecked();
  await tap("Check-in", "switch");
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.permission = "granted";
  await comeForward();
  await tap("Check-in", "switch");
  expect(phone.scheduled).toHaveLength(1);
});

test("tapping a reminder opens What can I make?", async () => {
  await openApp();
  await act(async () => phone.tapReminder());
  expect(screen.getByText("Your pantry is empty")).toBeOnTheScreen();
});

test("deleting all data cancels the reminders", async () => {
  phone.permission = "granted";
  await openApp({ profile: { sundayReminder: true, checkInReminder: true } });
  await tap("Settings");
  expect(phone.scheduled).toHaveLength(27);
  await tap("Delete all data");
  await tap("Delete");
  await settle();
  expect(phone.scheduled).toEqual([]);
});
