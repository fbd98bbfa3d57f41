import pino from "pino";
import { SetupError } from "./errors/setupError.js";
import { startServer } from "./server.js";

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

/** Runs the server as this process's job: logs as JSON lines, and stops cleanly on a signal. */
export async function serve({ logLevel = "info", ...options }) {
  const logger = pino({ level: logLevel, timestamp: pino.stdTimeFunctions.isoTime });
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
