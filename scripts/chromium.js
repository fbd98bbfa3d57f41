import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

const onPath = process.env.PATH.split(path.delimiter)
  .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
  .find(existsSync);

/** For Playwright: `CHROMIUM` if set, else the one on PATH, else Playwright's own download. */
export const launchOptions = { executablePath: process.env.CHROMIUM ?? onPath };

/** Browsers trust localhost as if it were HTTPS. Under this name, it is a home network's server. */
export const HOME_HOST = "home-server.test";

export const homeNetworkOptions = {
  ...launchOptions,
  args: [`--host-resolver-rules=MAP ${HOME_HOST} 127.0.0.1`],
};
