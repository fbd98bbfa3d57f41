import { button, field, shown } from "./test.js";

export const inviteOf = async (member) => (await member.client.membership.invite()).code;

/** The invite code or recovery key that a screen shows. */
export const readCode = (page) => shown(page, /^\w{4}(-\w{4})+$/).innerText();

/** Opens Join on a new phone, or on the one given, enters `code` and presses Join. */
export async function joinWith(world, code, name = "Alex", phone = world.newPhone()) {
  const page = await phone;
  await page.goto("/join");
  await page.getByRole("textbox", { name: "Your name" }).fill(name);
  await field(page, "Invite code").fill(code);
  await button(page, "Join").click();
  return page;
}
