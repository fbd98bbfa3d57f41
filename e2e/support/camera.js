import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { test as base } from "./test.js";

/** What Chromium gives a page that asks for no particular size. */
const FRAME = { width: 640, height: 480 };

const fileOf = ({ project, workerIndex }) => `${project.outputDir}/camera-${workerIndex}.mjpeg`;

export const WITH_CAMERA = { permissions: ["camera"] };

/**
 * Tests in a Chromium whose fake camera plays a file. `camera.show(html)` draws that file, before
 * the app opens the camera. A phone made `WITH_CAMERA` may use it, and any other is denied.
 */
export const test = base.extend({
  launchOptions: [
    ({ launchOptions }, use, worker) => {
      const args = [
        "--use-fake-device-for-media-stream",
        "--deny-permission-prompts",
        `--use-file-for-fake-video-capture=${fileOf(worker)}`,
      ];
      return use({ ...launchOptions, args });
    },
    { scope: "worker" },
  ],

  async camera({ browser }, use, testInfo) {
    const cameraFile = fileOf(testInfo);
    async function show(html) {
      const page = await browser.newPage({ viewport: FRAME });
      await page.setContent(
        `<body style="margin: 0; height: 100vh; display: grid; place-content: center">${html}`,
      );
      await mkdir(path.dirname(cameraFile), { recursive: true });
      // One JPEG is a whole Motion JPEG film, which the camera repeats.
      await writeFile(cameraFile, await page.screenshot({ type: "jpeg", quality: 80 }));
      await page.close();
    }
    await show("");
    await use({ show });
  },
});

/** The front of a made-up pack, held a little crooked. `lines` are `[text, font size]`. */
export const packFront = (lines) => `
  <div style="width: 520px; padding: 36px 20px; rotate: -1deg; text-align: center;
    font-family: sans-serif; color: #23402b; background: #f3e6c4">
    ${lines.map(([text, size]) => `<p style="margin: 14px; font-size: ${size}px">${text}`).join("")}
  </div>`;
