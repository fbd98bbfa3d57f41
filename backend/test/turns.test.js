import { SERVER_LIMITS } from "../src/limits.js";
import { createTurns } from "../src/services/turns.js";

function heldJob() {
  const job = { hasStarted: false };
  const ended = new Promise((resolve, reject) => Object.assign(job, { resolve, reject }));
  job.run = () => {
    job.hasStarted = true;
    return ended;
  };
  return job;
}

test("a household's jobs wait for each other, even for one that fails, and for nobody else's", async () => {
  const inTurn = createTurns();
  const [first, second] = [heldJob(), heldJob()];
  const results = Promise.allSettled([inTurn("sam", first.run), inTurn("sam", second.run)]);

  expect(await inTurn("kim", async () => "fed")).toBe("fed");
  expect([first.hasStarted, second.hasStarted]).toEqual([true, false]);
  first.reject(new Error("The disk is full"));
  second.resolve("fed");
  expect(await results).toMatchObject([{ status: "rejected" }, { value: "fed" }]);
});

test("a household cannot pile up more than its share of memory", async () => {
  const inTurn = createTurns();
  const large = heldJob();
  const running = inTurn("sam", large.run, SERVER_LIMITS.bytesUnderWay);
  const feedAs = (household) => inTurn(household, async () => "fed", 300);

  await expect(feedAs("sam")).rejects.toMatchObject({ status: 429, retryAfterSeconds: 1 });
  expect(await feedAs("kim")).toBe("fed");
  large.resolve();
  await running;
  expect(await feedAs("sam")).toBe("fed");
});
