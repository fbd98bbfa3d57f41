import { morning } from "./support/scenes.js";
import { button, expect, mealRow, shown, test } from "./support/test.js";
import { doubleTap } from "./support/timing.js";

test("a double tap on Fed logs once, and neither asks nor undoes", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await sam.open();
  await doubleTap(button(page, "Fed Milo"), () => button(page, "Undo").waitFor());

  // A question, or no feeding to undo, would stop this.
  await button(page, "Undo").click();
  await expect(mealRow(page, "Breakfast")).toContainText("Due now");
  await expect(shown(page, "No feedings logged yet")).toBeVisible();
});
