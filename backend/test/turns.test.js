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
