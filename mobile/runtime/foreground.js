import { isPro } from "@pet-feeding-log/rules/household";
import { runBackgroundTaskNow } from "@/platform/backgroundTask";
import { watchPresence } from "@/platform/presence";
import { countUnsent } from "./background";
import { households } from "./households";
import { preferences } from "./preferences";
import { refresh } from "./refresh";
import { reminderAccess } from "./reminderAccess";
import { forgetStoppedTaps } from "./widget";

/** Long enough for a tap's result to be drawn first, and for a burst of changes to count as one. */
const REFRESH_DELAY_MS = 300;

/** Changes whenever a household's reminders may have. Pro can lapse with no change to the data. */
function versionOf({ store, serverNow }) {
  const { revision, view } = store.getState();
  return `${revision}/${Boolean(view) && isPro(view.household, serverNow())}`;
}

/** Syncs while the app is on screen, and keeps the reminders and the widget following the store. */
export function followPresence() {
  let isAwake = false;
  let rearm = false;
  let timer = null;
  let unsentCount = 0;
  const seenVersions = new Map();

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

  /** A feeding logged as the phone is pocketed should still reach the others. */
  const sendInBackground = () => runBackgroundTaskNow().catch(console.warn);

  households.subscribe((client) => {
    const version = versionOf(client);
    if (version !== seenVersions.get(client)) refreshSoon();
    seenVersions.set(client, version);
    // A tap's feeding can reach the disk just after the app has left the screen.
    if (!isAwake && countUnsent() > unsentCount) sendInBackground();
    unsentCount = countUnsent();
  });
  preferences.subscribe((now, before) => now.remindersOn !== before.remindersOn && refreshSoon());
  reminderAccess.subscribe((now, before) => now.access !== before.access && refreshSoon());

  watchPresence({
    onWake() {
      // Alarms set before exact ones were allowed stay inexact, and a force stop drops them all.
      rearm ||= !isAwake;
      isAwake = true;
      households.start();
      forgetStoppedTaps();
      refreshSoon();
    },
    onSleep() {
      isAwake = false;
      households.stop();
      refreshNow();
      if (countUnsent() > 0) sendInBackground();
    },
  });
}
