import { liveSeededMonths } from "./seededMonths.js";
import { button, field, row, shown } from "./test.js";

/** See `tours.js`. */
export const HISTORY_TOURS = {
  async "a history for the vet"(world, stop) {
    const sam = await world.household();
    await liveSeededMonths(sam, "tour");
    const page = await sam.open("/history?view=summary&period=90");
    await stop(page, "Summary, with every section", shown(page, "Food offered"));
    await page.goto("/history?show=missed,doses,treats,weights");
    await stop(page, "History, with every kind of row", row(page, /^Luna · Insulin/));
    await row(page, /^Luna · Weight/)
      .first()
      .click();
    await stop(page, "Weight", field(page, "Weight"));
    await button(page, "Close").click();
    await row(page, /Fed by Sam/)
      .first()
      .click();
    await row(page, /^Served/).click();
    await row(page, /^Who fed/).click();
    await stop(page, "Entry, unfolded", field(page, "Amount"));
    await button(page, "Close").click();
    await button(page, "Search notes").click();
    await page.getByRole("searchbox").fill("vomit");
    await stop(page, "Search, with nothing found", shown(page, "No note says"));
  },
};
