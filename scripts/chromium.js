import { findProgram } from "./lib/programs.js";

const onPath = findProgram("chromium", "chromium-browser", "google-chrome");

/** For Playwright: `CHROMIUM` if set, else the one on PATH, else Playwright's own download. */
export const launchOptions = { executablePath: process.env.CHROMIUM ?? onPath };

/** Browsers trust localhost as if it were HTTPS. Under this name, it is a home network's server. */
export const HOME_HOST = "home-server.test";

export const homeNetworkOptions = {
  ...launchOptions,
  args: [`--host-resolver-rules=MAP ${HOME_HOST} 127.0.0.1`],
};
