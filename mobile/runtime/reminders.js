import { nextCheckAt, planReminders } from "@pet-feeding-log/rules/reminders/plan";
import { setBackgroundAlarm } from "@/platform/backgroundTask";
import { reminderChannel } from "@/platform/reminderChannel";
import { describeReminder } from "@/utils/reminderWording";
import { preferences } from "./preferences";
import { updateReminderAccess } from "./reminderAccess";

let isRegistered = false;

async function makePlan(logs) {
  const isAllowed = (await updateReminderAccess()) === "granted";
  if (!preferences.persist.hasHydrated()) await preferences.persist.rehydrate();
  return planReminders(isAllowed ? logs : [], {
    remindsOfMeals: preferences.getState().remindersOn,
    leadKeys: await reminderChannel.loadLeadKeys(),
  });
}

/** A reminder as the channel takes it. With several households, it says which one it is from. */
function slotOf(reminder, logs) {
  const { id, kind, householdId } = reminder;
  const log = logs.find(({ household }) => household.id === householdId);
  const words = describeReminder(reminder, log, { namesHousehold: logs.length > 1 });
  return { id, kind, householdId, ...words };
}

const saysTheSame = (held, slot) => held?.title === slot.title && held.body === slot.body;

/**
 * Makes the phone's reminders match the plan for its households' `logs`.
 * With `rearm`, those that already match are scheduled again too.
 */
export async function reconcileReminders(logs, { rearm }) {
  if (!isRegistered) await reminderChannel.registerToken();
  isRegistered = true;
  const plan = await makePlan(logs);
  const held = new Map((await reminderChannel.list()).map((one) => [one.id, one]));

  const wanted = new Set([...plan.due, ...plan.upcoming].map(({ id }) => id));
  for (const id of held.keys()) if (!wanted.has(id)) await reminderChannel.cancel(id);

  // A due one may be showing, or still pending: Android can run an alarm up to an hour late.
  for (const reminder of plan.due.filter(({ id }) => held.has(id))) {
    const [former, slot] = [held.get(reminder.id), slotOf(reminder, logs)];
    if (saysTheSame(former, slot)) continue;
    await reminderChannel.show({ ...slot, isUpdate: former.isShowing });
  }

  for (const reminder of plan.upcoming) {
    const slot = slotOf(reminder, logs);
    if (saysTheSame(held.get(slot.id), slot) && !rearm) continue;
    // Its time can pass while the others are being scheduled, and iOS refuses a past one.
    if (reminder.at > Date.now()) await reminderChannel.schedule(slot, reminder.at);
  }

  await reminderChannel.saveLeadKeys(plan.leadKeys);
  // Last, so that the reminders come even if this fails.
  await setBackgroundAlarm((leadMs) => nextCheckAt(plan, Date.now(), leadMs));
}
