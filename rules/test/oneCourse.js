import { findReasonToAskAboutDose } from "../src/medications/guard.js";
import { doseFields } from "../src/medications/matching.js";
import { judgeDoses } from "../src/medications/status.js";
import { applyChange } from "../src/records/documents.js";
import { toIso } from "../src/time/dates.js";
import { createHousehold, TUESDAY } from "./oneHome.js";

const USUAL = {
  id: "thyroxine",
  petId: "pets",
  dose: "1 tablet",
  times: ["08:00", "20:00"],
  startDate: "2026-01-01",
};

/** A household with one medication. A dose is named by its time on Tuesday, or passed whole. */
export function createCourse({ zone, since = "2026-01-01 00:00", ...fields } = {}) {
  const home = createHousehold({ zone });
  const doseOf = (dose) =>
    course.scheduledOn(TUESDAY).find(({ timeOfDay }) => timeOfDay === dose) ?? dose;

  const course = {
    home,
    givings: [],
    withheldDoses: [],

    edit(change, moment) {
      course.medication = applyChange("medications", course.medication, change, home.at(moment));
    },

    /** What the rules take, as things stand at a moment. */
    at(moment) {
      const { medication, givings, withheldDoses } = course;
      const { pet, calendar } = home;
      return { medication, pet, givings, withheldDoses, now: home.at(moment), calendar };
    },

    scheduledOn: (date) => judgeDoses({ ...course.at(`${date} 00:00`), dates: [date] }),

    give(dose, moment, details = {}) {
      const givenAt = toIso(home.at(moment));
      const giving = {
        id: `giving-${course.givings.length}`,
        ...doseFields(doseOf(dose)),
        givenAt,
        createdAt: givenAt,
        ...details,
      };
      course.givings.push(giving);
      return giving;
    },

    withhold(dose, note) {
      const entry = { id: `withheld-${note}`, ...doseFields(doseOf(dose)), note };
      course.withheldDoses.push(entry);
      return entry;
    },

    ask(dose, moment, tap) {
      const asked = { ...course.at(moment), dose: doseOf(dose), at: home.at(moment), ...tap };
      return findReasonToAskAboutDose(asked);
    },

    /** Time of day → status. */
    statuses(moment, date = TUESDAY) {
      const doses = judgeDoses({ ...course.at(moment), dates: [date] });
      return Object.fromEntries(doses.map((dose) => [dose.timeOfDay, dose.status]));
    },
  };
  course.edit({ ...USUAL, ...fields }, since);
  return course;
}
