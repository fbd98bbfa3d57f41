import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { startServer } from "../../../backend/src/server.js";

/** The real server on a SQLite file, which can be restarted, backed up, restored and lost. */
export async function startTestServer(options = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), "pet-feeding-log-"));
  const dataDir = path.join(folder, "live");
  const backupDir = path.join(folder, "backup");
  const remove = (dir) => rm(dir, { recursive: true, force: true });
  const start = () => startServer({ port: 0, dataDir, billing: "local", ...options });
  let running = await start();

  async function replace(dir, source) {
    await remove(dir);
    await cp(source, dir, { recursive: true });
  }

  async function whileStopped(work) {
    const stopping = running;
    running = null;
    await stopping.close();
    await work?.();
    running = await start();
  }

  return {
    /** Null while it is stopped. */
    getUrl: () => running?.url ?? null,
    restart: () => whileStopped(),
    backUp: () => whileStopped(() => replace(backupDir, dataDir)),
    restore: () => whileStopped(() => replace(dataDir, backupDir)),
    loseEverything: () => whileStopped(() => remove(dataDir)),
    async close() {
      await running?.close();
      await remove(folder);
    },
  };
}
