import { setTimeout as sleep } from "node:timers/promises";
import { eraseOldest, findHalfErased } from "../repositories/householdRepository.js";

const RETRY_MS = 250;

/**
 * Erases deleted households' histories, a little in each transaction: on SQLite, years of feedings
 * in one would hold up every other household for a second.
 */
export function createEraser({ database, logger }) {
  let isStopped = false;
  let lastJob = Promise.resolve();

  function queue(job) {
    lastJob = lastJob
      .then(job)
      .catch(({ message }) => logger.error({ reason: message }, "erasing failed"));
  }

  async function eraseRest(householdId) {
    while (!isStopped && (await database.transact((db) => eraseOldest(db, householdId))));
  }

  async function eraseAll(householdIds) {
    for (const householdId of householdIds) await eraseRest(householdId);
    while (!isStopped && !(await database.wipeDeleted())) await sleep(RETRY_MS);
  }

  return {
    finish: (householdId) => queue(() => eraseAll([householdId])),

    /** Takes up whatever a stop or a failure cut short. */
    resume: () => queue(async () => eraseAll(await findHalfErased(database.db))),

    stop() {
      isStopped = true;
      return lastJob;
    },
  };
}
