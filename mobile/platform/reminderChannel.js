import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { t } from "@/utils/translate";

/** Android lets people silence each by itself. */
const KINDS = ["meal", "dose"];

const SHOWN_IN_THE_OPEN_APP = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

const summaryOf = ({ identifier, content: { title, body } }) => ({ id: identifier, title, body });

/** The `ReminderChannel` on the phone's own notifications. See docs/reminders.md. */
export const reminderChannel = {
  /** Makes the phone ready to be reminded. Its push token is null, since nothing is pushed. */
  async registerToken() {
    Notifications.setNotificationHandler({ handleNotification: async () => SHOWN_IN_THE_OPEN_APP });
    for (const kind of Platform.OS === "android" ? KINDS : []) {
      const importance = Notifications.AndroidImportance.HIGH;
      const name = t(`reminders.channel.${kind}`);
      await Notifications.setNotificationChannelAsync(kind, { name, importance });
    }
    return null;
  },

  /** Replaces any pending reminder with the same id. `at` must still be ahead. */
  schedule: ({ id, kind, title, body }, at) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: kind },
    }),

  /** Withdraws a reminder, whether it is pending or already showing. */
  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  /** The pending reminders and those showing, each `{ id, title, body }`. */
  async list() {
    const pending = await Notifications.getAllScheduledNotificationsAsync();
    const showing = await Notifications.getPresentedNotificationsAsync();
    return [...pending, ...showing.map(({ request }) => request)].map(summaryOf);
  },

  onTap: (listener) => Notifications.addNotificationResponseReceivedListener(listener),
};
