import { fileURLToPath } from "node:url";
import { inviteOf, joinWith } from "./support/joining.js";
import { morning } from "./support/scenes.js";
import { button, expect, field, row, shown, test } from "./support/test.js";

const PHOTO = fileURLToPath(new URL("../mobile/assets/images/icon.png", import.meta.url));

const switcher = (page) => row(page, /^Switch household/);

/** Kim has a cat of her own, and has opened the link to Sam's household and joined it. */
async function sitter(world) {
  const kim = await world.household("Kim");
  const luna = await kim.addPet("Luna");
  const scene = await morning(world);
  const code = await inviteOf(scene.sam);
  const page = await kim.open(`/join/${code}`);
  await expect(page.getByRole("textbox", { name: "Your name" })).toHaveValue("Kim");
  await button(page, "Join").click();
  await expect(button(page, "Fed Milo")).toBeVisible();
  return { ...scene, kim, luna, code, page };
}

async function switchTo(page, name) {
  await switcher(page).click();
  await row(page.getByRole("dialog"), name).click();
}

const removeKim = ({ client, act }) =>
  act(({ membership }) => {
    const { members } = client.store.getState().view;
    return membership.removeMember(members.find((one) => one.displayName === "Kim").id);
  });

test("a phone with one household has no switcher", async ({ world }) => {
  const page = await (await morning(world)).sam.open();
  await expect(button(page, "Fed Milo")).toBeVisible();
  await expect(switcher(page)).toHaveCount(0);
});

test("a client's link adds a household, and Today marks a meal due in the other", async ({
  world,
}) => {
  const { page } = await sitter(world);
  await expect(button(page, "Fed Luna")).toHaveCount(0);
  await expect(switcher(page)).toHaveAccessibleName(/A meal is due in Kim's household/);
  await button(page, "Fed Milo").click();

  await switchTo(page, /Kim's household.*Due now: Luna/);
  await expect(button(page, "Fed Luna")).toBeVisible();
  await expect(button(page, "Fed Milo")).toHaveCount(0);
  await expect(switcher(page)).toHaveAccessibleName("Switch household: Kim's household");
  await page.reload();
  await expect(button(page, "Fed Luna")).toBeVisible();
});

test("the link that she joined by, and a link to a pet, open their household", async ({
  world,
}) => {
  const { page, code, luna } = await sitter(world);
  await page.goto(`/pet/${luna.id}`);
  await expect(button(page, "Edit pet")).toBeVisible();
  await expect(button(page, "Fed Luna")).toBeVisible();

  await page.goto(`/join/${code}`);
  await expect(button(page, "Fed Milo")).toBeVisible();
  await expect(page).toHaveURL("/");
});

test("a member's own invite opens Today, linked or typed, and adds nobody", async ({ world }) => {
  const { sam } = await morning(world);
  const code = await inviteOf(sam);
  const page = await sam.open(`/join/${code}`);
  await expect(button(page, "Fed Milo")).toBeVisible();
  await joinWith(world, code, "Sam", page);
  await expect(button(page, "Fed Milo")).toBeVisible();
  expect(await sam.act(({ store }) => store.getState().view.members)).toHaveLength(2);
});

test("removal clears that household alone, closes its screens and lists what was never sent", async ({
  world,
}) => {
  const { page, sam, milo } = await sitter(world);
  await page.route(/\/(sync|events)/, (route) => route.abort());
  await page.goto(`/pet/${milo.id}`);
  await world.setTime("18:05");
  await button(page, "Fed Milo").click();
  await button(page, "Edit pet").click();
  await removeKim(sam);
  await page.unroute(/\/(sync|events)/);

  await expect(shown(page, "You were removed from Sam's household")).toBeVisible();
  await expect(shown(page, "Milo was fed at 18:05 on Tue 12 Jan")).toBeVisible();
  await expect(button(page, "Fed Luna")).toBeVisible();
  await expect(switcher(page)).toHaveCount(0);
  await expect(page).toHaveURL("/");
});

async function addPhoto(page, pet) {
  await page.goto(`/pet/${pet.id}`);
  await button(page, "Edit pet").click();
  await button(page, "Add photo").click();
  const choosing = page.waitForEvent("filechooser");
  await button(page, "Choose a photo").click();
  await (await choosing).setFiles(PHOTO);
  await button(page, "Change photo").waitFor();
  await button(page, "Save").click();
  await button(page, "Edit pet").waitFor();
}

const petsWithPhotos = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open("pet-feeding-log-photos"));
    return resultOf(database.transaction("photos").objectStore("photos").getAllKeys());
  });

test("removal erases that household's photos, and no other's", async ({ world }) => {
  const { page, sam, milo, luna } = await sitter(world);
  await addPhoto(page, milo);
  await addPhoto(page, luna);
  expect(await petsWithPhotos(page)).toHaveLength(2);

  await removeKim(sam);
  await page.goto("/");
  await expect(shown(page, "You were removed from Sam's household")).toBeVisible();
  await expect.poll(() => petsWithPhotos(page)).toEqual([luna.id]);
});

test("a sitter who is invited back follows the new link straight in", async ({ world }) => {
  const { sam } = await morning(world);
  const page = await joinWith(world, await inviteOf(sam), "Kim");
  await expect(button(page, "Fed Milo")).toBeVisible();
  await page.goto("/icon-192.png");
  await removeKim(sam);

  await page.goto(`/join/${await inviteOf(sam)}`);
  await expect(shown(page, "No account needed")).toBeVisible();
  await expect(field(page, "Invite code")).not.toBeEmpty();
  await page.getByRole("textbox", { name: "Your name" }).fill("Kim");
  await button(page, "Join").click();
  await expect(button(page, "Fed Milo")).toBeVisible();
  await expect(shown(page, "You were removed")).toHaveCount(0);
});

test("a member of one household creates her own from Settings", async ({ world }) => {
  const page = await (await morning(world)).alex.open("/settings");
  await row(page, "Add a household").click();
  await button(page, "Create household").click();
  await field(page, "Pet name").fill("Pip");
  await button(page, "Save").click();
  await expect(button(page, "Fed Pip")).toBeVisible();
  await switchTo(page, /Sam's household/);
  await expect(button(page, "Fed Milo")).toBeVisible();
});
