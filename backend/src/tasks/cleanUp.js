import cron from "node-cron";

const NIGHTLY = "17 3 * * *";

/** Forgets long-expired invites. It does no harm for several servers each to run it. */
export function scheduleCleanUp({ services, logger }) {
  return cron.schedule(NIGHTLY, async () => {
    try {
      logger.info({ invites: await services.invites.forgetExpired() }, "cleaned up");
    } catch ({ message }) {
      logger.error({ reason: message }, "clean-up failed");
    }
  });
}
