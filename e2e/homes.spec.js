import { datesBetween } from "@pet-feeding-log/rules/time/dates";
import {
  addServing,
  addWeekendTime,
  comingWeek,
  editMeal,
  fill,
  instructions,
  mealLine,
  openEditor,
  radio,
} from "./support/petEditor.js";
import { buyPro, viewOf } from "./support/pro.js";
import { morning } from "./support/scenes.js";
import { button, expect, field, mealRow, row, shown, test } from "./support/test.js";

// Each home is set up through the screens on Tuesday 12 January, and then lived in.

const WEEK = datesBetween("2027-01-12", "2027-01-18");
const WEEKEND = ["2027-01-16", "2027-01-17"];

const cardOf = (page, name) => page.getByRole("group", { name, exact: true });

async function startPet(world, name) {
  const sam = await world.household();
  const page = await sam.open("/edit-pet");
  await field(page, "Pet name").fill(name);
  return { sam, page };
}

async function save(page, name) {
  await button(page, "Save").click();
  await expect(button(page, `Fed ${name}`)).toBeVisible();
}

/** Opens the app afresh at a moment, as someone coming into the kitchen does. */
async function openAt(world, page, moment) {
  await world.setTime(moment);
  await page.goto("/");
}

test("wet food, dry food, a later weekend and a feeder's lunch make a week with no miss", async ({
  world,
}) => {
  test.slow();
  const { page } = await startPet(world, "Luna");
  await mealLine(page, "Breakfast").click();
  await addWeekendTime(page, "09:30");
  await addServing(page, { food: "Tuna Pâté", amount: "1/2", unit: "can" });
  await button(page, "Done").click();
  await mealLine(page, "Dinner").click();
  await addServing(page, { food: "Kibble", amount: "25", unit: "g" });
  await button(page, "Done").click();

  await button(page, "Add a meal").click();
  await radio(page, "Some days").click();
  await page.getByRole("switch", { name: "Automatic feeder" }).click();
  await button(page, "Its own food or amount").click();
  await button(page.getByRole("dialog"), "Kibble").click();
  await button(page, "Done").click();

  await expect(row(page, / · /)).toContainText([
    "Breakfast · 07:30, 09:30 at weekends · ½ can",
    "Lunch · 12:30 on weekdays · by the feeder · 25 g",
    "Dinner · 18:00 · 25 g",
  ]);
  await expect(comingWeek(page).nth(3)).toHaveText(
    /^Fri 15 JanBreakfast 07:30Lunch 12:30Dinner 18:00$/,
  );
  await expect(comingWeek(page).nth(4)).toHaveText(/^Sat 16 JanBreakfast 09:30Dinner 18:00$/);
  await save(page, "Luna");

  const card = cardOf(page, "Luna");
  for (const date of WEEK) {
    const meals = [
      ["Breakfast", WEEKEND.includes(date) ? "09:40" : "07:40", "½ can of Tuna Pâté"],
      ["Dinner", "18:05", "25 g of Kibble"],
    ];
    for (const [label, time, serving] of meals) {
      await openAt(world, page, `${date} ${time}`);
      await expect(card).toContainText(serving);
      await expect(card).not.toContainText(/missed/i);
      await button(page, "Fed Luna").click();
      await expect(mealRow(page, label)).toContainText(`Fed by Sam at ${time}`);
    }
    await expect(mealRow(page, "Lunch")).toHaveCount(WEEKEND.includes(date) ? 0 : 1);
  }
});

test("a snake fed every 10 days is not due in between, and a second feeding asks", async ({
  world,
}) => {
  const { page } = await startPet(world, "Kaa");
  await mealLine(page, "Breakfast").click();
  await button(page, "Remove this meal").click();
  await mealLine(page, "Dinner").click();
  await radio(page, "Every few days").click();
  await button(page, "Done").click();
  await expect(page.getByRole("alert")).toHaveText(/must be a whole number from 2 to 365$/);
  await field(page, "Days from one to the next").fill("10");
  await addServing(page, { food: "Mouse", amount: "1", unit: "piece" });
  await button(page, "Done").click();
  await expect(mealLine(page, "Dinner")).toContainText("18:00 every 10 days · 1 piece");
  await expect(comingWeek(page).filter({ hasText: "Nothing due" })).toHaveCount(6);
  await save(page, "Kaa");

  await openAt(world, page, "18:00");
  await button(page, "Fed Kaa").click();
  await expect(mealRow(page, "Dinner")).toContainText("Fed by Sam");

  for (const date of WEEK.slice(1)) {
    await openAt(world, page, `${date} 21:00`);
    await expect(cardOf(page, "Kaa")).toContainText("Fri 22 Jan");
    await expect(cardOf(page, "Kaa")).not.toContainText(/missed|is due/i);
  }
  await button(page, "Fed Kaa").click();
  await expect(page.getByRole("dialog")).toContainText(/Already fed by Sam.*Fri 22 Jan/);
});

test("a week at the kennel is two dates, and nothing in it is missed", async ({ world }) => {
  const { sam, alex, milo } = await morning(world);
  const page = await sam.open(`/pet/${milo.id}`);
  await row(page, /^Add days away/).click();
  await expect(page.getByRole("dialog")).toContainText("doses included");
  await fill(page, { "First day": "2027-01-12", "Last day": "2027-01-11" });
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("The last day is before the first");
  await field(page, "Last day").fill("2027-01-19");
  await button(page, "Save").click();

  await row(page, /Tue 12 Jan to Tue 19 Jan$/).click();
  await field(page, "Last day").fill("2027-01-18");
  await button(page, "Save").click();
  await expect
    .poll(async () => (await viewOf(alex)).pets[0].away)
    .toEqual([{ from: "2027-01-12", until: "2027-01-18" }]);

  for (const date of WEEK) {
    await openAt(world, page, `${date} 21:00`);
    await expect(cardOf(page, "Milo")).toContainText("Away until");
    await expect(cardOf(page, "Milo")).not.toContainText(/missed/i);
  }
  await openAt(world, page, "2027-01-19 07:30");
  await expect(cardOf(page, "Milo")).toContainText("Breakfast is due");
  await expect(cardOf(page, "Milo")).not.toContainText(/missed/i);
});

test("an archived pet keeps its history, frees its place, and needs one to come back", async ({
  world,
}) => {
  const { sam, milo } = await morning(world);
  await sam.addPet("Luna");
  await sam.feed(milo, "07:35");
  const page = await openEditor(sam);
  await button(page, "Delete pet").click();
  await button(page, "Archive instead").click();
  await expect(button(page, "Fed Luna")).toBeVisible();
  await expect(button(page, "Fed Milo")).toBeHidden();

  await button(page, "Add pet").click();
  await field(page, "Pet name").fill("Pip");
  await save(page, "Pip");
  await expect.poll(async () => (await viewOf(sam)).pets.length).toBe(3);

  await page.getByRole("tab", { name: "Household" }).click();
  await row(page, /^Milo.*Archived on Tue 12 Jan/).click();
  await expect(row(page, /^Breakfast.*07:35/)).toBeVisible();
  await button(page, "Bring back").click();
  await expect(button(page, "Buy Pro")).toBeVisible();

  await buyPro(sam);
  await page.goto(`/pet/${milo.id}`);
  await expect(row(page, /^Medications/)).toContainText("None yet");
  await button(page, "Bring back").click();
  await expect(button(page, "Fed Milo")).toBeVisible();
  await expect
    .poll(async () => (await viewOf(sam)).pets.filter((pet) => pet.archivedAt))
    .toEqual([]);
});

test("a sitter finds what to give, the notes, the medication and the vet before the feedings", async ({
  world,
}) => {
  const food = { foodBrand: "Acme", foodName: "Lamb", portionAmount: 80, portionUnit: "g" };
  const { sam, milo } = await morning(world, { ...food, notes: "No grapes" });
  await sam.feed(milo, "07:35");
  await buyPro(sam);
  const page = await openEditor(sam);
  await editMeal(page, "Dinner", { Label: "Tea" });
  await button(page, "Add the vet").click();
  await fill(page, { "Vet's name": "Dr Okafor", "Vet's phone number": "020 7946 0000" });
  await button(page, "Save").click();

  await row(page, /^Medications/).click();
  await button(page, "Add medication").click();
  await fill(page, { "Medication name": "Steroid", Dose: "1 tablet" });
  await button(page, "08:00").click();
  await radio(page, "Every few days").click();
  await field(page, "Days from one to the next").fill("2");
  await button(page, "Done").click();
  const everyOtherDay = [/08:00$/, /Nothing due$/];
  await expect(comingWeek(page)).toHaveText(WEEK.map((_date, day) => everyOtherDay[day % 2]));
  await button(page, "Save").click();
  await expect(row(page, /^Steroid/)).toBeVisible();
  await page.goBack();

  await expect(instructions(page)).toContainText(/Tea · 18:00\s*80 g of Acme Lamb/);
  await expect(instructions(page)).toContainText(/Steroid\s*1 tablet · 08:00 every 2 days/);
  await expect(shown(page, /^(No grapes|What to give|Call the vet|Last feedings)$/)).toHaveText([
    "No grapes",
    "What to give",
    "Call the vet",
    "Last feedings",
  ]);
});
