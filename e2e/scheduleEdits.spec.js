import { randomUUID } from "node:crypto";
import { comingWeek, editMeal, fill, mealLine, openEditor, radio } from "./support/petEditor.js";
import { doseRow, editMedication, markButton, onMedication, viewOf } from "./support/pro.js";
import { morning } from "./support/scenes.js";
import { button, card, expect, field, mealRow, row, shown, test } from "./support/test.js";

// Edits to a schedule that is in use, made through the editors.

const medicationPath = ({ petId, id }) => `/medication/${petId}/${id}`;

async function openMedicationEditor(page, medication) {
  await page.goto(medicationPath(medication));
  await button(page, "Edit medication").click();
}

/** Opens a dose's line, or "Add a time", and gives it a time. */
async function setDoseTime(page, line, time) {
  await button(page, line).click();
  await field(page, "Time").fill(time);
  await button(page, "Done").click();
}

async function removeDoseTime(page, time) {
  await button(page, time).click();
  await button(page, "Remove this time").click();
}

async function saveMedication(page) {
  await button(page, "Save").click();
  await expect(button(page, "Edit medication")).toBeVisible();
}

async function giveMorningDose(world) {
  const scene = await onMedication(world);
  await world.setTime("08:02");
  const page = await scene.sam.open();
  await markButton(page, "08:00").click();
  await expect(doseRow(page, "08:00")).toContainText("Given by Sam");
  return { ...scene, page };
}

test("a given dose stays given when both times move past each other", async ({ world }) => {
  const { page, medication } = await giveMorningDose(world);
  await openMedicationEditor(page, medication);
  await setDoseTime(page, "08:00", "12:00");
  await setDoseTime(page, "20:00", "00:00");
  await saveMedication(page);

  await world.setTime("12:00");
  await page.goto("/");
  await expect(doseRow(page, "12:00")).toContainText("Given by Sam at 08:02");
  await expect(row(page, /^Mark given/)).toHaveCount(0);
});

test("a dose that replaces a given one in two saves is asked about", async ({ world }) => {
  const { page, medication } = await giveMorningDose(world);
  await openMedicationEditor(page, medication);
  await setDoseTime(page, "Add a time", "09:00");
  await saveMedication(page);
  await button(page, "Edit medication").click();
  await removeDoseTime(page, "08:00");
  await saveMedication(page);

  await world.setTime("08:45");
  await page.goto("/");
  await markButton(page, "09:00").click();
  await expect(page.getByRole("dialog")).toContainText("Already given by Sam at 08:02");
});

test("a dose moved offline and one added on another phone both stand", async ({ world }) => {
  const { sam, alex, medication } = await onMedication(world);
  const [page, other] = [await sam.open(), await alex.open()];
  for (const phone of [page, other]) await openMedicationEditor(phone, medication);
  await page.context().setOffline(true);
  await setDoseTime(page, "20:00", "21:00");
  await saveMedication(page);
  await setDoseTime(other, "Add a time", "14:00");
  await saveMedication(other);
  await expect.poll(async () => (await viewOf(alex)).medications[0].times).toHaveLength(3);
  await page.context().setOffline(false);

  for (const phone of [page, other])
    await expect(shown(phone, /08:00.*14:00.*21:00/)).toBeVisible();
});

test("a longer course, another start and a removed time leave past days alone", async ({
  world,
}) => {
  const { sam, medication } = await onMedication(world, { endDate: "2027-01-13" });
  await world.setTime("2027-01-19 06:00");
  const page = await sam.open(medicationPath(medication));
  const missed = row(page, /Missed/);
  await expect(missed).toHaveCount(4);

  const edits = [
    () => field(page, "End date").fill("2027-01-25"),
    () => field(page, "Start date").fill("2027-01-05"),
    () => field(page, "Start date").fill("2027-01-18"),
    () => removeDoseTime(page, "20:00"),
  ];
  for (const edit of edits) {
    await button(page, "Edit medication").click();
    await edit();
    await saveMedication(page);
    await expect(missed).toHaveCount(4);
  }
});

test("two phones that each add Lunch get one, and a moved Dinner", async ({ world }) => {
  const { sam, alex } = await morning(world);
  const [page, other] = [await openEditor(sam), await openEditor(alex)];
  await other.context().setOffline(true);
  await editMeal(other, "Dinner", { Time: "19:00" });
  for (const phone of [page, other]) {
    await button(phone, "Add a meal").click();
    await fill(phone, { Label: "Lunch", Time: "12:30" });
    await button(phone, "Done").click();
    await expect(mealLine(phone, "Lunch")).toBeVisible();
    await button(phone, "Save").click();
  }
  await expect.poll(async () => (await viewOf(sam)).pets[0].slots).toHaveLength(3);
  await other.context().setOffline(false);

  for (const phone of [page, other]) {
    await expect(mealRow(phone, "Dinner")).toContainText("19:00");
    await expect(mealRow(phone, "Lunch")).toHaveCount(1);
    await expect(button(phone, "Retry")).toBeHidden();
  }
});

test("quiet hours turned off on one phone merge with an edit of them on another", async ({
  world,
}) => {
  const { sam, alex, milo } = await onMedication(world);
  const { id } = milo.slots[1];
  const rule = { id, slotId: id, quietStart: "22:00", quietEnd: "07:00" };
  await sam.act(({ queueing }) => queueing.editDocuments("reminderRules", [rule]));
  const path = `/pet/${milo.id}/reminders`;
  const [page, other] = [await sam.open(path), await alex.open(path)];
  const rules = async () => (await viewOf(sam)).reminderRules;

  await fill(other, { "Dinner: From": "21:00", "Dinner: Follow-up": "45" });
  await field(page, "Dinner: Quiet hours").uncheck();
  await button(page, "Save").click();
  await expect.poll(rules).toMatchObject([{ quietStart: null, quietEnd: null }]);
  await button(other, "Save").click();
  await expect
    .poll(rules)
    .toMatchObject([{ quietStart: "21:00", quietEnd: "07:00", followUpMinutes: 45 }]);
});

test("a weekly dose that moves to a later day asks about the last one", async ({ world }) => {
  const slots = [{ id: randomUUID(), timeOfDay: "08:00", days: [2] }];
  const { sam, medication } = await onMedication(world, { times: undefined, slots });
  const page = await sam.open();
  await markButton(page, "08:00").click();
  await expect(doseRow(page, "08:00")).toContainText("Given by Sam");
  await editMedication(sam, { id: medication.id, slots: [{ id: slots[0].id, days: [6] }] });

  await world.setTime("2027-01-16 08:00");
  await page.goto("/");
  await markButton(page, "08:00").click();
  await expect(page.getByRole("dialog")).toContainText("Already given by Sam");
});

test("a dose every few days waits for its hour, and says to check once overdue", async ({
  world,
}) => {
  const slots = [{ id: randomUUID(), timeOfDay: "20:00", everyDays: 3 }];
  const { sam } = await onMedication(world, { times: undefined, slots });
  const page = await sam.open();
  await expect(doseRow(page, "20:00")).toBeVisible();
  await expect(markButton(page, "20:00")).toBeHidden();

  await world.setTime("2027-01-13 07:40");
  await page.goto("/");
  await expect(card(page, "Milo")).toContainText("Check with the household");
  await markButton(page, "20:00").click();
  await expect(card(page, "Milo")).toContainText("Next due Sat 16 Jan");
});

test("a pet put on every 10 days is counted from its last feeding", async ({ world }) => {
  const { sam, milo } = await morning(world);
  await sam.feed(milo, "07:35");
  await world.setTime("2027-01-20 12:00");
  const page = await openEditor(sam);
  await mealLine(page, "Breakfast").click();
  await button(page, "Remove this meal").click();
  await mealLine(page, "Dinner").click();
  await radio(page, "Every few days").click();
  await field(page, "Days from one to the next").fill("10");
  await button(page, "Done").click();
  await button(page, "Save").click();

  await expect(card(page, "Milo")).toContainText("Next due Fri 22 Jan");
  await button(page, "Fed Milo").click();
  await expect(page.getByRole("dialog")).toContainText(/Already fed by Sam.*Fri 22 Jan/);
});

test("in the feeder's window, the card gives that meal's amount", async ({ world }) => {
  const { sam, milo } = await morning(world, { portionAmount: 80, portionUnit: "g" });
  const servings = [{ food: "Kibble", amount: 10, unit: "g" }];
  const slots = [{ id: milo.slots[0].id, automatic: true, servings }];
  await sam.act(({ queueing }) => queueing.editDocuments("pets", [{ id: milo.id, slots }]));
  await expect(card(await sam.open(), "Milo")).toContainText("Breakfast: 10 g of Kibble");
});

test("two offline phones each add a stay, and both stand", async ({ world }) => {
  const { sam, alex, milo } = await morning(world);
  const pages = [await sam.open(`/pet/${milo.id}`), await alex.open(`/pet/${milo.id}`)];
  for (const [index, page] of pages.entries()) {
    await row(page, /^Add days away/).click();
    await page.context().setOffline(true);
    await field(page, "First day").fill(`2027-0${index + 2}-10`);
    await button(page, "Save").click();
  }
  for (const page of pages) await page.context().setOffline(false);
  for (const page of pages) await expect(row(page, /^Away/)).toHaveText([/10 Feb/, /10 Mar/]);
});

test("a stay from long ago can still be removed", async ({ world }) => {
  const { sam, milo } = await morning(world, {
    away: [{ from: "2026-02-01", until: "2026-02-08" }],
  });
  const page = await sam.open(`/pet/${milo.id}`);
  await row(page, "Earlier days away").click();
  await row(page, /^Away/).click();
  await button(page, "Remove these days").click();
  await expect.poll(async () => (await viewOf(sam)).pets[0].away).toEqual([]);
});

test("the coming week counts every few days from the first day back home", async ({ world }) => {
  const { sam } = await morning(world, { away: [{ from: "2027-01-12", until: "2027-01-13" }] });
  const page = await openEditor(sam);
  await mealLine(page, "Dinner").click();
  await radio(page, "Every few days").click();
  await field(page, "Days from one to the next").fill("3");
  await button(page, "Done").click();
  await expect(comingWeek(page).filter({ hasText: "Dinner" })).toHaveText([/14 Jan/, /17 Jan/]);
});
