import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

const onPath = process.env.PATH.split(path.delimiter)
  .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
  .find(existsSync);

/** For Playwright: `CHROMIUM` if set, else the one on PATH, else Playwright's own download. */
export const launchOptions = { executablePath: process.env.CHROMIUM ?? onPath };
