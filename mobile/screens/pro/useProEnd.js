import { useHousehold } from "@/hooks/queries/household";
import { useNow } from "@/hooks/useNow";
import { formatMoment } from "@/utils/format";

/** When Pro ends or ended, in words. Null for a household that has never had it. */
export function useProEnd() {
  const { household, calendar } = useHousehold();
  const now = useNow();
  return household.proUntil && formatMoment(Date.parse(household.proUntil), calendar, now);
}
