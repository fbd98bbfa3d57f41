import { morning } from "./support/scenes.js";
import { button, expect, field, mealRow, shown, test } from "./support/test.js";

const dialog = (page, name) => page.getByRole("dialog", { name });

/** The browser's own button. Unlike `page.goBack`, this does not wait for the page to change. */
async function pressBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await browser.send("Page.getNavigationHistory");
  await browser.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });
}

test("Back closes the guard, logs nothing, and stays in the app", async ({ world }) => {
  const { sam, alex, milo } = await morning(world);
  await sam.feed(milo, "07:35");
  const page = await alex.open();
  await button(page, "Fed Milo").click();
  await expect(dialog(page, "Already fed")).toBeVisible();
  await pressBack(page);
  await expect(dialog(page)).toHaveCount(0);
  await expect(shown(page, "Fed by Sam at 07:35")).toBeVisible();
});

test("once a sheet has been closed, one Back still leaves the app", async ({ world }) => {
  const page = await (await morning(world)).sam.open();
  await mealRow(page, "Dinner").click();
  await button(page, "Close").click();
  await pressBack(page);
  await expect(page).toHaveURL("/icon-192.png");
});

test("Back closes a sheet first, asks about its edits, and then leaves the screen", async ({
  world,
}) => {
  const page = await (await morning(world)).sam.open();
  await page.getByRole("button", { name: /^Milo/ }).click();
  await expect(button(page, "Edit pet")).toBeVisible();
  await button(page, "More for Milo").click();
  await button(page, "Fed at another time").click();
  await field(page, "Time").fill("07:05");
  await pressBack(page);
  await button(page, "Keep editing").click();
  await expect(field(page, "Time")).toHaveValue("07:05");
  await pressBack(page);
  await button(page, "Discard").click();
  await expect(dialog(page)).toHaveCount(0);
  await expect(page).toHaveURL(/\/pet\//);

  await pressBack(page);
  await expect(page.getByRole("heading", { name: "Today", exact: true })).toBeVisible();
});

test("Back closes the date picker and leaves the filter beneath it open", async ({ world }) => {
  const page = await (await morning(world)).sam.open();
  await page.getByRole("tab", { name: "History" }).click();
  await button(page, "Dates: All dates").click();
  await page.getByRole("radio", { name: "Pick dates…" }).click();
  await expect(dialog(page, "Dates")).toBeVisible();
  await pressBack(page);
  await expect(dialog(page, "Filter")).toBeVisible();
  await expect(page).toHaveURL("/history");
});

test("the browser asks before a reload loses what was typed", async ({ world }) => {
  const page = await (await morning(world)).sam.open("/edit-pet");
  await field(page, "Pet name").click();
  await page.keyboard.type("Pip");
  const asking = page.waitForEvent("dialog");
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asking).dismiss();
  await expect(field(page, "Pet name")).toHaveValue("Pip");
});

test("Back from the first pet's editor asks, then leads to Today", async ({ world }) => {
  const page = await world.newPhone();
  await page.goto("/");
  await field(page, "Your name").fill("Sam");
  await button(page, "Create household").click();
  await field(page, "Pet name").fill("Milo");
  await pressBack(page);
  await button(page, "Discard").click();
  await expect(button(page, "Add your first pet")).toBeVisible();
  await expect(page).toHaveURL("/");
});
