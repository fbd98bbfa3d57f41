import { findZones } from "@/screens/household/findZones";

test.each([
  ["Seattle", "America/Los_Angeles"],
  ["Boston", "America/New_York"],
  ["Edinburgh", "Europe/London"],
  ["UTC", "UTC"],
  ["india", "Asia/Kolkata"],
  ["indianap", "America/New_York"],
  ["london", "Europe/London"],
  ["portland", "America/Los_Angeles"],
  ["usa", "America/New_York"],
  [" são PAULO", "America/Sao_Paulo"],
  ["austin united states", "America/Chicago"],
  ["Europe/Berlin", "Europe/Berlin"],
])("a search for %j finds %s first", (typed, zone) => {
  expect(findZones(typed, 5)[0].zone).toBe(zone);
});

test("a result names the city that was sought", () => {
  expect(findZones("edinb", 5)[0].where).toBe("Edinburgh, London, Birmingham, United Kingdom");
});
