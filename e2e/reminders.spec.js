import { inviteOf } from "./support/joining.js";
import { buyPro, viewOf } from "./support/pro.js";
import { beforeBreakfast, openAllowed, remindersApplied } from "./support/reminders.js";
import { withPets } from "./support/scenes.js";
import { openSized, PHONES } from "./support/sizes.js";
import { button, expect, mealRow, shown, test } from "./support/test.js";

test("acceptance 10: an open page reminds at 07:30, only of the pet not fed at 07:20", async ({
  world,
}) => {
  const { sam, alex, milo } = await beforeBreakfast(world);
  const luna = await sam.addPet("Luna");
  const { page, showing, everShown } = await openAllowed(alex);
  await remindersApplied(page);
  await sam.feed(milo, "07:20");
  await expect(shown(page, "Fed by Sam at 07:20")).toBeVisible();
  await remindersApplied(page);

  await world.setTime("07:30");
  await expect.poll(showing).toEqual(["Mealtime for Luna"]);
  await sam.feed(luna, "07:30");
  await expect.poll(showing).toEqual([]);
  expect(await everShown()).toEqual(["Mealtime for Luna"]);
});

test("when one of two pets is fed, their showing reminder names the other", async ({ world }) => {
  const { sam, alex, milo } = await beforeBreakfast(world);
  await sam.addPet("Luna");
  const { page, showing } = await openAllowed(alex);
  await remindersApplied(page);
  await world.setTime("07:30");
  await expect.poll(showing).toEqual(["Mealtime for Milo and Luna"]);
  await sam.feed(milo, "07:30");
  await expect.poll(showing).toEqual(["Mealtime for Luna"]);
});

test("someone who joins a home with two pets sees the offer without scrolling", async ({
  world,
}) => {
  const { sam, alex } = await beforeBreakfast(world);
  await sam.addPet("Luna");
  const page = await alex.open("/", { viewport: { width: 320, height: 568 } });
  await expect(button(page, "Not now")).toBeInViewport({ ratio: 1 });
});

test("when Pro lapses in an open page, the plain reminder comes and the rule's does not", async ({
  world,
}) => {
  const { sam, alex, milo } = await beforeBreakfast(world);
  await buyPro(sam);
  const { id } = milo.slots[1];
  const rule = { id, slotId: id, leadMinutes: 30 };
  await sam.act(({ queueing }) => queueing.editDocuments("reminderRules", [rule]));
  const lapse = Date.parse((await viewOf(sam)).household.proUntil);
  const lastDay = new Date(lapse).toISOString().slice(0, 10);

  await world.setTime(`${lastDay} 07:00`);
  const { page, everShown } = await openAllowed(alex);
  await remindersApplied(page);
  await world.setTime(`${lastDay} 17:30`);
  await remindersApplied(page);
  await world.setTime(`${lastDay} 18:00`);
  await expect.poll(everShown).toEqual(["Mealtime for Milo"]);
});

test("a tap on a reminder leads back to Today", async ({ world }) => {
  const { alex } = await beforeBreakfast(world);
  const { page, showing } = await openAllowed(alex);
  await page.getByRole("button", { name: /^Milo/ }).click();
  await remindersApplied(page);
  await world.setTime("07:30");
  await expect.poll(showing).toEqual(["Mealtime for Milo"]);

  // The system's tray is out of a test's reach, so this sends the event that a tap would.
  const [worker] = page.context().serviceWorkers();
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new self.NotificationEvent("notificationclick", { notification }));
  });
  await expect(page).toHaveURL("/");
});

test("a tap after the page has closed opens a new one, on that reminder's household", async ({
  world,
}) => {
  const { alex } = await beforeBreakfast(world);
  const { page, showing } = await openAllowed(alex);
  await remindersApplied(page);
  await world.setTime("07:30");
  await expect.poll(showing).toEqual(["Mealtime for Milo"]);
  const kim = await world.household("Kim");
  await kim.addPet("Tom", { meals: { Lunch: "12:00" } });
  await page.goto(`/join/${await inviteOf(kim)}`);
  await button(page, "Join").click();
  await expect(button(page, "Fed Tom")).toBeVisible();
  const context = page.context();
  await page.close();

  // Only a real tap lets a worker open a window, so the test opens the address that it asks for.
  const address = await context.serviceWorkers()[0].evaluate(async () => {
    while ((await self.clients.matchAll()).length > 0);
    const [notification] = await self.registration.getNotifications();
    return new Promise((resolve) => {
      self.clients.openWindow = resolve;
      self.dispatchEvent(new self.NotificationEvent("notificationclick", { notification }));
    });
  });
  const opened = await context.newPage();
  await opened.goto(address);
  await expect(button(opened, "Fed Milo")).toBeVisible();
  await expect(opened).toHaveURL("/");
});

test("a feeding in answer to a lead of 120 ends the nudges, and one tap makes it Dinner", async ({
  world,
}) => {
  const { sam, alex, milo } = await beforeBreakfast(world);
  await buyPro(sam);
  const { id } = milo.slots[1];
  const rule = { id, slotId: id, leadMinutes: 120, followUpMinutes: 45 };
  await sam.act(({ queueing }) => queueing.editDocuments("reminderRules", [rule]));
  await world.setTime("15:50");
  const { page, showing, everShown } = await openAllowed(alex);
  await remindersApplied(page);
  await world.setTime("16:00");
  await expect.poll(showing).toEqual(["Mealtime soon for Milo"]);

  await button(page, "Fed Milo").click();
  await expect.poll(showing).toEqual([]);
  await button(page, "Count as Dinner").click();
  await expect(mealRow(page, "Dinner")).toContainText("Fed early");
  await remindersApplied(page);
  await world.setTime("18:45");
  await remindersApplied(page);
  expect(await everShown()).toEqual(["Mealtime soon for Milo"]);
});

test("three pets' Fed buttons fit a phone with the offer, and with the banner", async ({
  world,
}) => {
  const { alex } = await withPets(world, ["Luna", "Pip"], { notes: "No grapes", portionAmount: 1 });
  const page = await openSized(alex, PHONES[0], { permissions: undefined });
  await expect(button(page, "Allow notifications")).toBeInViewport();
  await expect(button(page, "Fed Pip")).toBeInViewport({ ratio: 1 });
  await button(page, "Not now").click();
  await expect(shown(page, "Mealtime for Milo, Luna and Pip")).toBeVisible();
  await expect(button(page, "Fed Pip")).toBeInViewport({ ratio: 1 });
});

test("with notifications refused, Today has a banner from mealtime until the feeding", async ({
  world,
}) => {
  const { alex } = await beforeBreakfast(world);
  const page = await alex.open();
  await button(page, "Not now").click();
  await expect(shown(page, "Mealtime for Milo")).toBeHidden();

  await world.setTime("07:30");
  await expect(shown(page, "Mealtime for Milo")).toBeVisible();
  await button(page, "Fed Milo").dblclick({ delay: 120 });
  await expect(shown(page, "Mealtime for Milo")).toBeHidden();
  await expect(shown(page, "Fed by Alex at 07:30")).toHaveCount(1);
  await expect(page.getByRole("dialog")).toBeHidden();
});
