import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { t } from "@/utils/translate";

/** Each kind is a channel of its own, which Android lets people silence separately. */
const KINDS = ["meal", "dose"];

const LEAD_KEYS = "scheduledLeads";

/** An update rewords a reminder that has already sounded, so it makes no banner and no sound. */
async function handleNotification(notification) {
  const isNew = !notification.request.content.data?.isUpdate;
  return {
    shouldShowBanner: isNew,
    shouldShowList: true,
    shouldPlaySound: isNew,
    shouldSetBadge: false,
  };
}

const submit = ({ id, title, body, householdId, isUpdate = false }, trigger) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: !isUpdate,
      interruptionLevel: isUpdate ? "passive" : "active",
      data: { householdId, isUpdate },
    },
    trigger,
  });

const summaryOf = ({ identifier, content: { title, body } }) => ({ id: identifier, title, body });

/** The `ReminderChannel` on the phone's own notifications. See docs/reminders.md. */
export const reminderChannel = {
  /** Makes the phone ready to be reminded. Its push token is null, since nothing is pushed. */
  async registerToken() {
    Notifications.setNotificationHandler({ handleNotification });
    for (const kind of Platform.OS === "android" ? KINDS : []) {
      const importance = Notifications.AndroidImportance.HIGH;
      const name = t(`reminders.channel.${kind}`);
      await Notifications.setNotificationChannelAsync(kind, { name, importance });
    }
    return null;
  },

  /** Replaces any pending reminder with the same id. `at` must still be ahead. */
  schedule: (slot, at) =>
    submit(slot, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: slot.kind,
    }),

  /** Shows a reminder now, in place of the one with its id. With `isUpdate`, it makes no sound. */
  async show(slot) {
    await Notifications.cancelScheduledNotificationAsync(slot.id);
    await submit(slot, { channelId: slot.kind });
  },

  /** Withdraws a reminder, whether it is pending or already showing. */
  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  /** The pending reminders and those showing, each `{ id, title, body, isShowing }`. */
  async list() {
    const pending = await Notifications.getAllScheduledNotificationsAsync();
    const showing = await Notifications.getPresentedNotificationsAsync();
    return [
      ...pending.map((request) => ({ ...summaryOf(request), isShowing: false })),
      ...showing.map(({ request }) => ({ ...summaryOf(request), isShowing: true })),
    ];
  },

  /** The system forgets a reminder once it is swiped away, so the plan's `leadKeys` are stored. */
  loadLeadKeys: async () => JSON.parse(await AsyncStorage.getItem(LEAD_KEYS)) ?? [],
  saveLeadKeys: (keys) => AsyncStorage.setItem(LEAD_KEYS, JSON.stringify(keys)),

  /** Calls `listener(householdId)` for each tap, and for the one that started the app. */
  onTap(listener) {
    const report = (response) => {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data?.householdId);
    };
    Notifications.addNotificationResponseReceivedListener(report);
    const launching = Notifications.getLastNotificationResponse();
    if (launching) report(launching);
  },
};
