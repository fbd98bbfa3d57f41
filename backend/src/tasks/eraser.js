import { eraseOldest, findHalfErased } from "../repositories/householdRepository.js";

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

  return {
    finish: (householdId) => queue(() => eraseRest(householdId)),

    /** Takes up whatever a stop or a failure cut short. */
    resume: () =>
      queue(async () => {
        for (const householdId of await findHalfErased(database.db)) await eraseRest(householdId);
      }),

    stop() {
      isStopped = true;
      return lastJob;
    },
  };
}
