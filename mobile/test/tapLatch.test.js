import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { createTapLatch } from "@/utils/tapLatch";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUp() {
  const done = [];
  const doing = (name) => async () => done.push(name) > 0;
  return { ...createTapLatch(), done, doing };
}

test("a tap is ignored just after the same pet was logged, and only then", async () => {
  const { inTurn, unlessBusy, done, doing } = setUp();
  await inTurn(["milo"], doing("choice"));
  await unlessBusy(["milo"], doing("stray tap"));
  await unlessBusy(["luna"], doing("other pet"));
  jest.runAllTimers();
  await unlessBusy(["milo"], doing("later tap"));
  expect(done).toEqual(["choice", "other pet", "later tap"]);
});

test("a choice in a sheet is never dropped, and waits for the tap before it", async () => {
  const { inTurn, unlessBusy, done, doing } = setUp();
  let finishTap;
  const catchingUp = new Promise((resolve) => (finishTap = resolve));
  unlessBusy(["milo"], () => catchingUp.then(doing("tap")));
  const choice = inTurn(["milo"], doing("choice"));
  await jest.runAllTimersAsync();
  expect(done).toEqual([]);

  finishTap();
  await choice;
  expect(done).toEqual(["tap", "choice"]);
});

test("work that logs nothing or fails leaves the pet free at once", async () => {
  const { unlessBusy, done, doing } = setUp();
  await unlessBusy(["milo"], async () => false);
  await expect(unlessBusy(["milo"], () => Promise.reject(new Error("full")))).rejects.toThrow();
  await unlessBusy(["milo"], doing("tap"));
  expect(done).toEqual(["tap"]);
});
