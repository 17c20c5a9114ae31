import { Linking, NativeModules } from "react-native";

// Importing notifee throws where its native half is missing, as in Expo Go.
const library = () => require("@notifee/react-native");

const isGranted = ({ authorizationStatus }) =>
  authorizationStatus >= library().AuthorizationStatus.AUTHORIZED;

const installed = {
  isAllowed: async () => isGranted(await library().default.getNotificationSettings()),
  askToAllow: async () => isGranted(await library().default.requestPermission()),
  openSettings: () => Linking.openSettings(),

  /** Replaces all that is scheduled with these `{ title, body, at }` reminders. */
  async schedule(reminders, channelName) {
    const { default: notifee, AlarmType, TriggerType } = library();
    await notifee.cancelTriggerNotifications();
    if (reminders.length === 0) return;
    const channelId = "reminders";
    await notifee.createChannel({ id: channelId, name: channelName });
    for (const { title, body, at } of reminders) {
      await notifee.createTriggerNotification(
        { title, body, android: { channelId, pressAction: { id: "default" } } },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: at.getTime(),
          // Wakes an idle phone, and needs no permission for exact alarms.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    }
  },

  /** Calls `listener` for a tap on a reminder, whether the app was open, behind or closed. */
  async onTap(listener) {
    const { default: notifee, EventType } = library();
    const observe = async ({ type }) => void (type === EventType.PRESS && listener());
    notifee.onForegroundEvent(observe);
    notifee.onBackgroundEvent(observe);
    if (await notifee.getInitialNotification()) listener();
  },
};

/** Null where reminders can't be delivered. */
export const notifications = NativeModules.NotifeeApiModule ? installed : null;
