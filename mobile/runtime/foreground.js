import { usePreferences } from "@/hooks/store/preferences";
import { useReminderAccess } from "@/hooks/store/reminderAccess";
import { watchPresence } from "@/platform/presence";
import { client } from "./client";
import { refresh, syncAndRefresh } from "./refresh";

/** Long enough for a tap's result to be drawn first, and for a burst of changes to count as one. */
const REFRESH_DELAY_MS = 300;

/** Syncs while the app is on screen, and keeps the reminders and the widget following the store. */
export function followPresence() {
  const { store, engine } = client;
  let isAwake = false;
  let rearm = false;
  let timer = null;
  let seenRevision = null;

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

  store.subscribe(({ revision }) => {
    if (revision !== seenRevision) refreshSoon();
    seenRevision = revision;
  });
  usePreferences.subscribe(
    (now, before) => now.remindersOn !== before.remindersOn && refreshSoon(),
  );
  useReminderAccess.subscribe((now, before) => now.access !== before.access && refreshSoon());

  watchPresence({
    onWake() {
      // Alarms set before exact ones were allowed stay inexact, and a force stop drops them all.
      rearm ||= !isAwake;
      isAwake = true;
      engine.start();
      refreshSoon();
    },
    onSleep() {
      isAwake = false;
      engine.stop();
      refreshNow();
      // A feeding logged just before the phone is pocketed should still reach the others.
      if (store.getState().outbox.length > 0) syncAndRefresh().catch(() => {});
    },
  });
}
