import { markButton, onMedication } from "./support/pro.js";
import { logOf, morning, withPets } from "./support/scenes.js";
import { openSized, PHONES, TABLET } from "./support/sizes.js";
import { button, card, expect, field, mealRow, row, shown, test } from "./support/test.js";

const NAMES = ["Milo", "Luna", "Pip", "Olive", "Rex", "Nala"];

for (const [count, screen] of [
  [3, PHONES[0]],
  [6, TABLET],
]) {
  test(`${count} pets' answers and Fed buttons show at ${screen.width} by ${screen.height}`, async ({
    world,
  }) => {
    const names = NAMES.slice(0, count);
    const { sam } = await withPets(world, names.slice(1), { notes: "No grapes", portionAmount: 1 });
    const page = await openSized(sam, screen, { permissions: [] });
    for (const name of names) {
      await expect(card(page, name).getByText("Breakfast is due")).toBeInViewport({ ratio: 1 });
      await expect(button(page, `Fed ${name}`)).toBeInViewport({ ratio: 1 });
    }
  });
}

test("the card says what to give, how long ago, and the first line of the notes", async ({
  world,
}) => {
  const { sam, alex, milo } = await morning(world, {
    portionAmount: 0.5,
    notes: "No grapes\nLikes walks",
  });
  await alex.feed(milo, "2027-01-11 18:05");
  const page = await sam.open();
  await expect(card(page, "Milo")).toContainText(
    /Breakfast is due.*½ cup.*Last fed 18:05 yesterday by Alex · 13 h ago.*No grapes/,
  );
  await expect(shown(page, "Likes walks")).toBeHidden();

  await alex.feed(milo, "07:35");
  await expect(card(page, "Milo")).toContainText(/Fed 5 min ago.*Breakfast again.*Dinner: ½ cup/);
  await expect(card(page, "Milo").getByText("07:35")).toHaveText(["Fed by Alex at 07:35"]);
});

test("doses sit among the meals, in order of time", async ({ world }) => {
  const page = await (await onMedication(world)).sam.open();
  await expect(row(page, /· \d\d:\d\d/)).toHaveText([
    /Breakfast/,
    /Thyroxine · 08:00/,
    /Dinner/,
    /Thyroxine · 20:00/,
  ]);
});

test("a refusal takes one tap, and shows on the meal, in the headline, beside a due dose and in the guard", async ({
  world,
}) => {
  const { sam, alex, milo } = await onMedication(world);
  await sam.feed(milo, "07:40");
  const [page, other] = [await sam.open(), await alex.open()];
  await expect(button(other, "Refused")).toBeHidden();
  await button(page, "Refused").click();

  await expect(mealRow(other, "Breakfast")).toContainText("Refused");
  await expect(shown(other, /^Refused (just now|1 min ago)$/)).toBeVisible();
  await expect(row(other, /^Thyroxine · 08:00/)).toContainText("Refused food at 07:40");
  await world.setTime("08:15");
  await button(other, "Fed Milo").click();
  await expect(other.getByRole("dialog")).toContainText(
    "Already fed by Sam at 07:40. Log again?Refused",
  );
});

test("a treat takes two taps, is counted, and is neither the last feeding nor a reason to ask", async ({
  world,
}) => {
  const { sam, milo } = await morning(world);
  await sam.feed(milo, "07:40");
  await world.setTime("15:40");
  const page = await sam.open();
  await button(page, "More for Milo").click();
  await button(page, "Log a treat").click();
  await expect(card(page, "Milo")).toContainText(/Fed 8 h ago.*1 treat today/);
  await world.setTime("18:00");
  await button(page, "Fed Milo").click();
  await expect(mealRow(page, "Dinner")).toContainText("Fed by Sam at 18:00");
});

test("a dose can be withheld with a reason, and giving it then asks", async ({ world }) => {
  const { sam, alex } = await onMedication(world);
  const [page, other] = [await sam.open(), await alex.open()];
  await row(page, /^Thyroxine · 08:00/).click();
  await button(page, "Withhold this dose").click();
  await button(page, "Not eating").click();
  await button(page, "Withhold dose").click();

  await expect(markButton(other, "08:00")).toBeHidden();
  await row(other, /Withheld by Sam · Not eating/).click();
  await button(other, "Log as given now").click();
  await expect(other.getByRole("dialog")).toContainText(/Sam withheld this dose.*Not eating/);
});

test("a feeding can name who gave it, and the name is offered next time", async ({ world }) => {
  const { sam, alex } = await morning(world);
  const [page, other] = [await sam.open(), await alex.open()];
  for (const phone of [page, other]) {
    await button(phone, "More for Milo").click();
    await button(phone, "Fed by someone else").click();
  }
  await button(page, "Log feeding").click();
  await expect(page.getByRole("alert")).toHaveText("Fed by is required");
  await field(page, "Fed by").fill(" Grandma ");
  await button(page, "Log feeding").click();
  await expect(mealRow(page, "Breakfast")).toContainText("Fed by Grandma at 07:40, logged by Sam");

  await button(other, "Grandma").click();
  await button(other, "Log feeding").click();
  await expect(other.getByRole("dialog")).toContainText("Already fed by Grandma at 07:40");
});

test("the link /feed/PET_ID shows that pet's Fed button, and logs nothing by itself", async ({
  world,
}) => {
  const { sam, milo } = await withPets(world, ["Luna"]);
  const page = await sam.open(`/feed/${milo.id}`);
  await expect(button(page, "Fed Milo")).toBeInViewport();
  await expect(button(page, "Fed Luna")).toBeHidden();
  expect(await logOf(sam)).toEqual([]);
  await button(page, "Fed Milo").click();
  await expect.poll(() => logOf(sam)).toMatchObject([{ petId: milo.id }]);
});

const slot = (label, timeOfDay, settings) => ({
  id: crypto.randomUUID(),
  label,
  timeOfDay,
  ...settings,
});

test("a meal every 10 days says when it is next due, asks until then, and stays due once it is", async ({
  world,
}) => {
  const { sam, milo } = await morning(world, {
    slots: [slot("Mouse", "07:30", { everyDays: 10 })],
  });
  await sam.feed(milo, "07:40");
  await world.setTime("2027-01-14 09:00");
  const page = await sam.open();
  await expect(card(page, "Milo")).toContainText(/Fed 2 days ago.*Next due Fri 22 Jan/);
  await button(page, "Fed Milo").click();
  await expect(page.getByRole("dialog")).toContainText(/Already fed by Sam.*Next due Fri 22 Jan/);
  await button(page, "Cancel").click();

  await world.setTime("2027-01-24 12:00");
  await expect(card(page, "Milo")).toContainText(/Mouse is due.*Due since Fri 22 Jan/);
});

test("a medication that comes every 30 days says when it is next due, and asks before then", async ({
  world,
}) => {
  const slots = [{ id: crypto.randomUUID(), timeOfDay: "08:00", everyDays: 30 }];
  const page = await (await onMedication(world, { times: undefined, slots })).sam.open();
  await markButton(page, "08:00").click();
  await shown(page, "Given by Sam").waitFor();
  await world.setTime("2027-01-20 12:00");
  await expect(row(page, /^Thyroxine/)).toHaveText([/Next due Thu 11 Feb/]);

  await row(page, /^Thyroxine/).click();
  await button(page, "Log as given now").click();
  await expect(page.getByRole("dialog")).toContainText(/Already given by Sam.*Next due Thu 11 Feb/);
  await button(page, "Log again").click();
  await expect(row(page, /^Thyroxine/)).toHaveText([
    /Given by Sam at 12:00/,
    /Next due Fri 19 Feb/,
  ]);
});

test("the feeder's meal is not claimed as fed, and a person who feeds near it is asked", async ({
  world,
}) => {
  const { sam } = await morning(world, {
    slots: [slot("Breakfast", "07:30", { automatic: true })],
  });
  const page = await sam.open();
  await expect(card(page, "Milo")).toContainText(
    /Breakfast is the feeder's.*No feedings logged yet/,
  );
  await button(page, "Fed Milo").click();
  await expect(page.getByRole("dialog")).toContainText("The feeder gives Breakfast at 07:30");
});

test("a pet that is away has nothing due, and can still be logged", async ({ world }) => {
  const { sam } = await morning(world, { away: [{ from: "2027-01-12", until: "2027-01-16" }] });
  const page = await sam.open();
  await expect(shown(page, "Away until Sat 16 Jan")).toBeVisible();
  await expect(shown(page, "Due now")).toBeHidden();
  await button(page, "Fed Milo").click();
  await expect(mealRow(page, "Breakfast")).toContainText("Fed by Sam at 07:40");
});

test("the card shows the servings of the meal that Fed will log", async ({ world }) => {
  const kibble = { servings: [{ food: "Kibble", amount: 25, unit: "g" }] };
  const slots = [slot("Breakfast", "07:30"), slot("Dinner", "18:00", kibble)];
  const page = await (
    await morning(world, { portionAmount: 0.5, portionUnit: "can", slots })
  ).sam.open();
  await expect(shown(page, "½ can")).toBeVisible();
  await world.setTime("18:00");
  await expect(shown(page, /^25 g of Kibble$/)).toBeVisible();
  await expect(shown(page, "½ can")).toBeHidden();
});
