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
