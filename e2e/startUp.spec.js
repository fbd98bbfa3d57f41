import { morning } from "./support/scenes.js";
import { button, expect, shown, test } from "./support/test.js";

const NOT_STARTED = "The feeding log has not opened yet";

test("the app opens in a browser whose language is no valid tag", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await sam.open();
  await page.addInitScript(() => {
    Object.defineProperties(navigator, { language: { value: "C" }, languages: { value: ["C"] } });
  });
  await page.reload();
  await expect(button(page, "Fed Milo")).toBeVisible();
  await expect(page.locator("#not-started")).toHaveCSS("display", "none");
});

test("a page whose code never runs says so, and offers another try", async ({ world }) => {
  const page = await world.newPhone();
  await page.route(/\.js$/, (route) => route.abort());
  await page.goto("/");
  await expect(shown(page, NOT_STARTED)).toBeVisible();

  await page.unroute(/\.js$/);
  await page.getByRole("link", { name: "Try again" }).click();
  await expect(button(page, "Create household")).toBeVisible();
  await expect(shown(page, NOT_STARTED)).toBeHidden();
});

test("a page whose storage never answers says the same", async ({ world }) => {
  const page = await world.newPhone();
  await page.addInitScript(() => {
    indexedDB.open = () => ({});
  });
  await page.goto("/");
  await expect(shown(page, NOT_STARTED)).toBeVisible();
});

test("a screen whose code is slow to arrive shows that it is loading", async ({ world }) => {
  const page = await (await morning(world)).sam.open();
  const held = [];
  await page.route(/PetDetailScreen/, (route) => held.push(route));
  await page.getByRole("button", { name: /^Milo/ }).click();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();

  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await expect(button(page, "Edit pet")).toBeVisible();
});
