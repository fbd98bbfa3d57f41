import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import fc from "fast-check";
import { newFamily, outcome, request } from "./support/phone.js";
import { edit, newEvent, newPet, times } from "./support/records.js";
import { describeServer } from "./support/servers.js";
import { pathsIn, replaceAt, soundRecordsOf } from "./support/soundRecords.js";

const RUNS = { seed: 20270301, numRuns: 40 };
const SERVER_ANSWERS = /^(20[01]|4\d\d [a-z_]+( .*)?)$/s;

const awkwardPiece = fc.constantFrom(
  ...["\0", "\ud800", "\udc00", "\u2028", "\\u0000", '"', "'", "\\", "$1", "%", " ", "\n", "👩‍🚀"],
);
const awkwardText = fc.string({
  unit: fc.oneof(awkwardPiece, fc.string({ unit: "binary", maxLength: 2 })),
  maxLength: 6,
});
const awkwardValue = fc.oneof(
  awkwardText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(2 ** 53, -1, 1e308, "", "__proto__", "2027-13-01", "2027-03-01T24:00Z", [[]]),
);

/** A sound value with one part, at any depth, swapped for something awkward or left out. */
const spoiled = (sound) =>
  fc
    .tuple(fc.constantFrom(...pathsIn(sound)), fc.option(awkwardValue, { nil: undefined }))
    .map(([path, replacement]) => replaceAt(sound, path, replacement));

describeServer("Bad input", (server) => {
  let sam, milo, soundRecords;

  beforeAll(async () => {
    ({ sam, milo } = await newFamily(server));
    soundRecords = await soundRecordsOf(sam, milo);
  });

  test.each(Object.keys(COLLECTIONS))("spoiled %s are refused or stored", async (collection) => {
    const batches = fc.array(fc.oneof(...soundRecords[collection].map(spoiled)), { minLength: 20 });
    const isAnswered = async (records) => {
      const results = await sam.push(collection, ...records);
      expect(results).toEqual(records.map(() => expect.stringMatching(SERVER_ANSWERS)));
    };
    await fc.assert(fc.asyncProperty(batches, isAnswered), { ...RUNS, numRuns: 10 });
    // Whatever was stored can still be matched against and read.
    const { id } = await sam.save("events", newEvent(milo));
    expect(await sam.find("events", id)).toBeDefined();
  });

  test.each([
    [
      "POST /households",
      { deviceId: "d", displayName: "Sam", timeZone: "UTC", memberId: newPet().id },
    ],
    ["POST /join", { code: "22222222", deviceId: "d", displayName: "Alex" }],
    ["POST /recover", { recoveryKey: "2222", deviceId: "d" }],
    ["PUT /recovery-key", { recoveryKey: "K".repeat(28) }],
    ["POST /events", { events: [] }],
  ])("a spoiled body to %s never makes a fault", (route, sound) => {
    const isAnswered = async (body) => {
      const answer = await sam.send(...route.split(" "), body);
      expect(outcome(answer)).toMatch(SERVER_ANSWERS);
    };
    return fc.assert(fc.asyncProperty(spoiled(sound), isAnswered), RUNS);
  });

  test("any text comes back as it was typed, trimmed, unless it cannot be stored", () => {
    const roundTrips = async (note) => {
      const { cursor } = await sam.pull();
      const results = [
        ...(await sam.push("events", newEvent(milo, { note }))),
        ...(await sam.push("pets", edit(milo, { notes: note }))),
      ];
      const { events, pets } = await sam.pull(cursor);
      const stored = [...events.map((event) => event.note), ...pets.map((pet) => pet.notes)];

      expect({ results, stored }).toEqual(
        note.isWellFormed() && !note.includes("\0")
          ? { results: ["200", "200"], stored: [note.trim(), note.trim()] }
          : { results: ["400 invalid note", "400 invalid notes"], stored: [] },
      );
    };
    return fc.assert(fc.asyncProperty(awkwardText, roundTrips), RUNS);
  });

  test("nesting 100,000 deep in any field is refused or dropped", async () => {
    const depth = 100_000;
    const nests = [
      "[".repeat(depth) + "]".repeat(depth),
      `${'{"a":'.repeat(depth)}1${"}".repeat(depth)}`,
    ];
    for (const collection of ["pets", "reminderRules", "events"]) {
      const sound = { ...soundRecords[collection][0], unknownField: 1 };
      for (const [index, path] of pathsIn(sound).entries()) {
        const body = JSON.stringify({ [collection]: [replaceAt(sound, path, "NEST")] });
        const text = body.replace('"NEST"', nests[index % 2]);
        const options = { token: sam.token, text };
        const answer = await request(server, "POST", COLLECTIONS[collection].path, options);
        expect(outcome(answer.body.results[0])).toMatch(SERVER_ANSWERS);
      }
    }
  });

  test.each([
    ["cut short", { text: '{"events": [' }, "400 invalid body"],
    ["empty", {}, "400 invalid events"],
    ["a list", { body: [] }, "400 invalid body"],
    ["a bare value", { body: null }, "400 invalid body"],
    ["without its list", { body: { events: "all" } }, "400 invalid events"],
    ["not JSON", { text: "a=1", headers: { "Content-Type": "text/plain" } }, "400 invalid body"],
    ["falsely zipped", { body: {}, headers: { "Content-Encoding": "gzip" } }, "400 invalid body"],
    ["over 1 MB", { body: { events: [], pad: "x".repeat(2 ** 20) } }, "413 too_large"],
    ["of 501 records", { body: { events: times(501, () => ({})) } }, "413 too_large"],
    ["of 500 records", { body: { events: times(500, () => ({})) } }, "200"],
  ])("a body that is %s", async (_what, options, expected) => {
    const answer = await request(server, "POST", "/events", { token: sam.token, ...options });
    expect(outcome(answer)).toBe(expected);
  });

  test.each([
    ["DELETE", "/members/sam", "400 invalid id"],
    ["DELETE", "/members/%00", "400 invalid id"],
    ["DELETE", "/members/%E0%A4%A", "400 invalid"],
    ["PUT", "/events", "404 not_found"],
  ])("%s %s", async (method, path, expected) => {
    expect(outcome(await sam.send(method, path))).toBe(expected);
  });
});
