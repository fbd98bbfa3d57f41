import AxeBuilder from "@axe-core/playwright";
import { test } from "./support/camera.js";
import { morning } from "./support/scenes.js";
import { button, expect, field, mealRow } from "./support/test.js";
import { TOURS } from "./support/tours.js";

const PAGE_COLOURS = { light: "rgb(255, 255, 255)", dark: "rgb(18, 18, 18)" };

async function showIn(page, colorScheme) {
  await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
  const main = page.getByRole("main");
  await expect(main).toHaveCSS("background-color", PAGE_COLOURS[colorScheme]);
  // Contrast is measured wrongly halfway through a fade.
  await page.evaluate(() => Promise.allSettled(document.getAnimations().map((a) => a.finished)));
}

async function findFaults(axe) {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Every rule in light, and in dark the one rule that colour can change. */
async function checkWithAxe(page, name, sign) {
  await expect(sign.first()).toBeVisible();
  await showIn(page, "light");
  expect.soft(await findFaults(new AxeBuilder({ page })), `${name}, light`).toEqual([]);
  await showIn(page, "dark");
  const contrast = new AxeBuilder({ page }).withRules("color-contrast");
  expect.soft(await findFaults(contrast), `${name}, dark`).toEqual([]);
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`axe finds nothing: ${name}`, ({ world, camera }) => tour(world, checkWithAxe, camera));
}

test("the tabs are the navigation, and the screen is the main landmark", async ({ world }) => {
  const page = await (await morning(world)).sam.open();
  await expect(page.getByRole("navigation").getByRole("tab")).toHaveCount(4);
  await expect(page.getByRole("main").getByRole("heading", { level: 1 })).toHaveText("Today");
});

test("Fed is announced, and so is the guard, which holds the focus and gives it back", async ({
  world,
}) => {
  const { sam, alex, milo } = await morning(world);
  await sam.feed(milo, "07:35");
  const page = await alex.open();
  await button(page, "Fed Milo").press("Enter");
  const name = "Milo Already fed by Sam at 07:35. Log again?";
  const guard = page.getByRole("dialog", { name });
  await expect(button(guard, "Cancel")).toBeFocused();
  for (const next of ["Log again", "Cancel", "Log again"]) {
    await page.keyboard.press("Tab");
    await expect(button(guard, next)).toBeFocused();
  }

  // A live region speaks only if it was in the page before its words were.
  const regions = await page.getByRole("status").elementHandles();
  await page.keyboard.press("Enter");
  await expect(button(page, "Fed Milo")).toBeFocused();
  const spoken = async () => (await Promise.all(regions.map((one) => one.innerText()))).join();
  await expect.poll(spoken).toContain("Milo fed at 07:40");
});

test("a sheet that leads to another still gives the focus back", async ({ world }) => {
  const page = await (await morning(world)).sam.open();
  await mealRow(page, "Dinner").press("Enter");
  await button(page, "Skip this meal").press("Enter");
  await field(page, "Reason").press("Escape");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(mealRow(page, "Dinner")).toBeFocused();
});

test("Space picks a choice", async ({ world }) => {
  const page = await (await morning(world)).sam.open("/edit-pet");
  const cat = page.getByRole("radio", { name: "Cat" });
  await cat.press("Space");
  await expect(cat).toBeChecked();
});
