import { watchPresence } from "@/platform/presence";
import { households } from "./households";
import { preferences } from "./preferences";
import { refresh, syncAndRefresh } from "./refresh";
import { reminderAccess } from "./reminderAccess";

/** Long enough for a tap's result to be drawn first, and for a burst of changes to count as one. */
const REFRESH_DELAY_MS = 300;

const hasUnsent = ({ store }) => store.getState().outbox.length > 0;

/** Syncs while the app is on screen, and keeps the reminders and the widget following the store. */
export function followPresence() {
  let isAwake = false;
  let rearm = false;
  let timer = null;
  const seenRevisions = new Map();

  function refreshNow() {
    clearTimeout(timer);
    timer = null;
    // The next change or wake tries again.
    refresh({ rearm }).catch(console.warn);
    rearm = false;
  }

  function refreshSoon() {
    // Android stops the timers of an app in the background.
    if (isAwake) timer ??= setTimeout(refreshNow, REFRESH_DELAY_MS);
    else refreshNow();
  }

  households.subscribe((client) => {
    const { revision } = client.store.getState();
    if (revision !== seenRevisions.get(client)) refreshSoon();
    seenRevisions.set(client, revision);
  });
  preferences.subscribe((now, before) => now.remindersOn !== before.remindersOn && refreshSoon());
  reminderAccess.subscribe((now, before) => now.access !== before.access && refreshSoon());

  watchPresence({
    onWake() {
      // Alarms set before exact ones were allowed stay inexact, and a force stop drops them all.
      rearm ||= !isAwake;
      isAwake = true;
      households.start();
      refreshSoon();
    },
    onSleep() {
      isAwake = false;
      households.stop();
      refreshNow();
      // A feeding logged just before the phone is pocketed should still reach the others.
      if (households.joined().some(hasUnsent)) syncAndRefresh().catch(() => {});
    },
  });
}
