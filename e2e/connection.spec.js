import { morning } from "./support/scenes.js";
import { button, expect, mealRow, row, shown, test } from "./support/test.js";

const API = /\/(sync|events)/;
const json = (status, body, headers) => (route) => route.fulfill({ status, json: body, headers });
const ours = { "Api-Version": "2" };

const TROUBLES = [
  ["no answer", (route) => route.abort(), "The server can't be reached"],
  ["a gateway", json(404, { code: "no_route", message: "No" }), "The server can't be reached"],
  ["a fault", json(500, { code: "server_error", message: "No" }, ours), "The server has a problem"],
  [
    "a newer server",
    json(426, { code: "update_app", message: "No" }, { "Api-Version": "3" }),
    "Update this app",
  ],
];

for (const [cause, answer, title] of TROUBLES) {
  test(`with ${cause}, Today names the cause and keeps a feeding pending`, async ({ world }) => {
    const page = await (await morning(world)).sam.open();
    await page.route(API, answer);
    await page.reload();
    await expect(shown(page, title)).toBeVisible();
    await expect(shown(page, "offline")).toHaveCount(0);
    await button(page, "Fed Milo").click();
    await expect(mealRow(page, "Breakfast")).toContainText("Pending");
  });
}

test("a phone whose server is gone starts over, after a warning", async ({ world }) => {
  const page = await (await morning(world)).sam.open();
  await page.route(API, (route) => route.abort());
  await page.reload();
  await button(page, "Fed Milo").click();
  await button(page, "What to do").click();
  await row(page, /^Start over/).click();
  await expect(page.getByRole("dialog")).toContainText("1 change");
  await button(page, "Cancel").click();

  await row(page, /^Start over/).click();
  await button(page, "Erase").click();
  await expect(button(page, "Create household")).toBeVisible();
  await page.reload();
  await expect(button(page, "Create household")).toBeVisible();
});

function damageStoredFeedings() {
  const opening = indexedDB.open("pet-feeding-log");
  return new Promise((resolve) => {
    opening.onsuccess = () => {
      const writing = opening.result.transaction("log", "readwrite");
      const ofEvents = IDBKeyRange.bound("log/events/", "log/events0");
      const finding = writing.objectStore("log").openCursor(ofEvents);
      finding.onsuccess = () => finding.result.update("[{");
      writing.oncomplete = () => resolve();
    };
  });
}

test("while this month is damaged, Today is unsure and a tap asks", async ({ world }) => {
  const { sam, milo } = await morning(world);
  await sam.feed(milo, "07:35");
  const page = await sam.open();
  await page.route(API, (route) => route.abort());
  await page.evaluate(damageStoredFeedings);
  await page.reload();
  await expect(shown(page, "The server can't be reached")).toBeVisible();
  await expect(shown(page, "Checking with the household")).toBeVisible();
  await button(page, "Fed Milo").click();
  await expect(shown(page, "log was damaged")).toBeVisible();
  await button(page, "Cancel").click();

  await page.unroute(API);
  await page.reload();
  await expect(mealRow(page, "Breakfast")).toContainText("07:35");
  await expect(shown(page, "Checking with the household")).toHaveCount(0);
});
