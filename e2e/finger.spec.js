import { buyPro, givingsOf, markButton, onMedication } from "./support/pro.js";
import { mealLine, openEditor } from "./support/petEditor.js";
import { logOf, morning, withPets } from "./support/scenes.js";
import { openSized, overlap, PHONES } from "./support/sizes.js";
import { button, card, expect, field, mealRow, row, shown, test } from "./support/test.js";
import { doubleTap, stopClock } from "./support/timing.js";

test("a double tap on Fed logs once, and neither asks nor undoes", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await sam.open();
  await doubleTap(button(page, "Fed Milo"), () => button(page, "Undo").waitFor());

  // A question, or no feeding to undo, would stop this.
  await button(page, "Undo").click();
  await expect(mealRow(page, "Breakfast")).toContainText("Due now");
  await expect(shown(page, "No feedings logged yet")).toBeVisible();
});

test("a double tap on Remove my entry removes one", async ({ world }) => {
  const { sam, milo } = await morning(world);
  for (const time of ["07:10", "07:20", "07:30"]) await sam.feed(milo, time);
  const page = await sam.open();
  await expect(mealRow(page, "Breakfast")).toContainText("Fed 3 times");
  await doubleTap(button(page, "Remove my entry"), () => shown(page, "Fed twice").waitFor());
  await button(page, "Undo").click();
  await expect(mealRow(page, "Breakfast")).toContainText("Fed 3 times");
});

test("a double tap on Save reaches nothing on the screen that comes next", async ({ world }) => {
  const { sam, milo } = await onMedication(world);
  const page = await sam.open(`/pet/${milo.id}`);
  await button(page, "Edit pet").click();
  await field(page, "Pet name").fill("Miles");
  await page.evaluate(() => {
    globalThis.clicks = 0;
    document.getElementById("root").addEventListener("click", () => globalThis.clicks++, true);
  });
  await doubleTap(button(page, "Save"), () => markButton(page, "08:00").waitFor());
  expect(await page.evaluate(() => globalThis.clicks)).toBe(1);
  expect(await givingsOf(sam)).toEqual([]);
});

test("a double tap in a sheet logs once, and feeds no pet beneath it", async ({ world }) => {
  const { sam } = await withPets(world, ["Luna", "Pip"]);
  const page = await sam.open();
  await button(page, "More for Milo").click();
  await doubleTap(button(page, "15 min ago"), () => button(page, "Undo").waitFor());
  await button(page, "More for Pip").click();
  await expect(page.getByRole("dialog", { name: "Log for Pip" })).toBeVisible();
  await expect.poll(() => logOf(sam)).toHaveLength(1);
});

test("a double tap on Remove this meal removes one, and opens no other", async ({ world }) => {
  const meals = { Breakfast: "07:30", Lunch: "12:30", Dinner: "18:00" };
  const page = await openEditor((await morning(world, { meals })).sam);
  await mealLine(page, "Lunch").click();
  await doubleTap(button(page, "Remove this meal"), () =>
    expect(page.getByRole("dialog")).toBeHidden(),
  );
  await button(page, "Save").click();
  await expect(row(card(page, "Milo"), /· \d\d:\d\d/)).toHaveText([/Breakfast/, /Dinner/]);
});

test("quick taps on each pet's Fed all count, and a deliberate second tap asks", async ({
  world,
}) => {
  const names = ["Milo", "Bartholomew", "Clementine"];
  const food = {
    portionAmount: 1.5,
    foodBrand: "Bramblewick Farm",
    foodName: "Chicken and Rice Recipe",
  };
  const { sam } = await withPets(world, names.slice(1), food);
  const page = await openSized(sam, PHONES[0], { permissions: [] });
  await shown(page, /^Mealtime for/).waitFor();
  await button(page, "Fed Milo").click({ trial: true });
  const boxes = await Promise.all(names.map((name) => button(page, `Fed ${name}`).boundingBox()));
  const tap = ({ x, y }) => page.mouse.click(x + 20, y + 20);

  await stopClock(page);
  for (const [index, box] of boxes.entries()) {
    await tap(box);
    await expect(button(page, "Undo")).toHaveCount(index + 1);
    await page.clock.runFor(200);
  }
  await page.clock.runFor(400);
  await tap(boxes[2]);
  await page.clock.resume();
  await button(page, "Log again").click();
  await expect.poll(() => logOf(sam)).toHaveLength(4);
});

test("a double tap on Export CSV gives one file", async ({ world }) => {
  const { sam, milo } = await morning(world);
  await buyPro(sam);
  await sam.feed(milo, "07:30");
  const page = await sam.open("/export");
  const files = [];
  page.on("download", (file) => files.push(file));
  const exportCsv = row(page, /^Export CSV/);
  await doubleTap(exportCsv, () => expect.poll(() => files.length).toBe(1));
  await exportCsv.click({ trial: true });
  expect(files).toHaveLength(1);
});

for (const phone of PHONES) {
  test(`no toast covers or moves a Fed button at ${phone.width} by ${phone.height}`, async ({
    world,
  }) => {
    const { sam } = await withPets(world, ["Luna", "Pip"]);
    const page = await openSized(sam, phone);
    const feds = ["Milo", "Luna", "Pip"].map((name) => button(page, `Fed ${name}`));
    const boxesOf = (controls) => Promise.all(controls.map((control) => control.boundingBox()));
    await feds[2].waitFor();
    const before = await boxesOf(feds);

    await feds[0].click();
    await expect(button(card(page, "Milo"), "Undo")).toBeInViewport({ ratio: 1 });
    await button(page, "Fed all").click();
    await expect(button(page, "Undo")).toHaveCount(2);
    expect(await boxesOf(feds)).toEqual(before);
    for (const toast of await boxesOf(
      await page.getByRole("status").filter({ hasText: "Undo" }).all(),
    )) {
      expect(before.filter((fed) => overlap(fed, toast))).toEqual([]);
    }
  });
}

test("each log keeps its own 10 seconds of Undo, whatever is logged next", async ({ world }) => {
  const { sam } = await onMedication(world);
  await sam.addPet("Luna");
  const page = await sam.open();
  const undos = (name) => button(card(page, name), "Undo");
  await button(page, "Fed Luna").click({ trial: true });
  await stopClock(page);
  await button(page, "Fed Luna").click();
  await expect(undos("Luna")).toHaveCount(1);
  await page.clock.runFor(4000);
  await button(page, "Fed Milo").click();
  await expect(undos("Milo")).toHaveCount(1);
  await page.clock.runFor(1000);
  await markButton(page, "08:00").click();
  await expect(undos("Milo")).toHaveCount(2);

  await page.clock.runFor(4900);
  await expect(undos("Luna")).toHaveCount(1);
  await page.clock.runFor(200);
  await expect(undos("Luna")).toHaveCount(0);
  await undos("Milo").first().click();
  await expect(mealRow(card(page, "Milo"), "Breakfast")).toContainText("Due now");
  await expect(card(page, "Milo")).toContainText("Given by Sam");
});

test("Undo follows to another screen, and shows above a sheet", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await sam.open();
  await button(page, "Fed Milo").click();
  await mealRow(page, "Dinner").click();
  await button(page.getByRole("dialog"), "Undo").click();
  await button(page, "Close").click();

  await button(page, "Fed Milo").click();
  await page.getByRole("tab", { name: "Settings" }).click();
  await button(page, "Undo").click();
  await page.getByRole("tab", { name: "Today" }).click();
  await expect(shown(page, "No feedings logged yet")).toBeVisible();
});

test("a card that another phone's news moves under a finger takes no tap", async ({ world }) => {
  const { sam, alex, milo } = await withPets(world, ["Luna"]);
  const page = await sam.open();
  await button(page, "Fed Luna").click({ trial: true });
  const before = await button(page, "Fed Luna").boundingBox();
  await stopClock(page);
  await alex.feed(milo, "05:10");
  await expect.poll(() => button(page, "Fed Luna").boundingBox()).not.toEqual(before);

  const { x, y } = await button(page, "Fed Luna").boundingBox();
  const isCovered = (spot) => !document.elementFromPoint(...spot).closest("button");
  await page.clock.runFor(100);
  await expect.poll(() => page.evaluate(isCovered, [x + 20, y + 20])).toBe(true);
  await page.clock.resume();
  await button(page, "Fed Luna").click();
  await expect(card(page, "Luna")).toContainText("Fed just now");
});
