import { button, expect, field, row, shown, test } from "./support/test.js";
import { at, TODAY } from "./support/world.js";

const radio = (page, name) => page.getByRole("radio", { name, exact: true });

async function setScene(world) {
  await world.setTime("2027-01-09 05:00");
  const sam = await world.household();
  const pet = await sam.addPet("Milo");
  await world.setTime("20:00");
  return { sam, pet };
}

test("a meal chosen by hand survives a note, and a new time is matched", async ({ world }) => {
  const { sam, pet } = await setScene(world);
  await sam.feed(pet, "10:30");
  const page = await sam.open("/history");
  await row(page, /Extra feeding/).click();
  await radio(page, "Breakfast").click();
  await button(page, "Save").click();
  await row(page, /Breakfast.*Fed late/).click();
  await field(page, "Note").fill("Slept in");
  await button(page, "Save").click();
  await row(page, /Breakfast.*Slept in.*Fed late/).click();
  await field(page, "Time").fill("18:05");
  await button(page, "Save").click();
  await row(page, /Dinner 18:05/).click();
  await button(page, "Delete entry").click();
  await expect(shown(page, "Nothing logged yet")).toBeVisible();
  await button(page, "Undo").click();
  await expect(row(page, /Dinner 18:05 Slept in/)).toBeVisible();
});

test("a skip's reason can be changed, and nothing else about it", async ({ world }) => {
  const { sam, pet } = await setScene(world);
  const dinner = { petId: pet.id, slotId: pet.slots[1].id, date: TODAY, at: at("18:00") };
  await sam.act(({ feedings }) => feedings.skip(dinner, "Fasting"));
  const page = await sam.open("/history");
  await row(page, /Dinner 18:00 Fasting Skipped by Sam/).click();
  await page.getByRole("textbox").fill("Fasting for a scan");
  await expect(field(page, "Time")).toHaveCount(0);
  await button(page, "Save").click();
  await expect(row(page, /Dinner 18:00 Fasting for a scan Skipped by Sam/)).toBeVisible();
});

test("a removed member's entry keeps the name and is read-only", async ({ world }) => {
  const { sam, pet } = await setScene(world);
  const alex = await sam.invite("Alex");
  const { memberId } = await alex.feed(pet, "07:40");
  await sam.act(({ membership }) => membership.removeMember(memberId));
  const page = await sam.open("/history");
  await row(page, /Fed by Alex/).click();
  await expect(shown(page, "Only Alex can change this entry.")).toBeVisible();
  await expect(button(page, "Save")).toHaveCount(0);
});

test("an empty result names the filter, and one day is a range", async ({ world }) => {
  const { sam, pet } = await setScene(world);
  const luna = await sam.addPet("Luna");
  await sam.feed(pet, "07:40");
  const page = await sam.open(`/history?petId=${luna.id}`);
  await button(page, "Show all pets").click();
  await button(page, "Dates: All dates").click();
  await radio(page, "Pick dates…").click();
  await page.getByTestId("react-native-paper-dates-day-2027-0-11").click();
  await button(page, "Apply").click();
  await button(page, "Done").click();
  await expect(shown(page, "The date filter, 11 Jan, leaves nothing")).toBeVisible();
});

test("feedings that arrive leave a scrolled list still, and it pages on", async ({ world }) => {
  const { sam, pet } = await setScene(world);
  const logDaily = (count, lastAt) =>
    sam.act(({ feedings }) =>
      feedings.log(Array.from({ length: count }, (_, day) => ({ pet, at: lastAt - day * 864e5 }))),
    );
  await logDaily(120, at("2026-10-01 07:40"));
  const page = await sam.open("/history");
  const heading = (name) => page.getByRole("heading", { name });
  const scrollTo = (name) =>
    expect(async () => {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, 500);
      await expect(heading(name)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });

  await scrollTo("Tue 15 Sep 2026");
  const before = await heading("Tue 15 Sep 2026").boundingBox();
  const height = () => heading("Tue 15 Sep 2026").evaluate(scrollHeightAround);
  const heightBefore = await height();
  await logDaily(60, at("07:40"));
  await expect.poll(height).toBeGreaterThan(heightBefore);
  await expect
    .poll(async () => Math.abs((await heading("Tue 15 Sep 2026").boundingBox()).y - before.y))
    .toBeLessThan(2);
  await scrollTo("Thu 4 Jun 2026");
});

function scrollHeightAround(element) {
  let scroller = element;
  while (getComputedStyle(scroller).overflowY !== "auto") scroller = scroller.parentElement;
  return scroller.scrollHeight;
}

test("the summary gives its figures in words, and a tap goes to the day", async ({ world }) => {
  const { sam, pet } = await setScene(world);
  await sam.feed(pet, "2027-01-11 07:40");
  const page = await sam.open(`/pet/${pet.id}`);
  await row(page, /^History/).click();
  await expect(page).toHaveURL(new RegExp(`petId=${pet.id}`));
  await expect(row(page, /Milo · Breakfast/)).toBeVisible();
  await radio(page, "Summary").click();
  await expect(shown(page, "1 of 8 meals fed")).toBeVisible();
  await button(page, "Monday 11 January. Breakfast: Fed on time. Dinner: Missed").click();
  await expect(row(page.getByRole("dialog"), /Breakfast 07:40/)).toBeVisible();
});
