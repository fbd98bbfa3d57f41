import { button, expect, field, row } from "./test.js";

/** Opens Milo's editor from Today, so that Save leads back to Pet Detail. */
export async function openEditor(member) {
  const page = await member.open();
  await row(page, /^Milo/).click();
  await button(page, "Edit pet").click();
  await expect(field(page, "Pet name")).toHaveValue("Milo");
  return page;
}

/** A meal's line in the Pet Editor. */
export const mealLine = (page, label) => row(page, new RegExp(`^${label} ·`));

/** Pet Detail's list of what to give. */
export const instructions = (page) => page.getByRole("group", { name: "What to give" });

export const radio = (scope, name) => scope.getByRole("radio", { name, exact: true });

/** Types into the fields that `values` names. */
export async function fill(scope, values) {
  for (const [name, value] of Object.entries(values)) await field(scope, name).fill(value);
}

export async function editMeal(page, label, values) {
  await mealLine(page, label).click();
  await fill(page, values);
  await button(page, "Done").click();
}

/** In a meal's sheet, adds one more serving. */
export async function addServing(page, { food, amount, unit }) {
  await row(page, /^(Its own food or amount|Add another food)$/).click();
  const serving = page.getByRole("group", { name: /^Serving \d/ }).last();
  await fill(serving, { Food: food, Amount: amount });
  if ((await radio(serving, unit).count()) === 0) await button(serving, "More units").click();
  await radio(serving, unit).click();
}

/** In a meal's or a dose's sheet, gives it another time at weekends. */
export async function addWeekendTime(page, time) {
  await button(page, "Another time on some days").click();
  await field(page.getByRole("group", { name: "Other time 1" }), "Time").fill(time);
}

export const comingWeek = (page) =>
  page.getByRole("list", { name: "The coming week" }).getByRole("listitem");
