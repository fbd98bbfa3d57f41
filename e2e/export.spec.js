import { parse } from "csv-parse/sync";
import { readFile } from "node:fs/promises";
import { button, expect, shown, test } from "./support/test.js";

test("acceptance 9: five events export offline as a header and five rows", async ({ world }) => {
  const zoe = await world.household("Zoë");
  const pet = await zoe.addPet("Milo/../");
  const details = {
    "2027-01-05 23:59": {},
    "2027-01-06 00:00": {},
    "2027-01-09 07:40": { note: 'Wet, "mashed"\nthen dry' },
    "2027-01-10 18:05": { note: "=SUM(A1)\n+1" },
    "2027-01-11 07:35": { appetite: "some", note: "Slow" },
    "2027-01-12 04:00": {},
  };
  for (const [moment, changes] of Object.entries(details)) {
    const event = await zoe.feed(pet, moment);
    await zoe.act(({ feedings }) => feedings.revise(event, changes));
  }
  await zoe.act(async ({ session }) => (await session.connect()).purchase());

  const page = await zoe.open(`/history?petId=${pet.id}`, { timezoneId: "America/New_York" });
  await button(page, "Export").click();
  await expect(shown(page, "6 entries")).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole("radio", { name: "7 days" }).click();
  const downloading = page.waitForEvent("download");
  await button(page, "Export CSV").click();

  const download = await downloading;
  const bytes = await readFile(await download.path());
  expect(download.suggestedFilename()).toBe("Milo-feedings-2027-01-06-to-2027-01-12.csv");
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parse(bytes, { bom: true })).toEqual([
    ["date", "time", "pet", "slot", "member", "note"],
    ["2027-01-06", "00:00", "Milo/../", "", "Zoë", ""],
    ["2027-01-09", "07:40", "Milo/../", "Breakfast", "Zoë", 'Wet, "mashed"\nthen dry'],
    ["2027-01-10", "18:05", "Milo/../", "Dinner", "Zoë", "'=SUM(A1)\n+1"],
    ["2027-01-11", "07:35", "Milo/../", "Breakfast", "Zoë", "Ate some: Slow"],
    ["2027-01-12", "04:00", "Milo/../", "", "Zoë", ""],
  ]);
});

test("without Pro, the export button leads to the paywall", async ({ world }) => {
  const page = await (await world.household()).open("/history");
  await button(page, "Export").click();
  await expect(page).toHaveURL(/\/pro\b/);
});
