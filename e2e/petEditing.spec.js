import {
  addServing,
  addWeekendTime,
  editMeal,
  instructions,
  mealLine,
  openEditor,
  radio,
} from "./support/petEditor.js";
import { viewOf } from "./support/pro.js";
import { morning } from "./support/scenes.js";
import { button, expect, field, row, shown, test } from "./support/test.js";

const checkbox = (scope, name) => scope.getByRole("checkbox", { name });

async function choosePhoto(page, file) {
  await button(page, "Add photo").click();
  const choosing = page.waitForEvent("filechooser");
  await button(page, "Choose a photo").click();
  await (await choosing).setFiles(file);
}

/** A PNG with nothing drawn in it, so it is wholly transparent. */
async function blankPng(page, width, height) {
  const draw = (size) => Object.assign(document.createElement("canvas"), size).toDataURL();
  const [, base64] = (await page.evaluate(draw, { width, height })).split(",");
  return { name: "pet.png", mimeType: "image/png", buffer: Buffer.from(base64, "base64") };
}

test("an amount and its unit merge as one value", async ({ world }) => {
  const { sam, alex } = await morning(world, { portionAmount: 80, portionUnit: "g" });
  const [page, other] = [await openEditor(sam), await openEditor(alex)];
  await other.context().setOffline(true);
  await field(page, "Portion amount").fill("1");
  await radio(page, "cup").click();
  await button(page, "Save").click();
  await expect.poll(async () => (await viewOf(sam)).pets[0].portionUnit).toBe("cup");
  await field(other, "Portion amount").fill("90");
  await button(other, "Save").click();
  await other.context().setOffline(false);

  for (const phone of [page, other]) await expect(instructions(phone)).toContainText("90 g");
});

test("the card gives a new portion as soon as it is saved", async ({ world }) => {
  const { sam } = await morning(world, { portionAmount: 80, portionUnit: "g" });
  const page = await openEditor(sam);
  await field(page, "Portion amount").fill("60");
  await button(page, "Save").click();
  await expect(page.getByRole("group", { name: "Milo" })).toContainText("60 g");
});

test("moving a meal that another phone has just removed says so", async ({ world }) => {
  const { sam, alex } = await morning(world);
  const [page, other] = [await openEditor(sam), await openEditor(alex)];
  await mealLine(other, "Dinner").click();
  await button(other, "Remove this meal").click();
  await button(other, "Save").click();
  await expect.poll(async () => (await viewOf(sam)).pets[0].slots[1].active).toBe(false);

  await editMeal(page, "Dinner", { Time: "19:00" });
  await button(page, "Save").click();
  await expect(shown(page, "Dinner was removed before this change arrived")).toBeVisible();
});

test("a pattern's mistakes are named at their fields, and it reopens as it was saved", async ({
  world,
}) => {
  const { sam } = await morning(world);
  const page = await openEditor(sam);
  await mealLine(page, "Breakfast").click();
  await addWeekendTime(page, "18:00");
  await addServing(page, { food: "Lamb", amount: "lots", unit: "pouch" });
  await button(page, "Done").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Another meal is already at this time",
    /^Amount must be a number/,
  ]);

  const otherTime = page.getByRole("group", { name: "Other time 1" });
  await field(otherTime, "Time").fill("09:30");
  await field(page, "Amount").fill("1,5");
  await radio(page, "Some days").click();
  await expect(page.getByRole("alert")).toHaveText("Choose at least one day");
  await checkbox(page.getByRole("group", { name: "Days" }), "Saturday").click();
  await button(page, "Done").click();
  await button(page, "Save").click();
  await expect(instructions(page)).toContainText(
    /Breakfast · 07:30 on weekdays, 09:30 on Sat\s*1½ pouches of Lamb/,
  );

  await button(page, "Edit pet").click();
  await mealLine(page, "Breakfast").click();
  await expect(checkbox(otherTime, "Saturday")).toBeChecked();
  await button(page, "Done").click();
  await page.goBack();
  await expect(button(page, "Edit pet")).toBeVisible();
  const [{ slots }] = (await viewOf(sam)).pets;
  expect(slots[0]).toMatchObject({
    days: [1, 2, 3, 4, 5, 6],
    dayTimes: { 6: "09:30" },
    servings: [{ food: "Lamb", amount: 1.5, unit: "pouch" }],
  });
});

test("removing a serving keeps the next one's values, and a blank one is left out", async ({
  world,
}) => {
  const { sam } = await morning(world);
  const page = await openEditor(sam);
  await mealLine(page, "Dinner").click();
  await addServing(page, { food: "Lamb", amount: "lots", unit: "g" });
  await addServing(page, { food: "Oil", amount: "5", unit: "ml" });
  await button(page, "Add another food").click();
  await expect(button(page, "Add another food")).toBeHidden();
  await button(page, "Done").click();
  await button(page, "Remove Serving 1").click();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await button(page, "Done").click();
  await expect(mealLine(page, "Dinner")).toContainText(/^Dinner · 18:00 · 5 ml\W*$/);
});

test("a food that was used before is offered", async ({ world }) => {
  const { sam, milo } = await morning(world, { foodBrand: "Acme", foodName: "Lamb" });
  const change = { id: milo.id, foodBrand: "Quillby", foodName: "Duck" };
  await sam.act(({ queueing }) => queueing.editDocuments("pets", [change]));
  const page = await sam.open("/edit-pet");
  await expect(button(page, "Quillby Duck")).toBeVisible();
  await field(page, "Food brand").fill("ac");
  await expect(button(page, "Quillby Duck")).toBeHidden();
  await button(page, "Acme Lamb").click();
  await expect(field(page, "Food brand")).toHaveValue("Acme");
  await expect(field(page, "Food name")).toHaveValue("Lamb");
});

test("a member with a last day is offered neither Archive nor Delete", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await openEditor(await sam.invite("Kim", "2027-01-20"));
  await expect(row(page, /^(Archive|Delete) pet$/)).toHaveCount(0);
  await expect(row(await openEditor(sam), /^(Archive|Delete) pet$/)).toHaveCount(2);
});

test("Save waits for a camera-sized photo, whose transparent parts stay light", async ({
  world,
}) => {
  const { sam } = await morning(world);
  const page = await openEditor(sam);
  const photo = await blankPng(page, 4000, 3000);
  // Holds the browser's encoder, so that Save is tapped before the photo is ready on any machine.
  await page.evaluate(() => {
    const { toBlob } = HTMLCanvasElement.prototype;
    const released = new Promise((resolve) => (window.releaseEncoder = resolve));
    HTMLCanvasElement.prototype.toBlob = function (...details) {
      released.then(() => toBlob.apply(this, details));
    };
  });
  await choosePhoto(page, photo);
  await button(page, "Save").click();
  await expect(button(page, "Save")).toHaveAttribute("aria-busy", "true");
  await page.evaluate(() => window.releaseEncoder());
  await expect(button(page, "Edit pet")).toBeVisible();

  await page.emulateMedia({ colorScheme: "dark" });
  const image = page.locator("img[src^=blob]").filter({ visible: true });
  await expect(image).toHaveJSProperty("naturalWidth", 384);
  const shot = (await image.screenshot()).toString("base64");
  const centre = await page.evaluate(async (base64) => {
    const picture = await (await fetch(`data:image/png;base64,${base64}`)).blob();
    const context = new OffscreenCanvas(64, 64).getContext("2d");
    context.drawImage(await createImageBitmap(picture), 0, 0);
    return [...context.getImageData(32, 32, 1, 1).data];
  }, shot);
  expect(centre).toEqual([255, 255, 255, 255]);
});

for (const [name, mimeType] of [
  ["notes.txt", "text/plain"],
  ["broken.jpg", "image/jpeg"],
]) {
  test(`${name} is named as no picture, and the pet still saves`, async ({ world }) => {
    const page = await openEditor((await morning(world)).sam);
    await choosePhoto(page, { name, mimeType, buffer: Buffer.from("Feed the cat") });
    await expect(shown(page, "That file is not a picture")).toBeVisible();
    await button(page, "Save").click();
    await expect(button(page, "Edit pet")).toBeVisible();
  });
}
