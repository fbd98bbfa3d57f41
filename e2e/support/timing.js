/** Stops the page's clock, a little ahead because Playwright cannot pause it in the past. */
export const stopClock = async (page, aheadMs = 2000) =>
  page.clock.pauseAt(await page.evaluate((ms) => Date.now() + ms, aheadMs));

/** Holds up the page's requests to `url`. Resolves to the function that lets them through. */
export async function holdRequests(page, url) {
  let letThrough;
  const released = new Promise((resolve) => (letThrough = resolve));
  await page.route(url, (route) => released.then(() => route.continue()));
  return letThrough;
}

/** Taps twice on one spot, 200 ms apart by the page's clock, once `between` has seen the first act. */
export async function doubleTap(control, between) {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const spot = [x + width - 12, y + height / 2];
  await stopClock(page);
  await page.mouse.click(...spot);
  await page.clock.runFor(200);
  await between();
  await page.mouse.click(spot[0] - 6, spot[1] + 4);
  await page.clock.resume();
}
