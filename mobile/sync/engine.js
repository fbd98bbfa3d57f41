import { LIMITS } from "@pet-feeding-log/rules/limits";
import { isAccessRefusal, isEviction, UnreachableError } from "../api/errors.js";
import { createAlarm } from "./alarm.js";
import { backfill } from "./backfill.js";
import { findBatch, isStillMember, pull, push } from "./exchange.js";
import { NewerFormatError, SaveError } from "./store/layout.js";

function troubleOf(error) {
  if (error instanceof UnreachableError) return error.trouble;
  if (isAccessRefusal(error)) return "unrecognised";
  if (error instanceof NewerFormatError) return "updateApp";
  return error instanceof SaveError ? "cannotSave" : "unexpected";
}

async function pushAndPull(link) {
  // Only a pull can end a membership, so a push that is told of it still goes on to one.
  await push(link).catch((error) => {
    if (!isEviction(error)) throw error;
  });
  while (isStillMember(link) && !(await pull(link)));
}

/**
 * Keeps the store in step with the server, through three loops: pull, push and backfill. Its status:
 * - `isCatchingUp`: it has started or resumed, and has neither heard from the server nor failed to
 * - `trouble`: null, an `UnreachableError`'s, "unrecognised" (the sign-in is refused or cannot be
 *   read), "cannotSave" or "unexpected"
 */
export function createEngine({ store, session, recoveryKey, now, newId, retryDelay, untilDrawn }) {
  const listeners = new Set();
  const shared = { store, session, now, newId, sent: new Set() };
  let troubles = {};
  let status = { isCatchingUp: false, trouble: null };
  let stopRun = null;
  let pollMs = 0;

  const withLink = (work, signal) =>
    session.asMember((member) => work({ ...shared, ...member, signal }));

  function report(isCatchingUp = status.isCatchingUp) {
    const trouble = troubles.pull ?? troubles.push ?? troubles.backfill ?? null;
    if (isCatchingUp === status.isCatchingUp && trouble === status.trouble) return;
    status = { isCatchingUp, trouble };
    listeners.forEach((listener) => listener(status));
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Runs `round` again and again, with `rest` between, and backs off while it fails. */
  async function repeat(loop, { round, rest }, { signal, backOff }) {
    let failures = 0;
    while (!signal.aborted) {
      try {
        await withLink(round, signal);
        if (signal.aborted) return;
        // If this loop gets through again, so will the others, which may be deep in a back-off.
        if (failures > 0) backOff.wakeSleepers();
        failures = 0;
        troubles[loop] = null;
        report();
        await rest();
      } catch (error) {
        if (signal.aborted) return;
        // Only a pull settles whether a membership has ended, and it is about to be told too.
        if (loop === "pull" || !isEviction(error)) troubles[loop] = troubleOf(error);
        report(status.isCatchingUp && loop !== "pull");
        await backOff.sleep(retryDelay(failures++, error));
      }
    }
  }

  function stop() {
    stopRun?.();
    stopRun = null;
  }

  function run() {
    stop();
    const controller = new AbortController();
    const { signal } = controller;
    const [backOff, toSend, toBackfill] = [createAlarm(), createAlarm(), createAlarm()];
    const { memberId, serverUrl } = store.getState().account ?? {};
    let isCurrent = false;

    function wakeLoopsWithWork() {
      const { outbox, position } = store.getState();
      if (outbox.length > 0) toSend.ring();
      if (position.older) toBackfill.ring();
    }

    const unsubscribe = store.subscribe(({ account }, change) => {
      if (account?.memberId !== memberId || account?.serverUrl !== serverUrl) return reset();
      wakeLoopsWithWork();
      // A tap ends a back-off. A reload does not, because one follows every write that fails.
      if (change?.queue?.length || change?.settle?.length) backOff.wakeSleepers();
    });
    stopRun = () => {
      unsubscribe();
      controller.abort();
      [backOff, toSend, toBackfill].forEach((alarm) => alarm.ring());
    };

    report(Boolean(memberId));
    if (!memberId) return;

    async function pullRound(link) {
      const wait = isCurrent && !pollMs ? LIMITS.syncWaitSeconds : 0;
      // It stays false if the pull throws, so that the retry is not held.
      isCurrent = false;
      isCurrent = await pull(link, wait);
      if (signal.aborted) return;
      if (isCurrent) report(false);
      wakeLoopsWithWork();
      if (isCurrent) await recoveryKey.keepAlive(link);
    }
    const untilNextPoll = () => isCurrent && pollMs && backOff.sleep(pollMs);
    const untilNextPush = () => toSend.sleep().then(untilDrawn);
    // On a slow link, older months must not hold up today's news.
    const backfillRound = (link) => status.isCatchingUp || backfill(link);

    repeat("pull", { round: pullRound, rest: untilNextPoll }, { signal, backOff });
    repeat("push", { round: push, rest: untilNextPush }, { signal, backOff });
    repeat("backfill", { round: backfillRound, rest: toBackfill.sleep }, { signal, backOff });
  }

  /** For a new sign-in or address, about which the troubles of the old one say nothing. */
  function reset() {
    troubles = {};
    if (stopRun) run();
    else report();
  }

  return {
    /**
     * Starts afresh with no wait: on launch, on coming to the foreground and on a new network.
     * With `pollMs`, it asks for news that often instead of holding a request open.
     */
    start(options = {}) {
      pollMs = options.pollMs ?? 0;
      run();
    },

    /** A tap that is waiting to catch up goes ahead, since Android pauses its timer from now on. */
    stop() {
      stop();
      report(false);
    },

    restart: () => stopRun && run(),
    reset,
    subscribe,
    getStatus: () => status,

    /** One whole exchange with no held request, for work in the background. Throws on failure. */
    syncOnce: ({ withHistory = true } = {}) =>
      withLink(async (link) => {
        await pushAndPull(link);
        // The pull may have cured a refusal, or found what a restored server lacks.
        if (findBatch(link)) await pushAndPull(link);
        await recoveryKey.keepAlive(link);
        while (withHistory && !(await backfill(link))) await pushAndPull(link);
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
