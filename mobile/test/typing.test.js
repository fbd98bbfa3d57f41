import { findZones } from "@/screens/household/findZones";
import { serverUrlSchema } from "@/screens/onboarding/ServerField";

test.each([
  [" Pets.example.org ", "https://pets.example.org"],
  ["pets.example.org.", "https://pets.example.org"],
  ["ｐｅｔｓ.example.org\u200b", "https://pets.example.org"],
  ["https://pets.example.org/join/ABCD2345", "https://pets.example.org"],
  ["http://192.168.1.5:3000,", "http://192.168.1.5:3000"],
  ["http://[::1]:3000/", "http://[::1]:3000"],
])("the server address %j is read as %s", (typed, value) => {
  expect(serverUrlSchema.validate(typed)).toEqual({ value });
});

test.each(["", "htps://example.org", "https:/example.org", "example.org:abc", "sam@example.org"])(
  "%j is not a server address",
  (typed) => {
    expect(serverUrlSchema.validate(typed).error.message).toMatch("such as pets.example.org");
  },
);

test.each([
  ["UK", "Europe/London"],
  ["scotland", "Europe/London"],
  ["St John’s", "America/St_Johns"],
])("a search for %s finds %s first", (typed, zone) => {
  expect(findZones(typed, 1)).toMatchObject([{ zone }]);
});
