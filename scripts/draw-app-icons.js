// Draws the app's icons and splash image from mobile/assets/images/mark.svg.
import { chromium } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { launchOptions } from "./chromium.js";

const inMobile = (file) => fileURLToPath(new URL(`../mobile/${file}`, import.meta.url));
const mark = await readFile(inMobile("assets/images/mark.svg"), "utf8");

const CYAN = "#1d9bc5";
const IMAGES = [
  { file: "assets/images/icon.png", size: 1024, ink: "white", ground: CYAN },
  // Android crops an adaptive icon to its middle two thirds.
  { file: "assets/images/adaptive-icon.png", size: 1024, ink: "white", scale: 0.72 },
  { file: "assets/images/splash-icon.png", size: 512, ink: CYAN },
  { file: "assets/images/notification-icon.png", size: 96, ink: "white", scale: 1.5 },
  { file: "public/icon-192.png", size: 192, ink: "white", ground: CYAN },
  { file: "public/icon-512.png", size: 512, ink: "white", ground: CYAN },
];

const browser = await chromium.launch(launchOptions);
for (const { file, size, ink, ground = "none", scale = 1 } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const style = `body { margin: 0; color: ${ink}; background: ${ground}; overflow: hidden }
    svg { display: block; scale: ${scale} }`;
  await page.setContent(`<style>${style}</style>${mark}`);
  await page.screenshot({ path: inMobile(file), omitBackground: true });
}
await browser.close();
