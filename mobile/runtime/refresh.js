import { readRecent } from "@/sync/store/reading";
import { createTurns } from "@/sync/turns";
import { showOnWidget } from "@/widgets";
import { client, openClient } from "./client";
import { reconcileReminders } from "./reminders";

/** The store's view with the recent `events` and `doses`, `now` and `heardAt`. Null with no view. */
async function readLog() {
  await openClient();
  const state = await client.store.open();
  if (!state.view) return null;
  const now = client.now();
  return { ...state.view, ...(await readRecent(state, now)), now, heardAt: state.position.heardAt };
}

async function run(options) {
  const log = await readLog();
  // Neither waits for the other, or is kept from running by the other's failure.
  const outcomes = await Promise.allSettled([showOnWidget(log), reconcileReminders(log, options)]);
  const failed = outcomes.find(({ status }) => status === "rejected");
  if (failed) throw failed.reason;
}

const inTurn = createTurns();

/** Brings what shows outside the app, the reminders and the widget, into line with the store. */
export const refresh = ({ rearm = false } = {}) => inTurn(() => run({ rearm }));

/** The work of a phone whose app is not on screen. A failed sync still refreshes, then throws. */
export async function syncAndRefresh() {
  await openClient();
  try {
    if (client.store.getState().account) await client.engine.syncOnce();
  } finally {
    await refresh();
  }
}
