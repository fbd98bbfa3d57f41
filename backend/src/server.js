import pino from "pino";
import { createApp } from "./app.js";
import { openDatabase } from "./database/connection.js";
import { listen } from "./httpServer.js";
import { RATE_LIMITS } from "./limits.js";
import { createServices } from "./services/index.js";
import { createWaitingRoom } from "./services/sync/pullService.js";
import { DEFAULTS } from "./settings.js";
import { scheduleCleanUp } from "./tasks/cleanUp.js";
import { createEraser } from "./tasks/eraser.js";

/**
 * Starts the API and the web app, and gives `{ url, close }`.
 * `memory` keeps nothing, `now` is the clock and `logger` is a pino logger.
 */
export async function startServer({
  host = DEFAULTS.host,
  port = DEFAULTS.port,
  dataDir = DEFAULTS.dataDir,
  webDir = DEFAULTS.webDir,
  databaseUrl,
  memory = false,
  billing,
  trustProxy = 0,
  rateLimits: changedRateLimits,
  now = Date.now,
  logger = pino({ enabled: false }, { write() {} }),
} = {}) {
  const rateLimits = { ...RATE_LIMITS, ...changedRateLimits };
  const waitingRoom = createWaitingRoom();
  const database = await openDatabase({
    memory,
    databaseUrl,
    dataDir,
    logger,
    onChange: waitingRoom.wake,
    onGap: waitingRoom.wakeAll,
  });

  const eraser = createEraser({ database, logger });
  const services = createServices({ database, waitingRoom, eraser, billing, rateLimits, now });
  const app = createApp({ services, rateLimits, trustProxy, webDir, logger });
  const http = await listen(app, { host, port }).catch(async (error) => {
    await database.close();
    throw error;
  });
  const cleanUp = scheduleCleanUp({ services, eraser, logger });
  eraser.resume();
  if (billing === "local") logger.warn("local billing is on: any member can have Pro for nothing");

  async function shutDown() {
    await cleanUp.destroy();
    waitingRoom.close();
    await http.drain();
    await eraser.stop();
    await database.close();
  }

  let closing;
  return { url: http.url, close: () => (closing ??= shutDown()) };
}
