import { appendFile, cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { morning } from "./support/scenes.js";
import { button, expect, field, mealRow, shown, test } from "./support/test.js";
import { WEB_APP } from "./support/world.js";

async function openInstalled(member) {
  const page = await member.open("/", { serviceWorkers: "allow" });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return page;
}

test("reloading offline opens the app with its data, on any screen", async ({ world }) => {
  const { sam, milo } = await morning(world);
  const page = await openInstalled(sam);
  await page.context().setOffline(true);
  await button(page, "Fed Milo").click();
  await expect(mealRow(page, "Breakfast")).toContainText("Pending");

  await page.reload();
  await expect(mealRow(page, "Breakfast")).toContainText("Fed by Sam at 07:40 · Pending");
  await page.goto(`/edit-pet/${milo.id}`);
  await expect(field(page, "Pet name")).toHaveValue("Milo");
});

test("a screen that cannot load offers a way back and another try", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await sam.open();
  await page.route(/PetDetailScreen/, (route) => route.abort());
  await button(page, "Fed Milo").click();
  await page.getByRole("button", { name: /^Milo/ }).click();
  await expect(shown(page, "This screen hit a problem")).toBeVisible();

  await page.getByRole("link", { name: /back/i }).click();
  await expect(shown(page, "Fed by Sam at 07:40")).toBeVisible();

  await page.getByRole("button", { name: /^Milo/ }).click();
  await expect(button(page, "Try again")).toBeVisible();
  await page.unroute(/PetDetailScreen/);
  await button(page, "Try again").click();
  await expect(button(page, "Edit pet")).toBeVisible();
});

test("two tabs lose nothing, and guard each other even offline", async ({ world }) => {
  const { sam, alex } = await morning(world);
  await sam.addPet("Luna");
  const first = await sam.open();
  const second = await first.context().newPage();
  await second.goto("/");
  await expect(button(second, "Fed Luna")).toBeVisible();

  await first.context().setOffline(true);
  await Promise.all([button(first, "Fed Milo").click(), button(second, "Fed Luna").click()]);
  for (const tab of [first, second]) await expect(shown(tab, "Fed by Sam at 07:40")).toHaveCount(2);
  await button(second, "Fed Milo").click();
  await expect(second.getByRole("dialog")).toContainText("Already fed by Sam");

  await first.close();
  await second.context().setOffline(false);
  await expect(shown(await alex.open(), "Fed by Sam at 07:40")).toHaveCount(2);
});

test("a phone that cannot save says so, and does not show the pet as fed", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await sam.open();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The disk is full.", "QuotaExceededError");
    };
  });
  await button(page, "Fed Milo").click();
  await expect(shown(page, "This phone couldn't save that")).toBeVisible();
  await expect(mealRow(page, "Breakfast")).toContainText("Due now");
  await expect(button(page, "Undo")).toBeHidden();

  await mealRow(page, "Dinner").click();
  await button(page, "Skip this meal").click();
  await field(page, "Reason").fill("Vet");
  await button(page, "Skip meal").click();
  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("couldn't save that");
  await expect(field(page, "Reason")).toHaveValue("Vet");
});

test.describe("an update", () => {
  test.use({
    // A copy of the web app, for the test to replace.
    async serverOptions({ browserName }, use) {
      const webDir = await mkdtemp(path.join(tmpdir(), `pet-log-${browserName}-`));
      await cp(WEB_APP, webDir, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
      await use({ webDir });
      await rm(webDir, { recursive: true });
    },
  });

  test("is offered, and one tap switches to it", async ({ world, serverOptions }) => {
    const { sam } = await morning(world);
    const page = await openInstalled(sam);
    await page.reload();
    await appendFile(path.join(serverOptions.webDir, "sw.js"), "\n// A newer build.");
    await page.reload();

    const reloaded = page.waitForEvent("load");
    await button(page, "Reload").click();
    await reloaded;
    await expect(button(page, "Fed Milo")).toBeVisible();
    const isWaiting = async () => Boolean((await navigator.serviceWorker.ready).waiting);
    expect(await page.evaluate(isWaiting)).toBe(false);
  });
});
