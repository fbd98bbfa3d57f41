import { startServer } from "../../../backend/src/server.js";

/** The real server, which can be restarted, upgraded, backed up, restored and lost. */
export async function startTestServer(newStorage, options, startFirst = startServer) {
  let live = await newStorage();
  let backup = null;
  const start = (launch) => launch({ port: 0, billing: "local", ...live.options, ...options });
  let running = await start(startFirst);

  async function whileStopped(work) {
    const stopping = running;
    running = null;
    await stopping.close();
    await work?.();
    running = await start(startServer);
  }

  const replaceWith = (original) =>
    whileStopped(async () => {
      await live.remove();
      live = await newStorage(original);
    });

  return {
    /** Null while it is stopped. */
    getUrl: () => running?.url ?? null,
    /** Brings up the present release, whichever one `startFirst` started. */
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
