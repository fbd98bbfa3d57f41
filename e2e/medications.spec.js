import {
  buyPro,
  doseRow,
  editMedication,
  givingsOf,
  markButton,
  onMedication,
  viewOf,
} from "./support/pro.js";
import { morning } from "./support/scenes.js";
import { button, expect, field, shown, test } from "./support/test.js";
import { holdRequests, stopClock } from "./support/timing.js";

const dialog = (page) => page.getByRole("dialog");
const rowOf = (page, start) => page.getByRole("button", { name: new RegExp(`^${start}`) });

test("without Pro, Pet Detail's link leads to the paywall", async ({ world }) => {
  const { sam, milo } = await morning(world);
  const page = await sam.open(`/pet/${milo.id}`);
  await rowOf(page, "Medications").click();
  await expect(button(page, "Buy Pro")).toBeVisible();
});

test("a medication is added, edited and deleted for the whole household", async ({ world }) => {
  const { sam, alex, milo } = await morning(world);
  await buyPro(sam);
  await world.setTime("12:00");
  const [page, other] = [await sam.open(`/pet/${milo.id}`), await alex.open()];
  await rowOf(page, "Medications").click();
  await button(page, "Add medication").click();
  await button(page, "Add a time").click();
  await field(page, "Time").fill("08:00");
  await button(page, "Done").click();
  await expect(page.getByRole("alert")).toHaveText("Another dose is already at this time");
  await field(page, "Time").fill("20:00");
  await button(page, "Done").click();
  await field(page, "End date").fill("2027-01-11");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Medication name is required",
    "Dose is required",
    "The end date is before the start date",
  ]);

  await field(page, "Medication name").fill(" Thyroxine ");
  await field(page, "Dose").fill("½ tablet");
  await field(page, "End date").fill("2027-01-20");
  await button(page, "Save").click();
  await expect(rowOf(page, "Thyroxine")).toContainText("Tue 12 Jan to Wed 20 Jan");
  await expect(doseRow(other, "08:00")).toContainText("Not tracked");
  await expect(doseRow(other, "20:00")).toContainText("½ tablet");

  await rowOf(page, "Thyroxine").click();
  await button(page, "Edit medication").click();
  await button(page, "08:00").click();
  await button(page, "Remove this time").click();
  await button(page, "Remove the end date").click();
  await button(page, "Save").click();
  await expect(doseRow(other, "08:00")).toBeHidden();
  expect((await viewOf(alex)).medications).toMatchObject([{ times: ["20:00"], endDate: null }]);

  await button(page, "Edit medication").click();
  await button(page, "Delete medication").click();
  await button(page, "Delete").click();
  await expect(shown(page, "No medications")).toBeVisible();
  await expect(doseRow(other, "20:00")).toBeHidden();
});

test("a dose is marked with one tap, undone, and asked about a second time", async ({ world }) => {
  const { sam, alex } = await onMedication(world);
  const [page, other] = [await sam.open(), await alex.open()];
  await world.setTime("08:02");
  await markButton(page, "08:00").click();
  await expect(doseRow(other, "08:00")).toContainText("Given by Sam at 08:02");
  await button(page, "Undo").click();
  await expect(markButton(other, "08:00")).toBeVisible();

  await markButton(other, "08:00").click();
  await expect(doseRow(page, "08:00")).toContainText("Given by Alex");
  await doseRow(page, "08:00").click();
  await button(page, "Log as given again now").click();
  await expect(dialog(page)).toContainText("Already given by Alex at 08:02. Log again?");
  await button(page, "Cancel").click();
  expect(await givingsOf(sam)).toHaveLength(1);
});

test("a double tap marks once and opens nothing", async ({ world }) => {
  const { sam } = await onMedication(world);
  const page = await sam.open();
  const { x, y } = await markButton(page, "08:00").boundingBox();
  await stopClock(page);
  await page.mouse.click(x + 20, y + 20);
  await expect(button(page, "Undo")).toBeVisible();
  await page.clock.runFor(200);
  await expect(doseRow(page, "08:00")).toBeVisible();
  await page.mouse.click(x + 20, y + 20);
  await page.clock.resume();
  await expect.poll(() => givingsOf(sam)).toHaveLength(1);
  await expect(dialog(page)).toBeHidden();
});

test("a tap the moment the app opens waits to hear of a dose given meanwhile", async ({
  world,
}) => {
  const { sam, alex } = await onMedication(world);
  const page = await alex.open();
  await page.goto("about:blank");
  await markButton(await sam.open(), "08:00").click();
  await expect.poll(() => givingsOf(sam)).toHaveLength(1);

  const letSyncThrough = await holdRequests(page, "**/sync*");
  await page.goto("/");
  await expect(markButton(page, "08:00")).toBeVisible();
  await stopClock(page);
  await markButton(page, "08:00").click();
  letSyncThrough();
  await expect(dialog(page)).toContainText("Already given by Sam");
});

test("two phones that mark one dose offline both show it given twice", async ({ world }) => {
  const { sam, alex } = await onMedication(world);
  const pages = [await sam.open(), await alex.open()];
  for (const [at, page] of pages.entries()) {
    await page.context().setOffline(true);
    await world.setTime(`08:0${at}`);
    await markButton(page, "08:00").click();
    await expect(doseRow(page, "08:00")).toContainText(`08:0${at} · 1 tablet · Pending`);
  }
  for (const page of pages) await page.context().setOffline(false);
  for (const page of pages) {
    await expect(doseRow(page, "08:00")).toContainText(
      /Given by Sam at 08:00.*Given by Alex at 08:01.*Given twice/,
    );
    await expect(button(page, "Remove my entry")).toBeVisible();
  }

  await button(pages[1], "Remove my entry").click();
  await expect(doseRow(pages[0], "08:00")).toHaveText(/Given by Sam at 08:00 · 1 tablet$/);
});

test("a dose hours away is asked about, and one overdue says to check first", async ({ world }) => {
  const { sam } = await onMedication(world);
  await world.setTime("12:00");
  const page = await sam.open();
  await expect(page.getByRole("button", { name: /^Mark given/ })).toHaveCount(0);
  await expect(doseRow(page, "08:00")).toContainText("Missed");
  await expect(shown(page, "Check with the household: someone may have given it.")).toBeVisible();

  await doseRow(page, "20:00").click();
  await button(page, "Log as given now").click();
  await expect(dialog(page)).toContainText("This dose is not due until 20:00.");
  await button(page, "Cancel").click();

  await doseRow(page, "08:00").click();
  await button(page, "Log as given at 08:00").click();
  await expect(doseRow(page, "08:00")).toContainText("Given by Sam at 08:00");
  await expect.poll(() => givingsOf(sam)).toHaveLength(1);
});

test("a given dose stays given when its time and the household's zone change", async ({
  world,
}) => {
  const { sam, alex, medication } = await onMedication(world);
  const page = await sam.open();
  await markButton(page, "08:00").click();
  await editMedication(alex, { id: medication.id, times: ["10:00", "20:00"] });
  await expect(doseRow(page, "10:00")).toContainText("Given by Sam");

  const { id } = (await viewOf(alex)).household;
  await world.setTime("09:00");
  await alex.act(({ queueing }) =>
    queueing.editDocuments("households", [{ id, timeZone: "America/New_York" }]),
  );
  await world.setTime("15:00");
  await expect(shown(page, "New York, where it is 10:00")).toBeVisible();
  await expect(doseRow(page, "10:00")).toContainText("Given by Sam");
});

test("a 23:30 dose given after midnight is listed under the day before", async ({ world }) => {
  const { sam, milo, medication } = await onMedication(world, { times: ["23:30"] });
  await world.setTime("2027-01-14 00:10");
  const page = await sam.open();
  await markButton(page, "23:30").click();
  await expect(doseRow(page, "23:30 · Yesterday")).toContainText("Given by Sam at 00:10");
  await expect(doseRow(page, "23:30 1 tablet")).toContainText("Due");

  await page.goto(`/medication/${milo.id}/${medication.id}`);
  await expect(rowOf(page, "Yesterday · 23:30")).toContainText("Given by Sam at 00:10");
  await expect(rowOf(page, "Tue 12 Jan · 23:30")).toContainText("Missed");
});
