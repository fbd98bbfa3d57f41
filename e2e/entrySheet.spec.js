import { randomUUID } from "node:crypto";
import { morning } from "./support/scenes.js";
import { button, expect, field, row, shown, test } from "./support/test.js";
import { at } from "./support/world.js";

const KIBBLE = { foodName: "Kibble", portionAmount: 80, portionUnit: "g" };

const revise = (member, event, changes) =>
  member.act(({ feedings }) => feedings.revise(event, changes));

test("a feeding keeps what was served, and its author can change the amount", async ({ world }) => {
  const { sam, milo } = await morning(world, KIBBLE);
  await sam.feed(milo, "07:35");
  const portion = { id: milo.id, portionAmount: 120, portionUnit: "g" };
  await sam.act(({ queueing }) => queueing.editDocuments("pets", [portion]));
  const page = await sam.open("/history");
  await row(page, /Breakfast 07:35 80 g · Fed by Sam/).click();
  await row(page, /^Served 80 g of Kibble/).click();
  await field(page, "Amount").fill("62,5");
  await button(page, "Save").click();
  await expect(row(page, /Breakfast 07:35 62.5 g · Fed by Sam/)).toBeVisible();
});

test("a read-only sheet follows its author's edits, and closes with the entry", async ({
  world,
}) => {
  const { sam, alex, milo } = await morning(world);
  const event = await alex.feed(milo, "07:35");
  const page = await sam.open("/history");
  await row(page, /Fed by Alex/).click();
  const sheet = page.getByRole("dialog");
  await expect(sheet).toContainText("Only Alex can change this entry.");
  await revise(alex, event, { at: at("2026-11-03 18:05"), note: "Wrong day", fedBy: "Grandma" });
  await expect(sheet).toContainText(/Fed by Grandma, logged by Alex.*18:05.*Wrong day/);
  await alex.act(({ queueing }) => queueing.removeEntries("events", [event]));
  await expect(sheet).toHaveCount(0);
});

test("saving keeps what another of the author's phones changed meanwhile", async ({ world }) => {
  const { sam, milo } = await morning(world);
  const event = await sam.feed(milo, "07:35");
  const page = await sam.open("/history");
  await row(page, /Fed by Sam/).click();
  await field(page, "Note").fill("Slow today");
  await revise(sam, event, { appetite: "some" });
  await expect(shown(page, "Ate some")).toHaveCount(2);
  await button(page, "Save").click();
  await expect(row(page, /Slow today.*Ate some/)).toBeVisible();
});

test("a weight is entered offline as typed, and reaches the other phone", async ({ world }) => {
  const { sam, alex, milo } = await morning(world);
  const page = await sam.open(`/pet/${milo.id}`);
  await row(page, /^Weight/).click();
  await field(page, "Weight").waitFor();
  await page.context().setOffline(true);
  await field(page, "Weight").fill("heavy");
  await field(page, "Date").fill("2027-01-13");
  await button(page, "Save").click();
  await expect(shown(page, "Weight must be a number")).toBeVisible();
  await expect(shown(page, "That day is still to come")).toBeVisible();
  await field(page, "Weight").fill("9 1/2");
  await field(page, "Date").fill("2027-01-10");
  await page.getByRole("radio", { name: "lb" }).click();
  await button(page, "Save").click();
  await expect(row(page, /^Weight 9.5 lb on 10 Jan/)).toBeVisible();
  await page.context().setOffline(false);

  const other = await alex.open("/history");
  await row(other, /^Milo · Weight · 9.5 lb/).click();
  await expect(shown(other, "Only Sam can change this entry.")).toBeVisible();

  await page.goto("/history");
  await row(page, /^Milo · Weight/).click();
  await field(page, "Weight").fill("9,255");
  await button(page, "Save").click();
  await expect(other.getByRole("dialog")).toContainText("9.255 lb");
  await row(page, /^Milo · Weight/).click();
  await button(page, "Delete entry").click();
  await expect(other.getByRole("dialog")).toHaveCount(0);
});

test("any member can change what a button logged, and it stays the button's", async ({ world }) => {
  const { sam, alex } = await morning(world);
  const api = await sam.client.session.connect();
  const { token } = await api.connectButton("Kitchen button");
  const headers = { Authorization: `Bearer ${token}` };
  await fetch(`${world.url}/feed`, { method: "POST", headers });
  const page = await alex.open("/history");
  await row(page, /Fed by Kitchen button$/).click();
  await field(page, "Note").fill("Jammed");
  await button(page, "Save").click();
  const other = await sam.open("/history");
  await expect(row(other, /Jammed Fed by Kitchen button$/)).toBeVisible();
});

test("an entry can name who fed, and take its likely time after a wrong clock", async ({
  world,
}) => {
  const { sam, milo } = await morning(world);
  const fast = { petId: milo.id, kind: "fed", note: "", clockOffsetMs: at("07:35") - at("18:35") };
  const api = await sam.client.session.connect();
  await api.push("events", [{ ...fast, id: randomUUID(), fedAt: new Date(at("18:35")) }]);
  const page = await sam.open("/history");
  await row(page, /18:35.*Clock was off, likely 07:35/).click();
  await button(page, "Use that time").click();
  await row(page, /Breakfast 07:35 Fed by Sam$/).click();
  await row(page, /^Who fed/).click();
  await field(page, "Fed by").fill("Grandma");
  await button(page, "Save").click();
  await expect(row(page, /Breakfast 07:35 Fed by Grandma, logged by Sam/)).toBeVisible();
});
