import { readRecent } from "@/sync/store/reading";
import { createTurns } from "@/sync/turns";
import { households } from "./households";
import { reconcileReminders } from "./reminders";
import { updateWidget } from "./widget";

/** A household's view with its recent entries, `now`, `serverNow` and `heardAt`. */
async function readLog(client) {
  const state = await client.store.open();
  if (!state.view) return null;
  const now = client.now();
  const times = { now, serverNow: client.serverNow(), heardAt: state.position.heardAt };
  return { ...state.view, ...(await readRecent(state, now)), ...times };
}

/** The log of each household that has had its first sync. */
async function readLogs() {
  await households.open();
  return (await Promise.all(households.joined().map(readLog))).filter(Boolean);
}

async function run(options) {
  const logs = await readLogs();
  // Neither waits for the other, or is kept from running by the other's failure.
  const outcomes = await Promise.allSettled([
    updateWidget(logs),
    reconcileReminders(logs, options),
  ]);
  const failed = outcomes.find(({ status }) => status === "rejected");
  if (failed) throw failed.reason;
}

const inTurn = createTurns();

/** Brings what shows outside the app, the reminders and the widget, into line with the store. */
export const refresh = ({ rearm = false } = {}) => inTurn(() => run({ rearm }));
