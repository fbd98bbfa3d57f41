import { morning } from "./support/scenes.js";
import { button, expect, field, mealRow, test } from "./support/test.js";

test("a feeding at 18:05 changed to 07:35 is Breakfast, and Dinner is due again", async ({
  world,
}) => {
  const { sam } = await morning(world);
  await world.setTime("18:05");
  const page = await sam.open();
  await button(page, "Fed Milo").click();
  await expect(mealRow(page, "Dinner")).toContainText("Fed by Sam at 18:05");

  await button(page, "Details").click();
  await field(page, "Time").fill("07:35");
  await button(page, "Save").click();
  await expect(mealRow(page, "Breakfast")).toContainText("Fed by Sam at 07:35");
  await expect(mealRow(page, "Dinner")).toContainText("Due now");
});
