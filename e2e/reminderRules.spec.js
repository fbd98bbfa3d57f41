import { buyPro, endPro, viewOf } from "./support/pro.js";
import { beforeBreakfast, openAllowed, remindersApplied } from "./support/reminders.js";
import { button, expect, field, shown, test } from "./support/test.js";

const rulesLink = (page) => page.getByRole("button", { name: /^Reminder rules/ });

test("without Pro, Reminder Rules leads to the paywall", async ({ world }) => {
  const { sam, milo } = await beforeBreakfast(world);
  const page = await sam.open(`/pet/${milo.id}`);
  await rulesLink(page).click();
  await expect(button(page, "Buy Pro")).toBeVisible();
});

test("a rule saved on one phone reminds its recipient, and is hidden by a lapse", async ({
  world,
}) => {
  const { sam, alex, milo } = await beforeBreakfast(world);
  await buyPro(sam);
  const page = await sam.open(`/pet/${milo.id}`);
  await rulesLink(page).click();
  await field(page, "Dinner: Lead time").fill(" 15 ");
  await field(page, "Dinner: Follow-up").fill("45");
  await field(page, "Dinner: Quiet hours").check();
  await field(page, "Dinner: From").fill("18:30");
  await field(page, "Dinner: Who is reminded").getByRole("checkbox", { name: "Alex" }).click();
  await expect(shown(page, /^Reminds at 17:45$/)).toBeVisible();
  await button(page, "Save").click();

  const rule = { leadMinutes: 15, followUpMinutes: 45, quietStart: "18:30", quietEnd: "07:00" };
  const recipientIds = [(await viewOf(alex)).me.id];
  const rules = async () => (await viewOf(alex)).reminderRules;
  await expect.poll(rules).toMatchObject([{ ...rule, recipientIds }]);
  const other = await openAllowed(alex);
  await remindersApplied(other.page);
  await world.setTime("17:45");
  await expect.poll(other.showing).toEqual(["Mealtime soon for Milo"]);

  await rulesLink(page).click();
  await field(page, "Dinner: Follow-up").fill("");
  await field(page, "Dinner: Quiet hours").uncheck();
  await button(page, "Save").click();
  await expect
    .poll(rules)
    .toMatchObject([{ leadMinutes: 15, followUpMinutes: null, quietStart: null, quietEnd: null }]);

  await rulesLink(page).click();
  await endPro(sam);
  await expect(shown(page, "Reminder rules need Pro")).toBeVisible();
  expect(await rules()).toHaveLength(1);
});

test("a rule out of range says why beside the field, and saves nothing", async ({ world }) => {
  const { sam, milo } = await beforeBreakfast(world);
  await buyPro(sam);
  const page = await sam.open(`/pet/${milo.id}/reminders`);
  await field(page, "Breakfast: Quiet hours").check();
  await field(page, "Breakfast: Until").fill("08:00");
  await expect(shown(page, "Never reminds: it falls in the quiet hours")).toBeVisible();

  await field(page, "Breakfast: Lead time").fill("121");
  await field(page, "Breakfast: Follow-up").fill("ten");
  await field(page, "Breakfast: Until").fill("22:00");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Lead time must be a whole number from 0 to 120",
    "Follow-up must be a whole number from 15 to 240",
    "Choose a time other than the start",
  ]);
  expect((await viewOf(sam)).reminderRules).toEqual([]);
});

test("rules show each time that a meal can have, and leave out the feeder's meals", async ({
  world,
}) => {
  const { sam, milo } = await beforeBreakfast(world);
  await buyPro(sam);
  const [breakfast, dinner] = milo.slots;
  const slots = [
    { id: breakfast.id, dayTimes: { 6: "09:30" } },
    { id: dinner.id, automatic: true },
  ];
  await sam.act(({ queueing }) => queueing.editDocuments("pets", [{ id: milo.id, slots }]));
  const page = await sam.open(`/pet/${milo.id}/reminders`);
  await field(page, "Breakfast: Quiet hours").check();
  await field(page, "Breakfast: Until").fill("08:00");
  await expect(shown(page, /^The 07:30 meal · Never reminds/)).toBeVisible();
  await expect(shown(page, "The 09:30 meal · Reminds at 09:30")).toBeVisible();
  await expect(field(page, "Dinner: Lead time")).toHaveCount(0);
});
