import { fillHousehold, LARGE_HOUSEHOLD } from "../mobile/sync/test/history.js";
import { joinWith } from "./support/joining.js";
import { morning } from "./support/scenes.js";
import { button, expect, mealRow, row, shown, test } from "./support/test.js";
import { holdRequests } from "./support/timing.js";
import { ZONE } from "./support/world.js";

const openTab = (page, name) => page.getByRole("tab", { name }).click();

const fillFiveYears = (world) =>
  fillHousehold(world.url, { ...LARGE_HOUSEHOLD, timeZone: ZONE, now: world.now() });

test("a row says that it is pending, then that it was not sent", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await sam.open();
  await openTab(page, "History");
  await button(page, "Go to Today").click();
  await page.context().setOffline(true);
  await button(page, "Fed Milo").click();
  await expect(mealRow(page, "Breakfast")).toContainText("Pending");
  await openTab(page, "History");
  await expect(row(page, /^Milo · Breakfast 07:40.*Pending/)).toBeVisible();

  // Spoilt on its way, so that the server itself refuses it.
  await page.route("**/events", (route) => {
    const [event] = route.request().postDataJSON().events;
    return route.continue({ postData: { events: [{ ...event, fedAt: "soon" }] } });
  });
  await page.context().setOffline(false);
  await expect(row(page, /^Milo · Breakfast 07:40.*Not sent/)).toBeVisible();
});

test("while older months are arriving, History says so and misses nothing", async ({ world }) => {
  const { code } = await fillFiveYears(world);
  const page = await world.newPhone();
  const letOlderThrough = await holdRequests(page, /\/sync\?.*older=/);
  await joinWith(world, code, "Robin", page);
  await openTab(page, "History");
  await expect(shown(page, "Older months are still arriving")).toBeVisible();
  await page.getByRole("radio", { name: "Summary" }).click();
  await expect(shown(page, /^(\d+) of \1 meals fed$/)).toBeVisible();
  letOlderThrough();
  await expect(shown(page, "Older months are still arriving")).toHaveCount(0);
  await expect(shown(page, "87 of 87 meals fed")).toBeVisible();
});

test("started with no signal, History reaches back five years", async ({ world }) => {
  const { code, pets } = await fillFiveYears(world);
  const page = await world.newPhone({ serviceWorkers: "allow" });
  await joinWith(world, code, "Robin", page);
  await expect(button(page, "Fed Milo")).toBeVisible();
  await openTab(page, "History");
  await expect(row(page, /^Milo · /).first()).toBeVisible();
  await expect(shown(page, "Older months are still arriving")).toHaveCount(0);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);

  await page.goto(`/history?petId=${pets[0].id}&period=2022-02-01_2022-02-28`);
  await expect(page.getByRole("heading", { name: "Mon 28 Feb 2022" })).toBeVisible();
  await page.getByRole("radio", { name: "Summary" }).click();
  await expect(shown(page, "84 of 84 meals fed")).toBeVisible();
  await expect(page.locator("svg path").first()).toBeVisible();
});
