import { millisecondsInDay } from "date-fns/constants";
import { isPro } from "../household.js";
import { hasEndedBy } from "./schedule.js";

const WARNING_MS = 5 * millisecondsInDay;

/**
 * Medication reminders end with Pro, and never silently. Gives "ending" in Pro's last days, "ended"
 * afterwards, or null when no course outlasts it.
 */
export function findLapse({ household, medications, serverNow, calendar }) {
  const endsAt = Date.parse(household.proUntil);
  if (!(endsAt - serverNow <= WARNING_MS)) return null;
  const firstDateWithout = calendar.dateOf(Math.max(endsAt, serverNow));
  if (medications.every((medication) => hasEndedBy(medication, firstDateWithout))) return null;
  return isPro(household, serverNow) ? "ending" : "ended";
}
