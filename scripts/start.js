// `npm start`: everything from a fresh clone to a running app, with the test purchase on.
import { parseArgs } from "node:util";
import { runCommand } from "../backend/src/errors/setupError.js";
import { networkAddresses } from "./lib/addresses.js";
import { buildWebIfStale, installIfStale } from "./lib/project.js";

const OPTIONS = {
  lan: { type: "boolean" },
  memory: { type: "boolean" },
  demo: { type: "boolean" },
};

function describeStorage({ memory, databaseUrl, dataDir }) {
  if (memory) return "Nothing is kept once it stops.";
  return `Data is kept in ${databaseUrl ? "PostgreSQL" : dataDir}.`;
}

/** Fills a throwaway household, and resolves to the path that joins it. */
async function prepareDemo(url) {
  const { createDemo } = await import("./demo.js");
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return `/join/${await createDemo(url, { timeZone, now: Date.now() })}`;
}

async function showOnNetwork(port, path) {
  const [url, ...others] = networkAddresses().map((address) => `http://${address}:${port}${path}`);
  if (!url) return console.log("This machine is on no network, so phones cannot reach it.");

  const { default: qr } = await import("qrcode");
  console.log(`\nOn a phone on the same network, scan this or open ${url}`);
  console.log(await qr.toString(url, { type: "terminal", small: true }));
  if (others.length > 0) console.log(`If that does not open, try ${others.join(" or ")}`);
}

await runCommand(async () => {
  const { lan, demo, memory = demo } = parseArgs({ options: OPTIONS }).values;
  installIfStale();
  // Imported only now, because what they import may not have been installed before.
  const { serve } = await import("../backend/src/serve.js");
  const { readSettings } = await import("../backend/src/settings.js");

  const settings = {
    ...readSettings({ LOG_LEVEL: "error", ...process.env }),
    ...(lan && { host: "0.0.0.0" }),
    billing: "local",
    memory,
  };
  buildWebIfStale();
  const server = await serve(settings);
  const url = server.url.replace("0.0.0.0", "127.0.0.1");
  const path = demo ? await prepareDemo(url) : "";

  console.log(`\nPet Feeding Log is running at ${url}`);
  console.log(`${describeStorage(settings)} Pro is a test purchase here, with no charge.`);
  if (demo) console.log(`To join the demo household, open ${url}${path}`);
  if (lan) await showOnNetwork(new URL(server.url).port || 80, path);
  else if (!settings.host) console.log("To open it on a phone: npm start -- --lan");
});
