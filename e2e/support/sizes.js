/** Screens, with the safe areas that a notch and a home bar take from them. */
export const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 360, height: 740, insets: { top: 24, bottom: 24 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];
export const TABLET = { width: 1280, height: 800, insets: { top: 24, bottom: 20 } };

/** Opens Today as a member who has already allowed reminders, on one of those screens. */
export async function openSized(member, { insets, ...viewport }, settings) {
  const page = await member.open("/", { viewport, permissions: ["notifications"], ...settings });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.reload();
  return page;
}

export const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
