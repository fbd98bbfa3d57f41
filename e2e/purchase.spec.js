import { buyPro } from "./support/pro.js";
import { morning } from "./support/scenes.js";
import { button, expect, field, shown, test } from "./support/test.js";

async function purchase(page, label) {
  await button(page, label).click();
  await button(page, "Confirm").click();
}

test("after buying Pro for a third pet, the Pet Editor opens", async ({ world }) => {
  const { sam } = await morning(world);
  await sam.addPet("Luna");
  const page = await sam.open();
  await button(page, "Add pet").click();
  await purchase(page, "Buy Pro");
  await expect(field(page, "Pet name")).toBeVisible();
});

test("after restoring Pro for a third pet, the Pet Editor opens too", async ({ world }) => {
  const { sam, alex } = await morning(world);
  await sam.addPet("Luna");
  const page = await sam.open();
  await button(page, "Add pet").click();
  await buyPro(alex);
  await button(page, "Restore purchase").click();
  await expect(field(page, "Pet name")).toBeVisible();
});

test("a renewal keeps the days left, and one that changes nothing says so", async ({ world }) => {
  const { sam } = await morning(world);
  await buyPro(sam);
  await world.setTime("2027-02-01 12:00");
  const page = await sam.open("/pro");
  await purchase(page, "Renew Pro");
  await expect(shown(page, /Pro renewed until 07:4\d on Sat 13 Mar/)).toBeVisible();

  await page.goto("/pro");
  await purchase(page, "Renew Pro");
  await expect(shown(page, /Nothing has changed.*Sat 13 Mar/)).toBeVisible();
});

test("a purchase whose answer is lost succeeds, with no error", async ({ world }) => {
  const page = await (await morning(world)).sam.open("/pro");
  await page.route("**/billing/purchase", (route) => route.fetch().then(() => route.abort()));
  await purchase(page, "Buy Pro");
  await expect(shown(page, "Pro is on for the whole household")).toBeVisible();
  await expect(shown(page, "could not be confirmed")).toHaveCount(0);
});
