import { jest } from "@jest/globals";
import Sqlite from "better-sqlite3";
import { newSam } from "./support/phone.js";
import { newEvent, newSlot } from "./support/records.js";
import { serversPerTest, START } from "./support/servers.js";

const start = serversPerTest();

/** The steps of a query that read `entries`, as SQLite plans them. */
function planOf(file, text) {
  const parameters = text.match(/\?/g).map(() => 1);
  const steps = file.prepare(`explain query plan ${text}`).all(parameters);
  return steps.map(({ detail }) => detail).filter((detail) => /^\w+ entries /.test(detail));
}

test("no everyday request reads through a household's whole log", async () => {
  const server = await start({ memory: true, now: () => Date.parse(START) });
  const sam = await newSam(server);
  // By now the server has finished the queries of its own start.
  const prepare = jest.spyOn(Sqlite.prototype, "prepare");
  const snake = await sam.addPet({ slots: [{ ...newSlot("Mouse", "18:00"), everyDays: 10 }] });
  await sam.save("events", newEvent(snake, { fedAt: "2027-02-01T18:00Z" }));
  const { body } = await sam.send("GET", "/sync?recent=1");
  await sam.send("GET", `/sync?older=${body.older}`);
  await sam.send("GET", "/status");
  const [file] = prepare.mock.contexts;
  const queries = prepare.mock.calls.map(([text]) => text).filter((text) => /entries/.test(text));
  prepare.mockRestore();

  const stepsOf = (some) => some.flatMap((text) => planOf(file, text));
  const isUnbounded = (step) => step.startsWith("SCAN") || step.endsWith("(household_id=?)");
  // The one exception is a pull's `max(seq)`, which reads a single row at the end of that index.
  expect(stepsOf(queries).filter(isUnbounded)).toEqual([
    expect.stringContaining("COVERING INDEX entries_by_household"),
  ]);
  const ofOnePet = stepsOf(queries.filter((text) => text.includes('"pet_id" = ?')));
  expect(ofOnePet.join()).toContain("entries_by_pet");
  expect(ofOnePet.join()).not.toContain("entries_by_time");
});
