import { fileURLToPath } from "node:url";
import { editMeal, instructions, mealLine, openEditor } from "./support/petEditor.js";
import { morning } from "./support/scenes.js";
import { button, expect, field, mealRow, shown, test } from "./support/test.js";

const PHOTO = fileURLToPath(new URL("../mobile/assets/images/icon.png", import.meta.url));

test("a first pet takes a name and one tap, and has not missed the morning", async ({ world }) => {
  const sam = await world.household();
  await world.setTime("12:00");
  const page = await sam.open();
  await button(page, "Add your first pet").click();
  await field(page, "Pet name").fill("  Milo ");
  await button(page, "Save").dblclick();
  await expect(button(page, "Fed Milo")).toHaveCount(1);
  await expect(mealRow(page, "Breakfast")).toContainText("Not tracked");
  await expect(mealRow(page, "Dinner")).toContainText("18:00");
});

test("an error shows at its field, takes the focus and keeps what was typed", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await openEditor(sam);
  await field(page, "Notes").fill("No chicken");
  await field(page, "Portion amount").fill("1,000");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText(/^Portion amount could mean thousands/);
  await expect(field(page, "Portion amount")).toBeFocused();

  await field(page, "Portion amount").fill("1 1/2");
  await mealLine(page, "Dinner").click();
  await field(page, "Time").fill("07:30");
  await button(page, "Done").click();
  await expect(page.getByRole("alert")).toHaveText("Another meal is already at this time");
  await expect(field(page, "Time")).toBeFocused();

  await field(page, "Time").fill("19:00");
  await button(page, "Done").click();
  await button(page, "Save").click();
  await expect(instructions(page)).toContainText(/Dinner · 19:00\s*1½ cups/);
  await expect(shown(page, "No chicken")).toBeVisible();
});

test("a pet has 1 to 6 meals, each with its own window", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await openEditor(sam);
  for (let count = 2; count < 6; count += 1) {
    await button(page, "Add a meal").click();
    await button(page, "Done").click();
  }
  await expect(button(page, "Add a meal")).toBeHidden();
  for (const label of ["Snack", "Supper", "Lunch", "Dinner", "Morning snack"]) {
    await mealLine(page, label).click();
    await button(page, "Remove this meal").click();
  }

  await mealLine(page, "Breakfast").click();
  await button(page, "Counts within 90 min").click();
  await expect(button(page, "Remove this meal")).toBeHidden();
  await field(page, "Window, in minutes either side").fill("5");
  await button(page, "Done").click();
  await button(page, "Save").click();
  await expect(button(page, "Edit pet")).toBeVisible();
  await world.setTime("07:45");
  await page.reload();
  await expect(button(page, "Fed Milo")).toContainText("Logs an extra");
  await expect(mealRow(page, "Dinner")).toHaveCount(0);
});

test("removing a meal above another keeps the other's values", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await openEditor(sam);
  await editMeal(page, "Dinner", { Label: "Tea" });
  await mealLine(page, "Breakfast").click();
  await button(page, "Remove this meal").click();
  await button(page, "Save").click();
  await expect(mealRow(page, "Tea").first()).toContainText("18:00");
  await expect(mealRow(page, "Breakfast")).toHaveCount(0);
});

test("leaving with unsaved edits asks, by the header's Back and by the browser's", async ({
  world,
}) => {
  const { sam } = await morning(world);
  const page = await openEditor(sam);
  await field(page, "Pet name").fill("Milo II");
  await page.getByRole("link", { name: /back/i }).click();
  await button(page, "Keep editing").click();
  await expect(field(page, "Pet name")).toHaveValue("Milo II");

  await page.goBack();
  await button(page, "Keep editing").click();
  await expect(page).toHaveURL(/edit-pet/);
  await page.goBack();
  await button(page, "Discard").click();
  await expect(page.getByRole("heading", { name: "Milo", exact: true })).toBeVisible();
  await expect(page).toHaveURL(/\/pet\//);
});

test("two phones' edits merge by field and by slot", async ({ world }) => {
  const { sam, alex } = await morning(world);
  const [page, other] = [await openEditor(sam), await openEditor(alex)];
  await field(page, "Portion amount").fill("2");
  await editMeal(page, "Breakfast", { Time: "08:00" });
  await field(other, "Notes").fill("Slow feeder bowl");
  await editMeal(other, "Dinner", { Label: "Tea" });
  await button(page, "Save").click();
  await expect(instructions(page)).toContainText("2 cups");
  await button(other, "Save").click();

  for (const phone of [page, other]) {
    await expect(instructions(phone)).toContainText("2 cups");
    await expect(shown(phone, "Slow feeder bowl")).toBeVisible();
    await expect(mealRow(phone, "Breakfast").first()).toContainText("08:00");
    await expect(mealRow(phone, "Tea").first()).toContainText("18:00");
  }
});

test("a schedule that clashes with another phone's says so on the card, and can be discarded", async ({
  world,
}) => {
  const { sam, alex } = await morning(world);
  const [page, other] = [await openEditor(sam), await openEditor(alex)];
  await editMeal(page, "Breakfast", { Time: "12:00" });
  await editMeal(other, "Dinner", { Time: "12:00" });
  await button(page, "Save").click();
  await expect
    .poll(() => sam.act(({ store }) => store.getState().view.pets[0].slots[0].timeOfDay))
    .toBe("12:00");
  await button(other, "Save").click();

  await expect(shown(other, "Another meal is already at this time")).toBeVisible();
  await button(other, "Discard").click();
  await button(other.getByRole("dialog"), "Discard").click();
  await expect(mealRow(other, "Dinner").first()).toContainText("18:00");
  await expect(shown(other, "was not sent")).toBeHidden();
});

test("deleting a pet asks, and removes it from a phone that has it open", async ({ world }) => {
  const { sam, alex } = await morning(world);
  const [page, other] = [await openEditor(sam), await openEditor(alex)];
  await field(other, "Notes").fill("Half typed");
  await button(page, "Delete pet").click();
  await button(page, "Cancel").click();
  await button(page, "Delete pet").click();
  await button(page, "Delete").click();

  await expect(button(page, "Add your first pet")).toBeVisible();
  await button(other, "Back to Today").click();
  await expect(button(other, "Add your first pet")).toBeVisible();
});

test("a photo is shrunk, survives a restart and stays on its phone", async ({ world }) => {
  const { sam, alex } = await morning(world);
  const page = await openEditor(sam);
  await button(page, "Add photo").click();
  const choosing = page.waitForEvent("filechooser");
  await button(page, "Choose a photo").click();
  await (await choosing).setFiles(PHOTO);
  await expect(button(page, "Change photo")).toBeVisible();
  await button(page, "Save").click();
  await expect(button(page, "Edit pet")).toBeVisible();

  const photoOn = (phone) => phone.getByRole("group", { name: "Milo" }).locator("img");
  await page.goto("/");
  await expect(photoOn(page)).toHaveJSProperty("naturalWidth", 384);
  const other = await alex.open();
  await expect(button(other, "Fed Milo")).toBeVisible();
  await expect(photoOn(other)).toHaveCount(0);
});

test("typed text stays text", async ({ world }) => {
  const sam = await world.household("%{time} $& <i>");
  await sam.addPet("<img src=x> %{pet}");
  await world.setTime("07:40");
  const page = await sam.open();
  await button(page, "Fed <img src=x> %{pet}").click();
  await expect(shown(page, "Fed by %{time} $& <i> at 07:40")).toBeVisible();
});
