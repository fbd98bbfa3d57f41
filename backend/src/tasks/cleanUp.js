import cron from "node-cron";

const NIGHTLY = "17 3 * * *";

/** Forgets long-expired invites, and resumes a failed erasure. Several servers may each run it. */
export function scheduleCleanUp({ services, eraser, logger }) {
  return cron.schedule(NIGHTLY, async () => {
    eraser.resume();
    try {
      logger.info({ invites: await services.invites.forgetExpired() }, "cleaned up");
    } catch ({ message }) {
      logger.error({ reason: message }, "clean-up failed");
    }
  });
}
