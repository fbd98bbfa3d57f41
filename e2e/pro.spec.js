import {
  buyPro,
  doseRow,
  endPro,
  givingsOf,
  markButton,
  onMedication,
  viewOf,
} from "./support/pro.js";
import { morning } from "./support/scenes.js";
import { button, expect, field, mealRow, shown, test } from "./support/test.js";

const petNamesOf = async (member) => (await viewOf(member)).pets.map((pet) => pet.name);
const proUntilOf = async (member) => (await viewOf(member)).household.proUntil;

async function purchase(page, label = "Buy Pro") {
  await button(page, label).click();
  await button(page, "Confirm").click();
}

async function addPet(page, name) {
  await button(page, "Add pet").click();
  await field(page, "Pet name").fill(name);
  await button(page, "Save").click();
}

test("acceptance 6: a third pet opens the paywall, and no pet is created", async ({ world }) => {
  const { sam } = await morning(world);
  await sam.addPet("Luna");
  const page = await sam.open();
  await button(page, "Add pet").click();

  await expect(shown(page, "Unlimited pets")).toBeVisible();
  await expect(shown(page, "$2.99 for 30 days")).toBeVisible();
  await expect(shown(page, "Test purchase: you will not be charged")).toBeVisible();
  await expect(field(page, "Pet name")).toHaveCount(0);
  expect(await petNamesOf(sam)).toEqual(["Milo", "Luna"]);
});

test("one member's purchase gives Pro to the whole household", async ({ world }) => {
  const { sam, alex } = await morning(world);
  await sam.addPet("Luna");
  const [page, other] = [await sam.open("/pro"), await alex.open("/pro")];
  await purchase(page);
  await expect(shown(page, "Pro is on for the whole household")).toBeVisible();
  await expect(shown(other, /For the whole household, until 07:4\d on Thu 11 Feb/)).toBeVisible();
  await button(other, "Restore purchase").click();
  await expect(shown(other, "Pro is restored")).toBeVisible();

  await other.goto("/");
  await addPet(other, "Pip");
  await expect.poll(() => petNamesOf(sam)).toEqual(["Milo", "Luna", "Pip"]);
});

test("Settings shows the plan, restores it, and ends a test purchase once asked", async ({
  world,
}) => {
  const { sam } = await morning(world);
  const page = await sam.open("/settings");
  await expect(shown(page, "Room for 2 pets")).toBeVisible();
  await expect(button(page, "End test purchase")).toHaveCount(0);

  await buyPro(sam);
  await expect(shown(page, /For the whole household, until 07:4\d on Thu 11 Feb/)).toBeVisible();
  await button(page, "Restore purchase").click();
  await expect(shown(page, "Pro is restored")).toBeVisible();
  await button(page, "End test purchase").click();
  await button(page, "End Pro").click();
  await page.getByRole("button", { name: /^Free plan Pro ended at 07:4\d/ }).click();
  await expect(button(page, "Buy Pro")).toBeVisible();
});

test("a cancelled or failed purchase changes nothing", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await sam.open("/pro");
  await button(page, "Buy Pro").click();
  await button(page, "Cancel").click();
  await button(page, "Restore purchase").click();
  await expect(shown(page, "No active purchase was found")).toBeVisible();

  await page.route("**/billing/purchase", (route) => route.fulfill({ status: 503 }));
  await purchase(page);
  await expect(shown(page, "The purchase could not be confirmed")).toBeVisible();
  await expect(button(page, "Buy Pro")).toBeEnabled();
  expect(await proUntilOf(sam)).toBeNull();
});

test("out of reach, the paywall says so and keeps the price across a restart", async ({
  world,
}) => {
  const { sam } = await morning(world);
  const page = await sam.open("/pro");
  await expect.poll(() => page.evaluate(() => localStorage.serverReads)).toContain("$2.99");
  await page.route(/\/(sync|billing)/, (route) => route.abort());
  await page.reload();
  await expect(shown(page, "Buying or restoring Pro needs a connection.")).toBeVisible();
  await expect(button(page, "Buy Pro")).toBeDisabled();
  await expect(shown(page, "$2.99 for 30 days")).toBeVisible();
});

test.describe("on a server that sells nothing", () => {
  test.use({ serverOptions: { billing: undefined } });

  test("the paywall says that purchases are unavailable", async ({ world }) => {
    const { sam } = await morning(world);
    const page = await sam.open("/pro");
    await expect(shown(page, "Purchases are unavailable")).toBeVisible();
    await expect(button(page, "Buy Pro")).toHaveCount(0);
  });
});

test.describe("a pet that loses the offline race for the last free place", () => {
  async function loseRace(world) {
    const { sam, alex } = await morning(world);
    const page = await alex.open();
    // Loads the editor while there is a connection.
    await button(page, "Add pet").click();
    await field(page, "Pet name").fill("Pip");
    await page.context().setOffline(true);
    await expect(page.getByText("You're offline")).toBeAttached();
    await button(page, "Save").click();
    await button(page, "Fed Pip").click();
    await sam.addPet("Luna");
    await page.context().setOffline(false);

    const card = page.getByRole("group", { name: "Pip" });
    await expect(card).toContainText("The free plan has room for 2 pets");
    await expect(card).toContainText("A change to this pet was not sent");
    return { sam, page, card };
  }

  test("stays failed on a retry, and goes through with its feeding on Pro", async ({ world }) => {
    const { sam, page, card } = await loseRace(world);
    const retried = page.waitForResponse("**/pets");
    await button(card, "Retry").click();
    await retried;
    await expect(card).toContainText("The free plan has room for 2 pets");
    expect(await petNamesOf(sam)).toEqual(["Milo", "Luna"]);

    await button(card, "See Pro").click();
    await purchase(page);
    await expect(card).not.toContainText(/Not sent|Pending/);
    const elsewhere = (await sam.open()).getByRole("group", { name: "Pip" });
    await expect(mealRow(elsewhere, "Breakfast")).toContainText("Fed by Alex");
  });

  test("can be discarded", async ({ world }) => {
    const { sam, page, card } = await loseRace(world);
    await button(card, "Discard").click();
    await button(page.getByRole("dialog"), "Discard").click();
    await expect(card).toBeHidden();
    await buyPro(sam);
    expect(await petNamesOf(sam)).toEqual(["Milo", "Luna"]);
  });
});

test("a lapse is announced, keeps every pet, and hides medications until Pro is back", async ({
  world,
}) => {
  const { sam, medication } = await onMedication(world);
  await sam.addPet("Luna");
  await sam.addPet("Pip");
  await world.setTime("2027-02-10 12:00");
  const page = await sam.open();
  await expect(shown(page, /Pro ends at 07:4\d tomorrow/)).toBeVisible();
  await expect(doseRow(page, "20:00")).toHaveText([/yesterday.*Missed/i, /Due/]);

  await world.setTime("2027-02-11 12:00");
  await expect(shown(page, "Medication reminders have stopped")).toBeVisible();
  await expect(page.getByRole("group")).toHaveCount(3);
  await expect(shown(page, "Thyroxine")).toHaveCount(0);
  await button(page, "Dismiss").click();
  await page.reload();
  await expect(button(page, "Fed Pip")).toBeVisible();
  await expect(shown(page, "Medication reminders have stopped")).toBeHidden();
  await button(page, "Add pet").click();
  await expect(button(page, "Buy Pro")).toBeVisible();

  await page.goto(`/medications/${medication.petId}`);
  await expect(shown(page, "Medications need Pro")).toBeVisible();
  await button(page, "See Pro").click();
  await purchase(page);
  await expect(page.getByRole("button", { name: /^Thyroxine 1 tablet/ })).toBeVisible();
});

test("a dose given offline before a lapse still syncs", async ({ world }) => {
  const { sam, alex } = await onMedication(world);
  const page = await alex.open();
  await page.context().setOffline(true);
  await markButton(page, "08:00").click();
  await expect(doseRow(page, "08:00")).toContainText("Pending");
  await world.setTime("09:00");
  await endPro(sam);

  await page.context().setOffline(false);
  await expect(shown(page, "Medication reminders have stopped")).toBeVisible();
  await expect.poll(() => givingsOf(sam)).toHaveLength(1);
});

test("a dose given offline after a lapse says that it was not sent, until Pro is back", async ({
  world,
}) => {
  const { sam, alex } = await onMedication(world);
  const page = await alex.open();
  await page.context().setOffline(true);
  await expect(shown(page, "You're offline")).toBeVisible();
  await endPro(sam);
  await world.setTime("08:00");
  await markButton(page, "08:00").click();
  await page.context().setOffline(false);
  await expect(page.getByRole("group", { name: "Milo" })).toContainText("A dose was not sent");

  await button(page, "Renew Pro").click();
  await purchase(page);
  await expect(doseRow(page, "08:00")).toContainText("Given by Alex at 08:00");
  await expect.poll(() => givingsOf(sam)).toHaveLength(1);
});
