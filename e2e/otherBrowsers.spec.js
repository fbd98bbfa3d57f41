import { toWallClock } from "@pet-feeding-log/rules/time/zones";
import { expect, test } from "@playwright/test";
import { withScope } from "../bench/lib/scope.js";
import { OTHER_BROWSERS } from "./support/otherBrowsers.js";
import { createWorld, ZONE } from "./support/world.js";

/** Runs in the page. Gives the middle of the control whose name starts so, once a tap would hit it. */
function findControl(name) {
  // An icon is a character of the private-use area.
  const nameOf = (one) => one.getAttribute("aria-label") ?? one.textContent.replace(/\p{Co}/gu, "");
  const controls = [...document.querySelectorAll("button, [role=button], input")];
  for (const control of controls.filter((one) => nameOf(one).startsWith(name))) {
    const { left, top, width, height } = control.getBoundingClientRect();
    const point = { x: Math.round(left + width / 2), y: Math.round(top + height / 2) };
    if (control.contains(document.elementFromPoint(point.x, point.y))) return point;
  }
  return null;
}

/** Slower than a double tap, which the app would take as one. */
const BETWEEN_TAPS_MS = 700;

function actionsIn(browser) {
  const textOf = (selector) =>
    expect.poll(() => browser.run((one) => document.querySelector(one)?.innerText ?? "", selector));
  return {
    page: () => textOf("body"),
    dialog: () => textOf("[role=dialog]"),
    async tap(name) {
      await expect.poll(() => browser.run(findControl, name), name).not.toBeNull();
      await new Promise((resolve) => setTimeout(resolve, BETWEEN_TAPS_MS));
      await browser.click(await browser.run(findControl, name));
    },
  };
}

async function sitFor(browser, world) {
  // These browsers keep the real time, so the server does too.
  const { date, time } = toWallClock(Date.now(), ZONE);
  await world.setTime(`${date} ${time}`);
  const sam = await world.household("Sam");
  await sam.addPet("Milo", { meals: { Supper: time } });
  const { code } = await sam.client.membership.invite();
  const { page, dialog, tap } = actionsIn(browser);

  await browser.goto(`${world.url}/join/${code}`);
  await tap("Your name");
  await browser.type("Kim");
  await tap("Join");
  await tap("Fed Milo");
  await page().toContain("by Kim");

  await tap("Fed Milo");
  await dialog().toContain("Already fed by Kim");
  await tap("Cancel");
  await dialog().toBe("");

  await tap("Supper");
  await dialog().toContain("Supper");
  await browser.back();
  await dialog().toBe("");
  await page().toContain("by Kim");

  await expect
    .poll(() => browser.run(() => Boolean(navigator.serviceWorker.controller)))
    .toBe(true);
  await world.close();
  await browser.reload();
  await page().toMatch(/Last heard/i);
  await page().toContain("by Kim");
}

for (const { name, program, open } of OTHER_BROWSERS.filter((one) => one.program)) {
  test(`in ${name}, a sitter joins, feeds, is asked, goes back and reloads offline`, async () => {
    test.slow();
    await withScope(async (scope) => {
      const world = await createWorld(null);
      scope.defer(world.close);
      await sitFor(await open(program, scope), world);
    });
  });
}
