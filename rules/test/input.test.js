import fc from "fast-check";
import { distinctNames } from "../src/household.js";
import { CODE_ALPHABET, normalizeCode, serverOfInviteLink } from "../src/input/codes.js";
import * as fields from "../src/input/fields.js";
import { formatPortion, parsePortion } from "../src/input/portion.js";
import { findScheduleProblem } from "../src/records/consistency.js";
import { SLOT_FIELDS } from "../src/records/declared.js";

function read(rule, typed) {
  const { value, error } = rule.label("It").validate(typed, fields.VALIDATION);
  return error ? { message: error.message } : value;
}

describe("a portion", () => {
  test.each([
    ...["0.5", "0,5", ".5", ",5", "1/2", "½", " 1 / 2 ", "０．５", "٠٫٥", "0.500"].map((half) => [
      half,
      0.5,
    ]),
    ...["1 1/2", "1½", "1 ½", "1-1/2", "3/2"].map((typed) => [typed, 1.5]),
    ["80", 80],
    ["2.", 2],
    ["⅓", 0.333],
    ["", null],
    [1.125, 1.125],
  ])("%j is %j", (typed, amount) => {
    expect(read(fields.portionAmount, typed)).toBe(amount);
  });

  test.each([
    ["1,000", /thousands or decimals/],
    ["1.000", /thousands or decimals/],
    ["0", /more than zero/],
    ["-1", /more than zero/],
    ["−1", /more than zero/],
    ["lots", /must be a number/],
    ["1/0", /must be a number/],
    ["1 2", /must be a number/],
    ["1-2", /must be a number/],
    ["2²", /must be a number/],
    ["80 g", /only the number/],
    ["10000", /at most 9999/],
  ])("%j gets a message that names the cause", (typed, cause) => {
    expect(read(fields.portionAmount, typed).message).toMatch(cause);
  });

  test("is read back as it is written", () => {
    const amounts = fc.integer({ min: 1, max: 9_999_000 }).map((thousandths) => thousandths / 1000);
    const examples = [0.333, 1.5, 1.125].map((amount) => [amount, "cup"]);
    fc.assert(
      fc.property(amounts, fc.constantFrom("cup", "g"), (amount, unit) => {
        expect(parsePortion(formatPortion(amount, unit))).toEqual({ amount });
      }),
      { seed: 1, examples },
    );
    expect([0.5, 1.25, 2].map((amount) => formatPortion(amount, "cup"))).toEqual(["½", "1¼", "2"]);
  });
});

describe("an invite code", () => {
  test.each([
    "abcd2345",
    " ABCD 2345\n",
    "abcd-2345",
    "ABCD–2345",
    "ＡＢＣＤ２３４５",
    "https://pets.example.org/join/ABCD2345",
    "Join us: http://192.168.1.4:3000/join/abcd-2345?from=chat.",
  ])("%j is the code", (typed) => {
    expect(normalizeCode(typed)).toBe("ABCD2345");
  });

  test("a link also gives its server", () => {
    expect(serverOfInviteLink("see https://pets.example.org/join/ABCD2345")).toBe(
      "https://pets.example.org",
    );
    expect(serverOfInviteLink("ABCD2345")).toBeNull();
  });

  test("avoids the characters that are mistaken for each other", () => {
    expect(CODE_ALPHABET).not.toMatch(/[0O1IL]/);
  });
});

describe("text", () => {
  test.each(["Zoë", "さくら", "محمد", "🐶", "<b>Sam</b>"])("%s is trimmed and kept", (name) => {
    expect(read(fields.displayName, ` ${name}\u00a0`)).toBe(name);
  });

  test.each(["é", "e\u0301", "𠮷", "👍🏽", "🇳🇿", "👨‍👩‍👧‍👦"])("%s counts as one character", (character) => {
    expect(read(fields.displayName, character.repeat(30))).toBe(character.repeat(30));
    expect(read(fields.displayName, character.repeat(31)).message).toMatch(/at most 30 characters/);
  });

  test.each(["", "   ", "\u200b"])("a name of %j is missing", (typed) => {
    expect(read(fields.displayName, typed).message).toBe("It is required");
  });

  test("endless accents cannot make one character of any length", () => {
    expect(read(fields.displayName, `a${"\u0301".repeat(900)}`).message).toMatch(/at most 30/);
  });

  test("a note keeps its line breaks, and a name does not", () => {
    expect(read(fields.note, "one\ntwo")).toBe("one\ntwo");
    expect(read(fields.displayName, "Sam\r\nLee")).toBe("Sam Lee");
  });
});

test("of two slots at the same time, the second gets the message", () => {
  const slots = ["07:30", "18:00", "07:30"].map((timeOfDay) => ({ timeOfDay }));
  expect(findScheduleProblem("pets", slots).field).toBe("slots[2].timeOfDay");
  expect(findScheduleProblem("pets", slots.slice(1))).toBeNull();
});

test("members with one name are told apart, in the order in which they joined", () => {
  const members = ["Sam", "Sam (2)", "sam"].map((displayName, day) => {
    return { id: `m${day}`, displayName, joinedAt: `2027-01-0${day + 1}` };
  });
  expect([...distinctNames(members.reverse()).values()]).toEqual(["Sam", "Sam (2)", "sam (3)"]);
});

test.each(["Sam\u00a0B", "sam  b", "Sam B\u200b"])("%j is told apart from Sam B", (displayName) => {
  const first = { id: "a", displayName: "Sam B", joinedAt: "2027-01-01" };
  const names = distinctNames([first, { id: "b", displayName, joinedAt: "2027-01-02" }]);
  expect(names.get("b")).toBe(`${displayName} (2)`);
});

test.each(["90", " 90\u00a0", "９０", "٩٠", 90])("%j is read as 90 minutes", (typed) => {
  expect(SLOT_FIELDS.pets.schemas.windowMinutes.validate(typed)).toEqual({ value: 90 });
});

test.each(["“ABCD-2345”", "*ABCD-2345*", "`ABCD_2345`,"])("%s from a chat is a code", (typed) => {
  expect(normalizeCode(typed)).toBe("ABCD2345");
});
