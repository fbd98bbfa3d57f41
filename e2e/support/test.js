import { test as base, expect } from "@playwright/test";
import { createWorld } from "./world.js";

export { expect };

/** Every test gets a `world` of its own, and fails on an uncaught error or an outside request. */
export const test = base.extend({
  serverOptions: [{}, { option: true }],

  async world({ browser, serverOptions }, use) {
    const world = await createWorld(browser, serverOptions);
    await use(world);
    await world.close();
    expect(world.faults).toEqual([]);
  },
});

export const button = (scope, name) => scope.getByRole("button", { name, exact: true });

/** A button by a part of its name, or by a pattern. */
export const row = (scope, name) => scope.getByRole("button", { name });

export const field = (scope, name) => scope.getByLabel(name, { exact: true });

/** Screens lower in the stack stay in the page, hidden. This finds only what shows. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });

export const card = (page, petName) => page.getByRole("group", { name: petName, exact: true });

/** A meal's row on a pet's card, by the start of its label. */
export const mealRow = (scope, label) =>
  scope.getByRole("button", { name: new RegExp(`^${label} ·`) });
