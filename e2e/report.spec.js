import { randomUUID } from "node:crypto";
import { createApi } from "../mobile/api/index.js";
import { pushAll } from "../mobile/sync/test/history.js";
import { createDemo } from "../scripts/demo.js";
import { joinWith } from "./support/joining.js";
import { printedPages } from "./support/printing.js";
import { buyPro } from "./support/pro.js";
import { morning } from "./support/scenes.js";
import { button, expect, shown, test } from "./support/test.js";
import { at, ZONE } from "./support/world.js";

test("a busy month prints on one A4 or Letter page, with none of the app", async ({ world }) => {
  const code = await createDemo(world.url, { timeZone: ZONE, now: world.now() });
  const page = await joinWith(world, code, "Kim");
  await button(page, "Fed Luna").waitFor();
  await page.goto("/history?view=summary");
  await button(page, "Pet: Milo").click();
  await page.getByRole("radio", { name: "Luna" }).click();
  await button(page, "Done").click();
  await expect(
    shown(page, "Insulin changed from 2 units to 3 units on 25 Dec 2026."),
  ).toBeVisible();

  await expect(shown(page, "Older months are still arriving")).toHaveCount(0);

  for (const format of ["A4", "Letter"]) {
    const sheets = await printedPages(page, format);
    expect(sheets).toHaveLength(1);
    expect(sheets[0]).toContain("Luna: feeding report");
    expect(sheets[0]).toContain("“Missed” means not logged");
    expect(sheets[0]).not.toContain("Settings");
  }
});

test("Export prints the report offline, and users' text stays text", async ({ world }) => {
  const { sam, milo } = await morning(world, { foodName: "<b>Bits</b> & co", portionAmount: 1 });
  const note = `</p><img src=x onerror="alert(1)"><style>*{display:none}</style>`;
  const event = await sam.feed(milo, "07:35");
  await sam.act(({ feedings }) => feedings.revise(event, { note }));
  await buyPro(sam);
  const page = await sam.open("/export");
  await shown(page, "1 entry").waitFor();
  await page.context().setOffline(true);
  await page.evaluate(() => {
    window.print = () => (window.printedTitle = document.title);
  });
  await button(page, "Report for the vet").click();

  await expect
    .poll(() => page.evaluate(() => window.printedTitle))
    .toBe("Milo-report-2027-01-12-to-2027-01-12");
  await expect(page.locator("#printout")).toContainText(`Breakfast: ${note}`);
  expect((await printedPages(page))[0]).toContain("<b>Bits</b> & co 1 cup a day");
});

test("the report holds every note, and bars for every food", async ({ world }) => {
  const { sam, milo } = await morning(world);
  await buyPro(sam);
  const numbers = [...Array(120).keys()];
  const feedings = numbers.map((number) => ({
    id: randomUUID(),
    petId: milo.id,
    fedAt: new Date(at("07:35") - number * 864e5).toISOString(),
    served: [{ food: `Flavour ${number % 7}`, amount: 85, unit: "g" }],
    note: `Remark ${number}.`,
  }));
  await pushAll(createApi(await sam.client.session.getCredentials()), "events", feedings);
  const page = await sam.open("/history?view=summary&period=all");
  await shown(page, "Show earlier ones (110)").waitFor();

  const printed = (await printedPages(page)).join(" ");
  expect(numbers.filter((number) => !printed.includes(`Remark ${number}.`))).toEqual([]);
  expect(printed).toContain("Flavour 3 85 g per day offered");
  await page.evaluate(() => (window.print = () => undefined));
  await button(page, "Report for the vet").click();
  const lanes = page.locator("#printout .line", { hasText: "Flavour" });
  await expect(lanes.locator("path")).toHaveCount(7);
});

test("without Pro, the report leads to the paywall and is not printed", async ({ world }) => {
  const { sam, milo } = await morning(world);
  await sam.feed(milo, "07:35");
  const page = await sam.open("/history?view=summary");
  await shown(page, "1 of 1 meal fed").waitFor();
  expect((await printedPages(page)).join("").trim()).toBe("The printed report is part of Pro.");
  await button(page, "Report for the vet").click();
  await expect(page).toHaveURL(/\/pro\b/);
});
