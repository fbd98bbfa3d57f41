import { isPeriod, rangeOf } from "@pet-feeding-log/rules/history/ranges";
import { useMemo } from "react";
import { useHousehold } from "@/hooks/queries/household";
import { useNow } from "@/hooks/useNow";

/**
 * The filter that a route's params ask for. They may come from an old link, so a pet that has gone
 * or a period that is none falls back. With `needsPet`, the first pet stands in for all of them.
 */
export function useFilter(params = {}, { needsPet = false, usualPeriod = "all" } = {}) {
  const { pets, calendar } = useHousehold();
  const today = calendar.dateOf(useNow());
  const pet = pets.find(({ id }) => id === params.petId) ?? (needsPet ? pets[0] : undefined);
  const period = isPeriod(params.period) ? params.period : usualPeriod;
  const range = useMemo(() => rangeOf(period, today), [period, today]);
  return { pets, pet, petId: pet?.id, period, range, today, needsPet };
}
