import { describeAmounts, describeServings } from "@/utils/describeFood";
import { describeTiming } from "@/utils/describeSchedule";
import { callLinkOf } from "@/utils/phoneNumber";

test.each([
  [{}, "07:30"],
  [{ dayTimes: { 6: "09:30", 7: "09:30" } }, "07:30, 09:30 at weekends"],
  [{ days: [1, 2, 3, 4, 5] }, "07:30 on weekdays"],
  [{ days: [2, 3, 4] }, "07:30 Tue to Thu"],
  [{ days: [1, 3, 5] }, "07:30 on Mon, Wed and Fri"],
  [{ days: [6], dayTimes: { 6: "09:30", 7: "10:00" } }, "09:30 on Sat"],
  [{ everyDays: 10, days: [1], dayTimes: { 1: "09:30" } }, "07:30 every 10 days"],
])("a slot with %j reads %j", (pattern, words) => {
  expect(describeTiming({ timeOfDay: "07:30", ...pattern })).toBe(words);
});

test("servings say whatever is known of them", () => {
  const servings = [
    { food: "Tuna", amount: 1.5, unit: "pouch" },
    { food: "", amount: 2.5, unit: "ml" },
    { food: "Carrot", amount: null, unit: null },
  ];
  expect(describeServings(servings)).toBe("1½ pouches of Tuna + 2.5 ml + Carrot");
  expect(describeAmounts(servings)).toBe("1½ pouches + 2.5 ml + Carrot");
});

test.each([
  ["020 7946 0000", "tel:02079460000"],
  ["+44 (0)20 7946 0000", "tel:+442079460000"],
  ["(202) 555-0100 ext. 123", "tel:2025550100"],
  ["24h: 030/1234567", "tel:0301234567"],
  ["020 7946 0000 / 020 7946 0001", "tel:02079460000"],
  ["０２０ ７９４６", "tel:0207946"],
  ["ask Sam", null],
])("a tap on the vet's number %j calls %j", (typed, link) => {
  expect(callLinkOf(typed)).toBe(link);
});
