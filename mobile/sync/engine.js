import { LIMITS } from "@pet-feeding-log/rules/limits";
import { isAccessRefusal } from "../api/errors.js";
import { createAlarm } from "./alarm.js";
import { createExchange } from "./exchange.js";
import { SaveError } from "./store/layout.js";

function troubleOf(error) {
  if (isAccessRefusal(error)) return "unrecognised";
  return error instanceof SaveError ? "cannotSave" : "offline";
}

/**
 * Keeps the store in step with the server. Its status is:
 * - `isCatchingUp`: started or resumed, with no word from the server yet
 * - `trouble`: null, "offline", "cannotSave", or "unrecognised" (the token was refused)
 * - `progress`: 0 to 1, while a sync of many pages is under way
 */
export function createEngine({ store, session, recoveryKey, now, newId, retryDelay }) {
  const listeners = new Set();
  const troubles = { pull: null, push: null };
  let status = { isCatchingUp: false, trouble: null, progress: 0 };
  let stopRun = null;
  let pollMs = 0;
  const forgetTroubles = () => Object.assign(troubles, { pull: null, push: null });

  function report(changes) {
    const next = { ...status, ...changes, trouble: troubles.pull ?? troubles.push };
    if (Object.keys(next).every((key) => next[key] === status[key])) return;
    status = next;
    listeners.forEach((listener) => listener(status));
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  const onProgress = (progress) => report({ progress });
  const exchange = createExchange({ store, now, newId, onProgress });

  /** Runs `round` again and again, with `rest` between, and backs off while it fails. */
  async function repeat(side, { round, rest }, { signal, backOff }) {
    let failures = 0;
    while (!signal.aborted) {
      try {
        await session.asMember((link) => round({ ...link, signal }));
        if (signal.aborted) return;
        // This side's recovery is good news for the other, which may be deep in its back-off.
        if (failures > 0) backOff.wakeSleepers();
        failures = 0;
        troubles[side] = null;
        report();
        await rest?.();
      } catch (error) {
        if (signal.aborted) return;
        troubles[side] = troubleOf(error);
        report(side === "pull" ? { isCatchingUp: false } : {});
        await backOff.sleep(retryDelay(failures++, error));
      }
    }
  }

  function stop() {
    stopRun?.();
    stopRun = null;
  }

  /** Starts afresh, with no wait: on launch, on foreground and on reconnect. */
  function start() {
    stop();
    const controller = new AbortController();
    const { signal } = controller;
    const backOff = createAlarm();
    const somethingToSend = createAlarm();
    const memberId = store.getState().account?.memberId;
    const unsubscribe = store.subscribe(({ account, outbox }, change) => {
      if (account?.memberId !== memberId) return start();
      if (outbox.length > 0) somethingToSend.ring();
      // A tap is worth a try at once. A reload is not: it follows every write that fails.
      if (change?.queue?.length || change?.settle?.length) backOff.wakeSleepers();
    });
    stopRun = () => {
      unsubscribe();
      controller.abort();
      [backOff, somethingToSend].forEach((alarm) => alarm.ring());
    };

    if (!memberId) forgetTroubles();
    report({ isCatchingUp: Boolean(memberId), progress: 0 });
    if (!memberId) return;

    let isCurrent = false;
    const pullRound = async (link) => {
      const wait = isCurrent && !pollMs ? LIMITS.syncWaitSeconds : 0;
      isCurrent = false;
      isCurrent = await exchange.pull(link, wait);
      if (signal.aborted) return;
      if (isCurrent) report({ isCatchingUp: false, progress: 0 });
      if (store.getState().outbox.length > 0) somethingToSend.ring();
      if (isCurrent) await recoveryKey.keepAlive(link);
    };
    const nextPoll = () => isCurrent && pollMs && backOff.sleep(pollMs);
    repeat("pull", { round: pullRound, rest: nextPoll }, { signal, backOff });
    repeat("push", { round: exchange.push, rest: somethingToSend.sleep }, { signal, backOff });
  }

  return {
    /** With `pollMs`, it asks for news that often, and holds no request open. */
    start(options = {}) {
      pollMs = options.pollMs ?? 0;
      start();
    },
    stop,
    restart: () => stopRun && start(),

    /** For a new token, which the troubles of the old one say nothing about. */
    reset() {
      forgetTroubles();
      if (stopRun) start();
      else report();
    },

    subscribe,
    getStatus: () => status,

    /** One whole exchange with no held request, for work in the background. Throws on failure. */
    syncOnce: () =>
      session.asMember(async (link) => {
        await exchange.whole(link);
        await recoveryKey.keepAlive(link);
      }),

    /** Resolves when the phone has heard from the server, has failed to, or after `limitMs`. */
    async caughtUp(limitMs) {
      if (!status.isCatchingUp) return;
      const alarm = createAlarm();
      const unsubscribe = subscribe(({ isCatchingUp }) => isCatchingUp || alarm.ring());
      await alarm.sleep(limitMs);
      unsubscribe();
    },
  };
}
