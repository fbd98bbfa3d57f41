import { viewOf } from "./support/pro.js";
import { morning } from "./support/scenes.js";
import { button, expect, field, shown, test } from "./support/test.js";

test("a new display name reaches the household, and an empty one is refused", async ({ world }) => {
  const { sam, alex } = await morning(world);
  const page = await sam.open("/settings");
  await page.getByRole("button", { name: /^Your name/ }).click();
  await field(page, "Your name").fill("  ");
  await button(page, "Save").click();
  await expect(shown(page, "Your name is required")).toBeVisible();

  await field(page, "Your name").fill(" Samira 🐾 ");
  await button(page, "Save").click();
  const names = async () => [...(await viewOf(alex)).names.values()];
  await expect.poll(names).toEqual(["Samira 🐾", "Alex"]);
});

test("the theme and the reminder switch apply at once, and survive a reload", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await sam.open("/settings");
  const heading = page.getByRole("heading", { name: "Appearance" });
  await expect(heading).toHaveCSS("color", "rgb(17, 24, 28)");
  await expect(shown(page, "Notifications are off")).toBeVisible();
  await page.getByRole("radio", { name: "Dark" }).click();
  await field(page, "Meal reminders").uncheck();
  await expect(shown(page, "Notifications are off")).toBeHidden();

  await page.reload();
  await expect(heading).toHaveCSS("color", "rgb(224, 224, 224)");
  await expect(field(page, "Meal reminders")).not.toBeChecked();
});
