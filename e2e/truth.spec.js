import { onMedication } from "./support/pro.js";
import { logOf, morning, withPets } from "./support/scenes.js";
import { button, card, expect, field, mealRow, row, shown, test } from "./support/test.js";
import { holdRequests } from "./support/timing.js";

const dialog = (page) => page.getByRole("dialog");

const skip = (member, pet, reason) =>
  member.open().then(async (page) => {
    await mealRow(card(page, pet.name), "Breakfast").click();
    await button(page, "Skip this meal").click();
    await field(page, "Reason").fill(reason);
    await button(page, "Skip meal").click();
    await expect(mealRow(page, "Breakfast")).toContainText(reason);
    return page;
  });

test("a phone that has not heard yet says so, and offers to remove a tap that news shows to be a double", async ({
  world,
}) => {
  const { sam, alex, milo } = await morning(world);
  const page = await alex.open();
  await page.goto("about:blank");
  await sam.feed(milo, "07:40");
  const letThrough = await holdRequests(page, /\/(sync|events)\b/);
  await page.goto("/");
  await expect(shown(page, "Checking with the household…")).toBeVisible();
  await expect(shown(page, "Breakfast may be due")).toBeVisible();
  await button(page, "Fed Milo").click();
  await expect(mealRow(page, "Breakfast")).toContainText("Fed by Alex");

  letThrough();
  await expect(shown(page, "Just heard about Milo: already fed by Sam at 07:40")).toBeVisible();
  await button(page, "Remove mine").click();
  await expect(mealRow(page, "Breakfast")).not.toContainText("Alex");
  await expect(shown(page, "Checking with the household…")).toBeHidden();
});

test("only the later of two phones is warned, and no longer once the other entry has gone", async ({
  world,
}) => {
  const { sam, alex } = await morning(world);
  const [page, other] = [await sam.open(), await alex.open()];
  await other.context().setOffline(true);
  await button(page, "Fed Milo").click();
  await world.setTime("07:41");
  await button(other, "Fed Milo").click();
  await other.context().setOffline(false);
  await expect(button(other, "Remove mine")).toBeVisible();
  await expect(mealRow(page, "Breakfast")).toContainText("Fed twice");
  await expect(button(page, "Remove mine")).toBeHidden();

  await button(page, "Remove my entry").click();
  await expect(button(other, "Remove mine")).toBeHidden();
});

test("a card does not call for food just after an extra feeding that may have been the meal", async ({
  world,
}) => {
  const { sam, alex, milo } = await morning(world);
  await sam.feed(milo, "05:40");
  const page = await alex.open();
  await expect(card(page, "Milo")).toContainText(/Fed 2 h ago.*Logs Breakfast/);
  await expect(shown(page, "Breakfast is due")).toBeHidden();
});

test("an evening that nobody logged is still on the card at 00:30 and at 06:00", async ({
  world,
}) => {
  const { sam } = await onMedication(world);
  await world.setTime("2027-01-13 00:30");
  const page = await sam.open();
  await expect(shown(page, "Dinner was missed")).toBeVisible();
  await world.setTime("2027-01-13 06:00");
  await expect(shown(page, "Breakfast is due")).toBeVisible();
  await expect(row(page, /^Thyroxine · 20:00 · Yesterday/)).toContainText(
    /Missed.*Check with the household/,
  );
  await row(page, /^Dinner · 18:00 · Yesterday/).click();
  await button(page, "Log as fed at 18:00").click();
  await expect(shown(page, "Milo fed at 18:00 yesterday")).toBeVisible();
});

test("two extras that the guard would have asked about are flagged on both phones", async ({
  world,
}) => {
  const { sam, alex, milo } = await morning(world);
  await world.setTime("09:10");
  await sam.feed(milo, "09:05");
  await alex.feed(milo, "09:10");
  for (const member of [sam, alex]) {
    const page = await member.open();
    await expect(row(page, /^Extra feeding.*Close to another feeding/)).toHaveCount(2);
    await expect(button(page, "Remove my entry")).toHaveCount(1);
  }
});

test("a meal that was skipped and also fed is flagged with the reason", async ({ world }) => {
  const { sam, alex, milo } = await morning(world);
  const page = await skip(sam, milo, "Fasting for the vet");
  await expect(button(page, "Fed Milo")).toContainText("Breakfast anyway");
  await alex.feed(milo, "07:40");
  await expect(mealRow(page, "Breakfast")).toContainText(
    /Skipped by Sam · Fasting for the vet.*Fed by Alex.*Skipped, but also fed/,
  );
});

test("an extra beside a skipped meal is flagged with the reason, and can be removed", async ({
  world,
}) => {
  const { sam, alex, milo } = await morning(world);
  const page = await skip(sam, milo, "Fasting for the vet");
  await world.setTime("09:30");
  await alex.feed(milo, "09:30");
  await expect(row(page, /^Extra feeding/)).toContainText(
    "Fed though Breakfast was skipped · Fasting for the vet",
  );
  await button(await alex.open(), "Remove my entry").click();
  await expect(row(page, /^Extra feeding/)).toBeHidden();
});

test("a second skip shows too", async ({ world }) => {
  const { sam, alex, milo } = await morning(world);
  const other = await alex.open();
  await mealRow(other, "Breakfast").click();
  await button(other, "Skip this meal").click();
  const page = await skip(sam, milo, "Fasting for the vet");
  await button(other, "Unwell").click();
  await button(other, "Skip meal").click();
  await expect(mealRow(page, "Breakfast")).toContainText("Skipped by Alex · Unwell");
  await expect(mealRow(page, "Breakfast")).toContainText("Skipped by Sam · Fasting for the vet");
});

test("Fed all names its pets before and after, and leaves a meal that is over 45 minutes ahead", async ({
  world,
}) => {
  const { sam } = await withPets(world, ["Luna"]);
  await sam.addPet("Pip", { meals: { Dinner: "19:30" } });
  await world.setTime("18:05");
  const page = await sam.open();
  await expect(button(page, "Fed all")).toHaveText("Fed allMilo and Luna");
  await button(page, "Fed all").click();
  await expect(shown(page, "Milo and Luna fed at 18:05")).toBeVisible();
  await expect(card(page, "Pip")).toContainText("No feedings logged yet");
});

test("Fed all decides again after a question, on what is known then", async ({ world }) => {
  const {
    sam,
    alex,
    milo,
    others: [luna],
  } = await withPets(world, ["Luna"]);
  await sam.feed(milo, "05:40");
  const page = await sam.open();
  await button(page, "Fed all").click();
  await expect(dialog(page)).toContainText(/Milo.*Already fed by Sam at 05:40/);
  await alex.feed(luna, "07:40");
  await shown(page, "Fed by Alex at 07:40").waitFor();
  await button(page, "Log again").click();
  await expect(dialog(page)).toContainText(/Luna.*Already fed by Alex at 07:40/);
});

test("a sheet that says it logs Breakfast logs nothing else", async ({ world }) => {
  const { sam } = await morning(world);
  await world.setTime("19:50");
  const page = await sam.open();
  await mealRow(page, "Breakfast").click();
  await button(page, "Fed earlier…").click();
  await expect(dialog(page)).toContainText("Logs Breakfast");
  await expect(row(page, /ago$/)).toHaveCount(0);
  await field(page, "Time").fill("18:00");
  await button(page, "Log feeding").click();
  await expect(page.getByRole("alert")).toHaveText("That time belongs to Dinner");
  await field(page, "Time").fill("10:15");
  await button(page, "Log feeding").click();
  await expect(mealRow(page, "Breakfast")).toContainText(/Sam at 10:15.*Fed late/);
});

test("a missed meal names the extra feeding that came after it, and logging it asks", async ({
  world,
}) => {
  const { sam, alex, milo } = await morning(world);
  await world.setTime("13:13");
  await sam.feed(milo, "10:45");
  const page = await alex.open();
  await mealRow(page, "Breakfast").click();
  await expect(dialog(page)).toContainText("Nothing is logged as this meal, but Sam fed at 10:45.");
  await button(page, "Log as fed at 07:30").click();
  await expect(dialog(page)).toContainText("Already fed by Sam at 10:45");
});

test("a feeding at 13:13 can count as the missed Breakfast, but not as Dinner", async ({
  world,
}) => {
  const { sam } = await morning(world);
  await world.setTime("13:13");
  const page = await sam.open();
  await button(page, "Fed Milo").click();
  await expect(row(page, /^Count as/)).toHaveText(["Count as Breakfast"]);
});

for (const [how, hours] of [
  ["11 hours fast", 11],
  ["5 hours slow", -5],
  ["8 years fast", 8 * 8766],
  ["1 year slow", -8766],
]) {
  test(`a feeding by a clock that is ${how} is marked, guards, and is put right in one tap`, async ({
    world,
  }) => {
    const { sam, alex } = await morning(world);
    const [page, other] = [await sam.open(), await alex.open()];
    await page.clock.setSystemTime(world.now() + hours * 3_600_000);
    await page.reload();
    await expect(shown(page, `This phone's clock is about ${how}`)).toBeVisible();
    await button(page, "Fed Milo").click();

    await expect(shown(other, "Fed just now")).toBeVisible();
    await expect(shown(other, "Clock was off, likely 07:40")).toBeVisible();
    await button(other, "Fed Milo").click();
    await expect(dialog(other)).toContainText("Already fed by Sam at 07:40");
    await button(other, "Cancel").click();

    await row(page, /^Use 07:40/).click();
    await expect(mealRow(other, "Breakfast")).toContainText("Fed by Sam at 07:40");
    await expect(shown(other, "Clock was off")).toBeHidden();
  });
}

test("a sheet and a question close with their deleted pet, and log nothing", async ({ world }) => {
  const {
    sam,
    alex,
    milo,
    others: [luna],
  } = await withPets(world, ["Luna"]);
  await sam.feed(luna, "07:40");
  const page = await alex.open();
  const opened = [
    [milo, "More for Milo"],
    [luna, "Fed Luna"],
  ];
  for (const [pet, control] of opened) {
    await button(page, control).click();
    await expect(dialog(page)).toBeVisible();
    await sam.act(({ queueing }) => queueing.removeDocument("pets", pet.id));
    await expect(dialog(page)).toBeHidden();
    await expect(shown(page, "That has been deleted, so nothing was logged")).toBeVisible();
  }
  await expect(button(page, "Undo")).toBeHidden();
  expect(await logOf(sam)).toEqual([]);
});

test("with overlapping windows, only the meal that Fed logs is due now", async ({ world }) => {
  const { sam } = await morning(world, { meals: { First: "07:00", Second: "09:00" } });
  const page = await sam.open();
  await expect(button(page, "Fed Milo")).toContainText("Logs First");
  await expect(row(page, /Due now/)).toHaveText([/First/]);
  await world.setTime("08:10");
  await expect(button(page, "Fed Milo")).toContainText("Logs Second");
  await expect(row(page, /Due now/)).toHaveText([/Second/]);
});

test("a time picked on a phone abroad says that it is household time", async ({ world }) => {
  const page = await (await morning(world)).sam.open("/", { timezoneId: "America/New_York" });
  await button(page, "More for Milo").click();
  await button(page, "Fed at another time").click();
  await expect(dialog(page)).toContainText("Times are in household time, London");
});
