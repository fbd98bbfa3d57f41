import { LIMITS } from "@pet-feeding-log/rules/limits";
import { isAccessRefusal, isEviction } from "../api/errors.js";
import { createAlarm } from "./alarm.js";
import { createExchange } from "./exchange.js";
import { SaveError } from "./store/layout.js";

const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 30_000;

function retryDelay(failures, error) {
  const ceiling = Math.min(SLOWEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures);
  // The jitter keeps every phone from coming back at once after an outage.
  return Math.max(ceiling * (0.5 + Math.random() / 2), error.retryAfterMs ?? 0);
}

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
export function createEngine({ store, session, now, newId }) {
  const listeners = new Set();
  const troubles = { pull: null, push: null };
  let status = { isCatchingUp: false, trouble: null, progress: 0 };
  let stopRun = null;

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

  async function withApi(work) {
    try {
      return await work(await session.connect());
    } catch (error) {
      if (isEviction(error)) await session.forget(error.code);
      throw error;
    }
  }

  /** Runs `round` again and again, backing off while it fails. */
  async function repeat(side, round, { signal, alarms }) {
    const otherSide = side === "pull" ? "push" : "pull";
    let failures = 0;
    while (!signal.aborted) {
      try {
        await withApi(round);
        // This side's recovery is good news for the other, which may be deep in its back-off.
        if (failures > 0) alarms[otherSide].ring();
        failures = 0;
        troubles[side] = null;
        report();
        if (side === "push") await alarms.push.sleep();
      } catch (error) {
        if (signal.aborted) return;
        troubles[side] = troubleOf(error);
        report(side === "pull" ? { isCatchingUp: false } : {});
        await alarms[side].sleep(retryDelay(failures++, error));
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
    const alarms = { pull: createAlarm(), push: createAlarm() };
    const memberId = store.getState().account?.memberId;
    const unsubscribe = store.subscribe(({ account, outbox }) => {
      if (account?.memberId !== memberId) start();
      else if (outbox.length > 0 || troubles.push) alarms.push.ring();
    });
    stopRun = () => {
      unsubscribe();
      controller.abort();
      Object.values(alarms).forEach((alarm) => alarm.ring());
    };

    if (!memberId) Object.assign(troubles, { pull: null, push: null });
    report({ isCatchingUp: Boolean(memberId), progress: 0 });
    if (!memberId) return;

    let isCurrent = false;
    const pullRound = async (api) => {
      const wait = isCurrent ? LIMITS.syncWaitSeconds : 0;
      isCurrent = false;
      isCurrent = await exchange.pull(api, { wait, signal });
      if (signal.aborted) return;
      if (isCurrent) report({ isCatchingUp: false, progress: 0 });
      if (store.getState().outbox.length > 0) alarms.push.ring();
    };
    repeat("pull", pullRound, { signal, alarms });
    repeat("push", (api) => exchange.push(api, signal), { signal, alarms });
  }

  return {
    start,
    stop,
    restart: () => stopRun && start(),
    subscribe,
    getStatus: () => status,

    /** One whole exchange with no held request, for work in the background. Throws on failure. */
    syncOnce: () =>
      withApi(async (api) => {
        await exchange.push(api);
        while (store.getState().account && !(await exchange.pull(api, {})));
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
