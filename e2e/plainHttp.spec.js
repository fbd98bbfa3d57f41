import { HOME_HOST, homeNetworkOptions } from "../scripts/chromium.js";
import { button, expect, field, shown, test } from "./support/test.js";

test.use({ launchOptions: homeNetworkOptions });

test("plain HTTP on a home network works", async ({ world }) => {
  const page = await world.newPhone({ baseURL: world.url.replace("127.0.0.1", HOME_HOST) });
  await page.goto("/");
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);

  await field(page, "Your name").fill("Sam");
  await button(page, "Create household").click();
  await field(page, "Pet name").fill("Milo");
  await button(page, "Save").click();
  await button(page, "Fed Milo").click();
  await expect(shown(page, "Fed by Sam at 05:00")).toBeVisible();
  await page.reload();
  await expect(shown(page, /^Fed by Sam at 05:00$/)).toBeVisible();
});
