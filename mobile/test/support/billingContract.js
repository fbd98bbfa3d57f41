/**
 * What the screens count on from any version of `Billing`. `setUp()` gives one for a household
 * without Pro, with controls for the store behind it:
 * `{ billing, onAnotherPhone(), cancelNext(), failNext(), loseNextAnswer(), lapse() }`
 */
export function describeBilling(title, setUp) {
  describe(title, () => {
    let billing, store;
    beforeEach(async () => {
      ({ billing, ...store } = await setUp());
    });

    test("gives a price to show, and starts with nothing to restore", async () => {
      expect(await billing.getPrice()).toMatch(/\d/);
      expect(await billing.restore()).toBe(false);
      expect(billing.isPro()).toBe(false);
    });

    test("has Pro by the time a purchase resolves, and another phone can restore it", async () => {
      expect(await billing.purchase()).toBe(true);
      expect(billing.isPro()).toBe(true);

      const other = await store.onAnotherPhone();
      expect(await other.restore()).toBe(true);
      expect(other.isPro()).toBe(true);
    });

    test("resolves to false when the purchase is cancelled", async () => {
      store.cancelNext();
      expect(await billing.purchase()).toBe(false);
      expect(await billing.restore()).toBe(false);
    });

    test("throws when the purchase fails, and leaves the tier as it was", async () => {
      store.failNext();
      await expect(billing.purchase()).rejects.toThrow();
      expect(await billing.restore()).toBe(false);
    });

    test("succeeds when only the answer to a purchase is lost", async () => {
      store.loseNextAnswer();
      expect(await billing.purchase()).toBe(true);
      expect(billing.isPro()).toBe(true);
    });

    test("has nothing to restore after a lapse", async () => {
      await billing.purchase();
      await store.lapse();
      expect(billing.isPro()).toBe(false);
      expect(await billing.restore()).toBe(false);
    });
  });
}
