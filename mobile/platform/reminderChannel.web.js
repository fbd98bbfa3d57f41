import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";

/** A computer that slept through a reminder has not heard what was logged meanwhile. */
const TOO_LATE_MS = 10 * millisecondsInMinute;

const pending = new Map();

// Phone browsers show notifications only through a service worker. Plain HTTP has neither.
const getWorker = async () => navigator.serviceWorker?.getRegistration();

const getShowing = async (filter) => (await (await getWorker())?.getNotifications?.(filter)) ?? [];

async function showWhatIsDue() {
  for (const { id, title, body, at } of pending.values()) {
    if (at > Date.now()) continue;
    pending.delete(id);
    if (Date.now() - at > TOO_LATE_MS) continue;
    // The tag makes one notification of those from several tabs.
    await (await getWorker())?.showNotification(title, { body, tag: id, icon: "/icon-192.png" });
  }
}

/** The `ReminderChannel` of a browser, which reminds only while the page is open. */
export const reminderChannel = {
  async registerToken() {
    // Polled, since a long timer stops while the computer sleeps.
    setInterval(() => showWhatIsDue().catch(console.warn), millisecondsInSecond);
    return null;
  },

  schedule: async (slot, at) => pending.set(slot.id, { ...slot, at }),

  async cancel(id) {
    pending.delete(id);
    (await getShowing({ tag: id })).forEach((notification) => notification.close());
  },

  async list() {
    const showing = (await getShowing()).map(({ tag, title, body }) => ({ id: tag, title, body }));
    return [...pending.values(), ...showing];
  },

  /** `public/reminder-tap.js` sends the message. */
  onTap: (listener) =>
    navigator.serviceWorker?.addEventListener("message", ({ data }) => {
      if (data === "reminderTapped") listener();
    }),
};
