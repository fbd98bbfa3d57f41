import { VALIDATION } from "../../src/input/fields.js";
import { API_VERSION, COLLECTIONS } from "../../src/records/collections.js";
import { mapValues } from "../../src/records/declared.js";
import { fieldsOfRevision } from "../../src/records/entries.js";
import { RECORD_SCHEMAS } from "../../src/records/schemas.js";

const ID = "7d444840-9dc0-41d1-b245-5ffdce74fad2";

/** The clean record, or the message that refuses it. */
function read(collection, record) {
  const sent = { id: ID, petId: ID, ...record };
  const { value, error } = RECORD_SCHEMAS[collection].validate(sent, VALIDATION);
  return error?.message ?? value;
}

test("a field that version 1 did not have says which version brought it", () => {
  const ofVersion1 = Object.entries(COLLECTIONS).filter(([, { since }]) => since === 1);
  const fields = mapValues(Object.fromEntries(ofVersion1), ({ fields, slots }, collection) =>
    Object.entries({ ...fields, ...(collection === "pets" && slots.fields) })
      .filter(([, { since }]) => since === 1)
      .map(([name]) => name)
      .join(" "),
  );
  expect(fields).toEqual({
    households: "name timeZone",
    members: "displayName",
    pets: "name species foodBrand foodName portionAmount portionUnit notes label timeOfDay active windowMinutes",
    medications: "petId name dose times startDate endDate",
    reminderRules: "slotId leadMinutes followUpMinutes quietStart quietEnd recipientIds",
    events: "petId kind fedAt slotId mealDate note appetite",
    doses: "medicationId scheduledAt givenAt",
  });
  expect(API_VERSION).toBe(2);
});

test("a revision keeps the newer fields that it leaves out, and clears those sent as null", () => {
  const served = [{ food: "Tuna", amount: 1, unit: "can" }];
  const held = { note: "", appetite: "all", fedBy: "Grandma", served };
  expect(fieldsOfRevision("events", held, { note: "Slow", fedBy: null })).toEqual({
    note: "Slow",
    served,
  });
});

test.each([
  ["2027-03-14T07:40Z", "2027-03-14T07:40:00.000Z"],
  ["2027-03-14 07:40:05.123456+01:00", "2027-03-14T06:40:05.123Z"],
  ["2027-03-14 07:40:05 -0530", "2027-03-14T13:10:05.000Z"],
  ["2027-03-14T07:40:05 01:00", "2027-03-14T06:40:05.000Z"],
  ["2027-03-14 07:40:05,5+01", "2027-03-14T06:40:05.500Z"],
  [" 2027-03-14t07:40:05 UTC\n", "2027-03-14T07:40:05.000Z"],
  ["2099-12-31T23:00-05:00", "2100-01-01T04:00:00.000Z"],
])("the instant %j is read as %s", (fedAt, expected) => {
  expect(read("events", { fedAt }).fedAt).toBe(expected);
});

test.each([
  ["2027-13-01T07:40Z", "not on the calendar"],
  ["2027-02-29T07:40Z", "not on the calendar"],
  ["2027-03-00T07:40Z", "not on the calendar"],
  ["2027-03-14T25:00Z", "with a zone"],
  ["2027-03-14T07:40+99:00", "with a zone"],
  ["2027-03-14 07:40", "with a zone"],
  ["0027-03-14T07:40Z", "in the years"],
  ["2100-01-02T00:00Z", "in the years"],
])("the instant %j is refused: %s", (fedAt, cause) => {
  expect(read("events", { fedAt })).toContain(cause);
});

test("an entry whose time came back in the year 2100 can be deleted", () => {
  const event = { fedAt: "2100-01-01T04:00:00.000Z", deletedAt: "2027-03-14T07:40:00.000Z" };
  expect(read("events", event)).toMatchObject(event);
});

test("an entry made while the clock read 1970 is taken once its own time is right", () => {
  const event = read("events", { fedAt: "2027-03-14T07:40Z", createdAt: "1970-01-01T00:05Z" });
  expect(event.createdAt).toBe("2000-01-01T00:00:00.000Z");
});

describe("a weight", () => {
  const weigh = (amount, unit) => read("weights", { weighedAt: "2027-03-14T07:40Z", amount, unit });

  test.each([
    ["4,25", "kg", 4.25],
    ["4.25", "kg", 4.25],
    ["4,125", "kg", 4.125],
    ["9 1/2", "lb", 9.5],
    ["42500", "g", 42_500],
    [0.04265, "kg", 0.04265],
  ])("typed as %j in %s is %d", (typed, unit, amount) => {
    expect(weigh(typed, unit)).toMatchObject({ amount, unit });
  });

  test.each([
    ["4,250", "g", "thousands or decimals"],
    ["4 kg", "kg", "only the number"],
    ["", "kg", "must be a number"],
    ["0", "kg", "more than zero"],
  ])("typed as %j in %s is refused: %s", (typed, unit, cause) => {
    expect(weigh(typed, unit)).toContain(cause);
  });
});

test("a serving's amount needs a unit, and a list past its limit is refused before it is read", () => {
  const serve = (served) => read("events", { fedAt: "2027-03-14T07:40Z", served });
  expect(serve([{ food: "Tuna" }]).served).toEqual([{ food: "Tuna", amount: null, unit: null }]);
  expect(serve([{ amount: "1/2" }])).toBe("served[0].unit is required");
  expect(serve(Array(4).fill("not a serving"))).toBe("served can have at most 3 items");
});

test("a time for a day that is no weekday is refused, and not dropped", () => {
  const slots = [{ id: ID, dayTimes: { sat: "09:30" } }];
  expect(read("pets", { slots })).toBe("slots[0].dayTimes.sat is not allowed");
});
