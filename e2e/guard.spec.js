import { GUARD_CASES } from "../rules/test/guardCases.js";
import { logOf, morning } from "./support/scenes.js";
import { button, expect, field, mealRow, row, shown, test } from "./support/test.js";
import { holdRequests, stopClock } from "./support/timing.js";

const dialog = (page) => page.getByRole("dialog");

for (const { name, meals, fed, tap, logs } of GUARD_CASES) {
  test(`${name}: Sam fed ${fed}, Alex taps at ${tap}`, async ({ world }) => {
    const { sam, alex, milo } = await morning(world, { meals });
    await sam.feed(milo, fed);
    await world.setTime(tap);
    const page = await alex.open();
    await button(page, "Fed Milo").click();

    if (logs === undefined) {
      await expect(dialog(page)).toContainText(`Already fed by Sam at ${fed}. Log again?`);
    } else {
      const line = logs
        ? mealRow(page, logs)
        : page.getByRole("button", { name: /^Extra feeding/ });
      await expect(line).toContainText(`Fed by Alex at ${tap}`);
    }
  });
}

test("acceptance 3: a second member is asked, and cancelling logs nothing", async ({ world }) => {
  const { sam, alex } = await morning(world);
  const [page, other] = [await sam.open(), await alex.open()];
  await button(page, "Fed Milo").click();
  await expect(shown(other, "Fed by Sam at 07:40")).toBeVisible();
  await world.setTime("07:45");

  await button(other, "Fed Milo").click();
  await expect(dialog(other)).toContainText("Already fed by Sam at 07:40. Log again?");
  await expect(button(other, "Cancel")).toBeFocused();
  await button(other, "Cancel").click();
  await button(other, "Fed Milo").click();
  await expect(button(other, "Cancel")).toBeFocused();
  await other.keyboard.press("Tab");
  await other.keyboard.press("Tab");
  await expect(button(other, "Cancel")).toBeFocused();
  await other.keyboard.press("Enter");
  await expect(dialog(other)).toBeHidden();
  expect(await logOf(sam)).toHaveLength(1);

  await button(other, "Fed Milo").click();
  await button(other, "Log again").click();
  await expect(mealRow(page, "Breakfast")).toContainText("Fed twice");
  expect(await logOf(sam)).toHaveLength(2);
});

test("a tap the moment the app opens waits to hear of a feeding made while it was closed", async ({
  world,
}) => {
  const { sam, alex, milo } = await morning(world);
  const page = await alex.open();
  await page.goto("about:blank");
  await sam.feed(milo, "07:40");

  const letSyncThrough = await holdRequests(page, "**/sync*");
  await page.goto("/");
  await expect(shown(page, "No feedings logged yet")).toBeVisible();
  // Stopped, so that the one-second wait cannot run out on a slow test machine.
  await stopClock(page);
  await button(page, "Fed Milo").click();
  letSyncThrough();
  await expect(dialog(page)).toContainText("Already fed by Sam at 07:40");
});

test("a tap is logged all the same when the server does not answer", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await sam.open();
  await page.route(/\/(sync|events)/, () => {});
  await page.reload();
  await button(page, "Fed Milo").click();
  await expect(mealRow(page, "Breakfast")).toContainText("Fed by Sam at 07:40 · Pending");
});

test("after Sam's undo, a tap logs Breakfast", async ({ world }) => {
  const { sam, alex } = await morning(world);
  const [page, other] = [await sam.open(), await alex.open()];
  await button(page, "Fed Milo").click();
  await expect(shown(other, "Fed by Sam at 07:40")).toBeVisible();
  await button(page, "Undo").click();
  await expect(shown(other, "No feedings logged yet")).toBeVisible();
  await world.setTime("07:45");
  await button(other, "Fed Milo").click();
  await expect(mealRow(page, "Breakfast")).toContainText("Fed by Alex at 07:45");
});

test("a pending feeding counts, and the guard also serves Pet Detail and Fed earlier", async ({
  world,
}) => {
  const { sam, milo } = await morning(world);
  const page = await sam.open(`/pet/${milo.id}`);
  await expect(button(page, "Edit pet")).toBeVisible();
  await page.context().setOffline(true);
  await button(page, "Fed Milo").click();
  await expect(mealRow(page, "Breakfast").first()).toContainText("Pending");

  await button(page, "More for Milo").click();
  await button(page, "1 hour ago").click();
  await expect(dialog(page)).toContainText("Already fed by Sam at 07:40");
});

test("Fed all asks about a pet that had an early feeding, and logs the others", async ({
  world,
}) => {
  const { sam, milo } = await morning(world);
  await sam.addPet("Luna");
  await sam.feed(milo, "05:40");
  const page = await sam.open();
  await button(page, "Fed all").click();
  await expect(dialog(page)).toContainText(/Milo.*Already fed by Sam at 05:40/);
  await button(page, "Cancel").click();
  await expect(page.getByRole("group", { name: "Luna" })).toContainText("Fed by Sam at 07:40");
  await expect(page.getByRole("group", { name: "Milo" })).toContainText("Fed 2 h ago");
});

test("tomorrow's meal can be skipped, is not missed, and feeding it shows who and why", async ({
  world,
}) => {
  const { sam, alex, milo } = await morning(world);
  const page = await sam.open(`/pet/${milo.id}`);
  await row(page, /^Meals tomorrow/).click();
  await mealRow(page, "Breakfast").last().click();
  await button(page, "Skip this meal").click();
  await field(page, "Reason").fill("Fasting for surgery");
  await button(page, "Skip meal").click();
  await expect(mealRow(page, "Breakfast").last()).toHaveText(
    /Skipped by Sam · Fasting for surgery$/,
  );

  await world.setTime("2027-01-13 09:10");
  const other = await alex.open();
  await expect(mealRow(other, "Breakfast")).toContainText("Skipped by Sam");
  await expect(shown(other, "No feedings logged yet")).toBeVisible();
  await button(other, "Fed Milo").click();
  await expect(dialog(other)).toContainText(/Sam skipped this meal.*“Fasting for surgery”/);
});
