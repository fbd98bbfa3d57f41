import { execFile } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import pino from "pino";
import { startServer } from "../../src/server.js";
import { describeOnEachDatabase } from "./databases.js";
import { spawnLimited } from "./smallDisk.js";
import { waitForOutput } from "./waiting.js";

export const CLI = fileURLToPath(new URL("../../src/cli.js", import.meta.url));

export const HOUR = 60 * 60 * 1000;
export const DAY = 24 * HOUR;
export const START = "2027-03-01T05:00:00.000Z";

/** Starts a server in this process. As with a launched one, `server.log` is all that it has logged. */
async function startInto(server, options) {
  server.log = "";
  const logger = pino({ level: "debug" }, { write: (line) => (server.log += line) });
  return Object.assign(
    server,
    await startServer({ port: 0, billing: "local", logger, ...options }),
  );
}

/** Gives `start(options)`. Its servers close after each test. */
export function serversPerTest() {
  const servers = [];
  afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));
  return async (options) => {
    servers.push(await startInto({}, options));
    return servers.at(-1);
  };
}

/** Tests that share one server on each database. Each starts with `server.time` at `START`. */
export function describeServer(title, define) {
  describeOnEachDatabase(title, ({ newStorage }) => {
    const server = { time: Date.parse(START) };
    beforeAll(async () => {
      server.storage = await newStorage();
      await startInto(server, { now: () => server.time, ...server.storage.options });
    });
    beforeEach(() => {
      server.time = Date.parse(START);
    });
    afterAll(() => server.close?.());
    define(server);
  });
}

/** Only what the test sets, so that a developer's own DATABASE_URL is never touched. */
const environmentOf = (settings) => ({ PATH: process.env.PATH, PORT: "0", ...settings });

/** Runs the `pet-feeding-log` command to its end. */
export function runCli(args, settings) {
  return new Promise((resolve) => {
    const options = { env: environmentOf(settings) };
    execFile(process.execPath, [CLI, ...args], options, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** Gives `launch(settings, disk?)`, which runs the command as a process that ends with the test. */
export function processesPerTest() {
  const launched = [];
  afterEach(() => Promise.all(launched.splice(0).map((server) => server.stop("SIGKILL"))));

  return async (settings, disk) => {
    const options = {
      env: environmentOf({ LOG_LEVEL: "debug", ...settings }),
      stdio: ["ignore", "pipe", "inherit"],
    };
    const child = spawnLimited([process.execPath, CLI], options, disk);
    const closed = once(child, "close");
    const server = {
      log: "",
      async stop(signal) {
        child.kill(signal);
        const [status] = await closed;
        return status;
      },
    };
    launched.push(server);
    child.stdout.on("data", (chunk) => (server.log += chunk));
    [, server.url] = await waitForOutput(child, child.stdout, /"url":"([^"]+)"/);
    return server;
  };
}
