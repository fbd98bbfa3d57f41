import { jest } from "@jest/globals";
import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import fc from "fast-check";
import Joi from "joi";
import validator from "joi/lib/validator.js";
import { spellingOf } from "./support/heavy.js";
import { newFamily, newSam, outcome } from "./support/phone.js";
import { newEvent, times } from "./support/records.js";
import { serversPerTest } from "./support/servers.js";
import { pathsIn, replaceAt, soundRecordsOf } from "./support/soundRecords.js";

// Work is counted and not timed: the values that joi validates, the searches of regular
// expressions, and the formatters that Intl makes.

const SEED = 20270301;
const LONG_TEXT = 1000;
/** However long a value is, it costs at most this many steps more than a sound record does. */
const EXTRA_STEPS = 2000;

/**
 * The steps inside one search cannot be counted, so only these patterns may meet a long text. Each
 * is anchored, or fails at once wherever it starts, and so reads the text only once.
 */
const LINEAR_PATTERNS = [
  /^\^/, // Anchored forms, such as an id, a date or a name of only blanks.
  /^\[[^\]]+\]\+?$/, // One class of characters.
  /^\\p\{Regional_Indicator\}/, // The next character, as a reader sees it.
];

const start = serversPerTest();

const longText = fc
  .tuple(
    fc.constantFrom("", "1.", "1e", "2027-03-01T07:40:00.", "1/", "Europe/", "a"),
    fc.constantFrom("0", "9", " ", "\n", "a", "\u0301", "\u200d", "👩‍🚀", "١", "1,", "-"),
    fc.constantFrom(1500, 30_000),
    fc.constantFrom("", "10", "x", "Z"),
  )
  .map(
    ([first, repeated, length, last]) => first + repeated.repeat(length / repeated.length) + last,
  );

const longList = fc
  .tuple(fc.constantFrom(1, "07:30", {}, []), fc.constantFrom(2500, 13_000))
  .map(([item, length]) => times(length, () => item));

const wideObject = fc
  .constantFrom(500, 13_000)
  .map((width) => Object.fromEntries(times(width, (at) => [`k${at}`, 1])));

/** `{ steps, risky }` of one piece of work. `risky` lists the other patterns that met a long text. */
async function countWork(work) {
  const { validate } = validator;
  const { exec } = RegExp.prototype;
  const onLongText = new Set();
  let steps = 0;
  // Plain wrappers, since Jest's spies would keep every one of the long arguments.
  validator.validate = (...args) => {
    steps += 1;
    return validate(...args);
  };
  Reflect.set(RegExp.prototype, "exec", function search(text) {
    steps += 1;
    if (text?.length > LONG_TEXT) onLongText.add(this.source);
    return exec.call(this, text);
  });
  try {
    await work();
  } finally {
    validator.validate = validate;
    Reflect.set(RegExp.prototype, "exec", exec);
  }
  const isLinear = (source) => LINEAR_PATTERNS.some((shape) => shape.test(source));
  return { steps, risky: [...onLongText].filter((source) => !isLinear(source)) };
}

/** Sends a text, a list and an object, each long, in place of every part of a sound value. */
async function expectLittleWork(sound, send) {
  const usual = await countWork(() => send(sound));
  const paths = pathsIn(sound).slice(1);
  const draw = (values) => fc.sample(values, { seed: SEED, numRuns: paths.length });
  const others = draw(fc.oneof(longList, wideObject));

  for (const [at, text] of draw(longText).entries()) {
    for (const costly of [text, others[at]]) {
      const { steps, risky } = await countWork(() => send(replaceAt(sound, paths[at], costly)));
      const isLittle = steps < usual.steps + EXTRA_STEPS;
      const field = paths[at].join(".");
      expect({ field, isLittle, risky }).toEqual({ field, isLittle: true, risky: [] });
    }
  }
}

test("the count sees the work that joi's own types would do", async () => {
  const digits = `1.${"0".repeat(2 * LONG_TEXT)}10`;
  expect((await countWork(() => Joi.number().validate(digits))).risky).not.toEqual([]);
  const list = Joi.array().items(Joi.number()).max(3);
  const { steps } = await countWork(() => list.validate(times(EXTRA_STEPS, () => 1)));
  expect(steps).toBeGreaterThanOrEqual(EXTRA_STEPS);
});

test.each(Object.keys(COLLECTIONS))(
  "no field of %s is costly",
  async (collection) => {
    const { sam, milo } = await newFamily(await start({ memory: true }));
    for (const sound of (await soundRecordsOf(sam, milo))[collection]) {
      await expectLittleWork(sound, (record) => sam.push(collection, record));
    }
  },
  60_000,
);

test.each([
  ["POST /households", { deviceId: "d", displayName: "Sam", timeZone: "UTC" }],
  ["POST /join", { code: "22222222", deviceId: "d", displayName: "Alex" }],
  ["POST /recover", { recoveryKey: "2222", deviceId: "d" }],
  ["POST /devices", { code: "2222", deviceId: "d" }],
  ["POST /invites", { accessUntil: "2027-04-01" }],
  ["POST /buttons", { name: "Kitchen" }],
  ["POST /feed", { pet: "Milo", at: "2027-03-01T07:40Z", force: true }],
])("no field of %s is costly", async (route, sound) => {
  const { sam } = await newFamily(await start({ memory: true }));
  await expectLittleWork(sound, async (body) => {
    expect((await sam.send(...route.split(" "), body)).status).toBeLessThan(500);
  });
});

test("a number too long to be one is refused unread, in a record and in a query", async () => {
  const { sam, milo } = await newFamily(await start({ memory: true }));
  const digits = (count) => `1.${"0".repeat(count)}10`;
  const { risky } = await countWork(async () => {
    const event = newEvent(milo, { revision: digits(100_000) });
    expect(await sam.push("events", event)).toEqual(["400 invalid revision"]);
    expect(outcome(await sam.send("GET", `/sync?wait=${digits(10_000)}`))).toBe("400 invalid wait");
  });
  expect(risky).toEqual([]);
});

test("every spelling of a zone shares one formatter", async () => {
  const sam = await newSam(await start({ memory: true }));
  const { DateTimeFormat } = Intl;
  const made = jest.spyOn(Intl, "DateTimeFormat");
  made.mockImplementation((...args) => new DateTimeFormat(...args));
  const refused = times(500, (at) => ({ id: sam.memberId, timeZone: spellingOf(at) }));

  expect(new Set(await sam.push("households", ...refused))).toEqual(
    new Set(["404 unknown_record"]),
  );
  expect(made).toHaveBeenCalledTimes(1);
  made.mockRestore();
});
