import { morning } from "./support/scenes.js";
import { button, expect, mealRow, shown, test } from "./support/test.js";
import { stopClock } from "./support/timing.js";

test("acceptance 2: Fed shows who and when, here and on the other phone, with undo", async ({
  world,
}) => {
  const { sam, alex } = await morning(world, { portionAmount: 0.5 });
  const [page, other] = [await sam.open(), await alex.open()];
  await expect(mealRow(page, "Breakfast")).toContainText("Due now");
  await expect(shown(page, "½ cup")).toBeVisible();
  await expect(button(page, "Fed Milo")).toContainText("Logs Breakfast");

  await button(page, "Fed Milo").click();
  for (const phone of [page, other]) {
    await expect(shown(phone, "Fed just now")).toBeVisible();
    await expect(mealRow(phone, "Breakfast")).toContainText("Fed by Sam at 07:40");
  }
  await expect(page.getByRole("status").filter({ hasText: "Milo fed at 07:40" })).toBeVisible();

  await button(page, "Undo").click();
  for (const phone of [page, other]) {
    await expect(mealRow(phone, "Breakfast")).toContainText("Due now");
    await expect(shown(phone, "No feedings logged yet")).toBeVisible();
  }
});

test("undo is offered for 10 seconds", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await sam.open();
  await stopClock(page, 5000);
  await button(page, "Fed Milo").click();
  await expect(button(page, "Undo")).toBeVisible();
  await page.clock.runFor(9900);
  await expect(button(page, "Undo")).toBeVisible();
  await page.clock.runFor(200);
  await expect(button(page, "Undo")).toBeHidden();
});

test("acceptance 7: a meal logged offline is pending, then synced, and reaches the other phone", async ({
  world,
}) => {
  const { sam, alex } = await morning(world);
  const [page, other] = [await sam.open(), await alex.open()];

  await page.context().setOffline(true);
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(shown(page, "Last heard from the household at 07:40")).toBeVisible();
  await button(page, "Fed Milo").click();
  await expect(mealRow(page, "Breakfast")).toContainText("Fed by Sam at 07:40 · Pending");
  await expect(shown(other, "No feedings logged yet")).toBeVisible();

  await page.context().setOffline(false);
  await expect(shown(other, "Fed by Sam at 07:40")).toBeVisible();
  await expect(mealRow(page, "Breakfast")).not.toContainText("Pending");
  await expect(shown(page, "You're offline")).toBeHidden();
});

test("two phones that feed offline both show Fed twice, and each can remove their own", async ({
  world,
}) => {
  const { sam, alex } = await morning(world);
  const [page, other] = [await sam.open(), await alex.open()];
  await other.context().setOffline(true);
  await button(page, "Fed Milo").click();
  await expect(shown(page, "Fed by Sam at 07:40")).toBeVisible();
  await world.setTime("07:50");
  await button(other, "Fed Milo").click();
  await other.context().setOffline(false);

  for (const phone of [page, other]) {
    await expect(mealRow(phone, "Breakfast")).toContainText(
      /Sam at 07:40.*Alex at 07:50.*Fed twice/,
    );
    await expect(button(phone, "Remove my entry")).toBeVisible();
  }
  await button(other, "Remove my entry").click();
  await expect(mealRow(page, "Breakfast")).not.toContainText("Alex");
  await expect(button(page, "Remove my entry")).toBeHidden();

  await button(other, "Undo").click();
  await expect(mealRow(page, "Breakfast")).toContainText("Fed twice");
});

test("Fed earlier takes two taps, from the card or from a missed meal", async ({ world }) => {
  const { sam } = await morning(world);
  await world.setTime("19:00");
  const page = await sam.open();

  await expect(mealRow(page, "Breakfast")).toContainText("Missed");
  await mealRow(page, "Breakfast").click();
  await button(page, "Log as fed at 07:30").click();
  await expect(mealRow(page, "Breakfast")).toContainText("Fed by Sam at 07:30");

  await button(page, "More for Milo").click();
  await button(page, "30 min ago").click();
  await expect(mealRow(page, "Dinner")).toContainText("Fed by Sam at 18:30");
});

test("a time picked by hand cannot be in the future", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await sam.open();
  await button(page, "More for Milo").click();
  await button(page, "Fed at another time").click();
  await page.getByLabel("Time", { exact: true }).fill("08:15");
  await button(page, "Log feeding").click();
  await expect(page.getByRole("alert")).toHaveText("That time is still in the future");

  await page.getByLabel("Date", { exact: true }).fill("2027-01-11");
  await button(page, "Log feeding").click();
  await expect(shown(page, "Milo fed at 08:15 yesterday")).toBeVisible();
});

test("a late feeding can be counted as Breakfast", async ({ world }) => {
  const { sam } = await morning(world);
  await world.setTime("09:20");
  const page = await sam.open();
  await expect(button(page, "Fed Milo")).toContainText("Logs an extra");
  await button(page, "Fed Milo").click();
  await button(page, "Count as Breakfast").click();
  await expect(mealRow(page, "Breakfast")).toContainText(/Sam at 09:20.*Fed late/);
  await expect(shown(page, /^Extra feeding$/)).toBeHidden();
});

test("Fed all logs every pet with a meal open, with one undo", async ({ world }) => {
  const { sam } = await morning(world);
  await sam.addPet("Luna");
  const page = await sam.open();
  await button(page, "Fed all").click();
  await expect(shown(page, "Fed by Sam at 07:40")).toHaveCount(2);
  await expect(button(page, "Fed all")).toBeHidden();
  await button(page, "Undo").click();
  await expect(shown(page, "No feedings logged yet")).toHaveCount(2);
});

test("Today stays right while it sits open", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await sam.open();
  await world.setTime("09:01");
  await expect(mealRow(page, "Breakfast")).toContainText("Missed");
  await world.setTime("18:05");
  await button(page, "Fed Milo").click();
  await expect(mealRow(page, "Dinner")).toContainText("Fed by Sam at 18:05");

  await page.clock.fastForward("00:10");
  await world.setTime("2027-01-13 00:00");
  await expect(shown(page, "Wednesday 13 January")).toBeVisible();
  await expect(shown(page, "Last fed 18:05 yesterday by Sam")).toBeVisible();
  await expect(mealRow(page, "Breakfast")).toHaveText(/Breakfast · 07:30Due$/);
  await expect(mealRow(page, "Dinner")).toHaveText(/Dinner · 18:00Due$/);
});

test("a phone in New York shows the London household's day, on its own 12-hour clock", async ({
  world,
}) => {
  const { sam, alex, milo } = await morning(world);
  await sam.feed(milo, "07:40");
  await world.setTime("2027-01-13 01:00");
  await sam.feed(milo, "2027-01-13 00:30");
  const page = await alex.open("/", { timezoneId: "America/New_York", locale: "en-US" });
  await expect(shown(page, "Wednesday 13 January")).toBeVisible();
  await expect(shown(page, "household time, London, where it is 1:00 AM")).toBeVisible();
  await expect(shown(page, "Fed by Sam at 12:30 AM")).toBeVisible();
  await expect(mealRow(page, "Dinner")).toContainText(["6:00 PM · Yesterday", "6:00 PM"]);
});

test("a phone whose clock is off says so", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await sam.open();
  await expect(shown(page, "phone's clock")).toBeHidden();
  await page.clock.setSystemTime(await page.evaluate(() => Date.now() + 20 * 60_000));
  await page.reload();
  await expect(shown(page, "clock is about 20 minutes fast")).toBeVisible();
});
