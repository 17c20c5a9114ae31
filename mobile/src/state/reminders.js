import { plannedReminders } from "@companion/core/reminders";
import { t } from "i18next";
import { AppState } from "react-native";
import { create } from "zustand";
import { notifications } from "../services/notifications";
import { profileSetting } from "./profile.js";
import { showToast } from "./toast.js";

export const canRemind = notifications !== null;

export const useReminders = create(() => ({
  isAllowed: true,
  wasRefused: false,
  wasTapped: false,
}));

// Not in a component: Android delivers a tap to a closed app before any screen exists.
notifications?.onTap(() => useReminders.setState({ wasTapped: true }));

async function schedule() {
  const isAllowed = await notifications.isAllowed();
  useReminders.setState({ isAllowed });
  const planned = isAllowed ? plannedReminders(profileSetting.value(), new Date()) : [];
  const worded = planned.map(({ kind, at }) => ({
    title: t(`settings.reminders.${kind}.title`),
    body: t(`settings.reminders.${kind}.body`),
    at,
  }));
  await notifications.schedule(worded, t("settings.reminders.title"));
}

let queue = Promise.resolve();

/** Brings the phone's schedule in line with the profile. Runs take turns, so none is doubled. */
export function rescheduleReminders() {
  if (!canRemind) return;
  queue = queue
    .then(schedule)
    .catch(() => showToast(t("settings.reminders.failed"), { isError: true }));
  return queue;
}

export async function setReminder(kind, isOn) {
  if (isOn && !(await notifications.askToAllow())) {
    return useReminders.setState({ isAllowed: false, wasRefused: true });
  }
  await profileSetting.update({ [kind]: isOn });
  await rescheduleReminders();
}

export const openNotificationSettings = () => notifications.openSettings();

async function comeForward() {
  await profileSetting.update({ lastActiveAt: new Date().toISOString() });
  await rescheduleReminders();
}

/** Counts now, and each return to the app, as activity. Gives the function that stops. */
export function trackActivity() {
  comeForward();
  const subscription = AppState.addEventListener(
    "change",
    (state) => state === "active" && comeForward(),
  );
  return () => subscription.remove();
}
