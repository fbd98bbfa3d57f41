import { isPro } from "@pet-feeding-log/rules/household";
import { planReminders } from "@pet-feeding-log/rules/reminders/plan";
import { reminderChannel } from "@/platform/reminderChannel";
import { describeReminder } from "@/utils/reminderWording";
import { preferences } from "./preferences";
import { updateReminderAccess } from "./reminderAccess";

const NO_REMINDERS = { due: [], upcoming: [] };

let isRegistered = false;

async function plan(log) {
  if ((await updateReminderAccess()) !== "granted" || !log) return NO_REMINDERS;
  if (!preferences.persist.hasHydrated()) await preferences.persist.rehydrate();
  return planReminders({
    ...log,
    isPro: isPro(log.household, log.serverNow),
    remindsOfMeals: preferences.getState().remindersOn,
  });
}

/**
 * Makes the phone's reminders match the plan for `log`, which is null outside a household.
 * With `rearm`, those that already match are scheduled again too.
 */
export async function reconcileReminders(log, { rearm }) {
  if (!isRegistered) await reminderChannel.registerToken();
  isRegistered = true;
  const { due, upcoming } = await plan(log);
  const held = new Map((await reminderChannel.list()).map((one) => [one.id, one]));

  // A due one may be showing, or still pending: Android can run an alarm up to an hour late.
  const wanted = new Set([...due, ...upcoming].map(({ id }) => id));
  for (const id of held.keys()) if (!wanted.has(id)) await reminderChannel.cancel(id);

  for (const reminder of upcoming) {
    const { id, kind, at } = reminder;
    const { title, body } = describeReminder(reminder, log.calendar);
    const matches = held.get(id)?.title === title && held.get(id).body === body;
    if ((matches && !rearm) || at <= Date.now()) continue;
    await reminderChannel.schedule({ id, kind, title, body }, at);
  }
}
