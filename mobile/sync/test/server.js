import { startServer } from "../../../backend/src/server.js";

/** The real server, which can be restarted, backed up, restored and lost. */
export async function startTestServer(newStorage, options) {
  let live = await newStorage();
  let backup = null;
  const start = () => startServer({ port: 0, billing: "local", ...live.options, ...options });
  let running = await start();

  async function whileStopped(work) {
    const stopping = running;
    running = null;
    await stopping.close();
    await work?.();
    running = await start();
  }

  const replaceWith = (original) =>
    whileStopped(async () => {
      await live.remove();
      live = await newStorage(original);
    });

  return {
    /** Null while it is stopped. */
    getUrl: () => running?.url ?? null,
    restart: () => whileStopped(),
    backUp: () =>
      whileStopped(async () => {
        await backup?.remove();
        backup = await newStorage(live);
      }),
    restore: () => replaceWith(backup),
    loseEverything: () => replaceWith(),
    async close() {
      await running?.close();
      await Promise.all([live.remove(), backup?.remove()]);
    },
  };
}
