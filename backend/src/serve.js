import pino from "pino";
import { SetupError } from "./errors/setupError.js";
import { startServer } from "./server.js";

const UNWRITTEN_LOG_BYTES = 1024 * 1024;

const ADVICE = {
  EADDRINUSE: "Another program is using that port. Set PORT to a free one.",
  EADDRNOTAVAIL: "This machine has no such address. Check HOST.",
  SQLITE_NOTADB: "The file in DATA_DIR is damaged. Restore a backup.",
  SQLITE_CORRUPT: "The file in DATA_DIR is damaged. Restore a backup.",
};

function explain(error) {
  // An error with no code comes from a bug, and its stack is the explanation.
  if (!error.code) return error;
  const advice = ADVICE[error.code] ?? "Check HOST, PORT, DATA_DIR and DATABASE_URL.";
  return new SetupError(`The server could not start (${error.message || error.code}). ${advice}`);
}

/**
 * Lines that cannot be written, as on a full disk, wait in memory up to a limit and are then
 * dropped. pino's own destination would end the process on that error, and hang while it exits.
 */
function openLog() {
  const options = { sync: true, maxLength: UNWRITTEN_LOG_BYTES, retryEAGAIN: () => false };
  const log = pino.destination(options).on("error", () => {});
  // A dropped line starts no write, so without this the log would stay silent once there is room.
  return log.on("drop", () => log.write(""));
}

/** Runs the server as this process's job: logs as JSON lines, and stops cleanly on a signal. */
export async function serve({ logLevel = "info", ...options }) {
  const logger = pino({ level: logLevel, timestamp: pino.stdTimeFunctions.isoTime }, openLog());
  const server = await startServer({ ...options, logger }).catch((error) => {
    throw explain(error);
  });

  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, async () => {
      await server.close();
      logger.info({ signal }, "stopped");
    });
  }
  logger.info({ url: server.url }, "listening");
  return server;
}
