import { createDemo } from "../scripts/demo.js";
import { joinWith } from "./support/joining.js";
import { button, expect, row, shown, test } from "./support/test.js";
import { ZONE } from "./support/world.js";

test("the demo has months of meals, and a tap on a month goes to that day", async ({ world }) => {
  const code = await createDemo(world.url, { timeZone: ZONE, now: world.now() });
  const page = await joinWith(world, code, "Kim");
  await expect(button(page, "Fed Luna")).toBeVisible();
  await page.goto("/history?view=summary&period=365");
  await expect(shown(page, /^3\d\d of 400 meals fed$/)).toBeVisible();
  await expect(row(page, /Cracked tooth taken out.*Fed late/)).toBeVisible();

  const december = row(page, /^December 2026\./);
  const { width, height } = await december.boundingBox();
  await december.click({ position: { x: (width * 29.5) / 31, y: height - 5 } });
  const day = page.getByRole("dialog", { name: "Wed 30 Dec 2026" });
  await expect(row(day, /Breakfast.*Fasting for the vet.*Skipped/)).toBeVisible();
  await button(day, "Previous day").click();
  await expect(row(page.getByRole("dialog"), /Breakfast.*Refused/)).toBeVisible();
});
