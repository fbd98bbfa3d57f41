import { useMealContext } from "@/hooks/queries/mealContext";
import { formatDate } from "@/utils/format";

/** Gives `ofDate(date)` and `ofInstant(iso)`, which name a household day, such as "Sat 13 Mar". */
export function useDayName() {
  const { calendar, now } = useMealContext();
  const ofDate = (date) => formatDate(date, calendar.dateOf(now));
  return { ofDate, ofInstant: (iso) => ofDate(calendar.dateOf(Date.parse(iso))) };
}
