import { scheduleOf } from "../schedule/occurrences.js";

export const hasEndedBy = ({ endDate }, date) => Boolean(endDate) && endDate < date;

const detailsOf = (_slot, { dose }, medication) => ({ medicationId: medication.id, amount: dose });

/** The `pet` matters because nothing is due while it is away or archived. */
export const doseScheduleOf = ({ medication, pet, calendar }) =>
  scheduleOf({ owner: medication, pet, calendar, detailsOf });
