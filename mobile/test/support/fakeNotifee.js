// Only notifee's native half is replaced, so its own JavaScript checks every call that the app makes.
import { DeviceEventEmitter, NativeModules } from "react-native";

const PRESS = 1;
const STATUS_CODES = { undetermined: -1, denied: 0, granted: 1 };

export const phone = {
  reset: () =>
    Object.assign(phone, { permission: "undetermined", answer: "granted", scheduled: [] }),
  tapReminder: () =>
    DeviceEventEmitter.emit("app.notifee.notification-event", { type: PRESS, detail: {} }),
};

const getNotificationSettings = async () => ({
  authorizationStatus: STATUS_CODES[phone.permission],
});

NativeModules.NotifeeApiModule = {
  addListener() {},
  removeListeners() {},
  getInitialNotification: async () => null,
  getNotificationSettings,
  requestPermission() {
    if (phone.permission === "undetermined") phone.permission = phone.answer;
    return getNotificationSettings();
  },
  cancelTriggerNotifications: async () => (phone.scheduled = []),
  createTriggerNotification: async ({ title }, { timestamp }) =>
    phone.scheduled.push({ title, at: new Date(timestamp) }),
};
