import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";

/** A computer that slept through a reminder has not heard what was logged meanwhile. */
const TOO_LATE_MS = 10 * millisecondsInMinute;

// Both end with the page, as its reminders do.
const pending = new Map();
let leadKeys = [];

// Taken out of the address before the navigator reads it, so that a reload is not another tap.
const openedFor = new URLSearchParams(location.search).get("household");
if (openedFor) history.replaceState(null, "", location.pathname);

// Phone browsers show notifications only through a service worker. Plain HTTP has neither.
const getWorker = async () => navigator.serviceWorker?.getRegistration();

const getShowing = async (filter) => (await (await getWorker())?.getNotifications?.(filter)) ?? [];

async function show({ id, title, body, householdId, isUpdate = false }) {
  pending.delete(id);
  // The tag makes one notification of those from several tabs.
  const options = { body, tag: id, icon: "/icon-192.png", data: { householdId }, silent: isUpdate };
  await (await getWorker())?.showNotification(title, options);
}

async function showWhatIsDue() {
  for (const slot of pending.values()) {
    if (Date.now() - slot.at > TOO_LATE_MS) pending.delete(slot.id);
    else if (slot.at <= Date.now()) await show(slot);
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

  show,

  async cancel(id) {
    pending.delete(id);
    (await getShowing({ tag: id })).forEach((notification) => notification.close());
  },

  async list() {
    const showing = (await getShowing()).map(({ tag, title, body }) => ({
      id: tag,
      title,
      body,
      isShowing: true,
    }));
    return [...pending.values(), ...showing];
  },

  loadLeadKeys: async () => leadKeys,

  async saveLeadKeys(keys) {
    leadKeys = keys;
  },

  /** `public/reminder-tap.js` sends an open page a message, or else opens one with a query. */
  onTap(listener) {
    navigator.serviceWorker?.addEventListener("message", ({ data }) => {
      if (data?.type === "reminderTapped") listener(data.householdId);
    });
    if (openedFor) listener(openedFor);
  },
};
