import { KINDS, USUAL_KINDS } from "@pet-feeding-log/rules/history/filter";
import { isPeriod, rangeOf } from "@pet-feeding-log/rules/history/ranges";
import { useMemo } from "react";
import { useHousehold } from "@/hooks/queries/household";
import { useNow } from "@/hooks/useNow";

/** The `show` param lists kinds with commas between them. */
const kindsOf = (show) =>
  typeof show === "string" ? KINDS.filter((kind) => show.split(",").includes(kind)) : USUAL_KINDS;

/**
 * The filter that a route's params ask for. They may come from an old link, so an unknown pet or
 * period falls back. With `needsPet`, the first pet stands in for all of them.
 */
export function useFilter(params = {}, { needsPet = false, usualPeriod = "all" } = {}) {
  const { pets, calendar } = useHousehold();
  const today = calendar.dateOf(useNow());
  const first = pets.find(({ archivedAt }) => !archivedAt) ?? pets[0];
  const pet = pets.find(({ id }) => id === params.petId) ?? (needsPet ? first : undefined);
  const period = isPeriod(params.period) ? params.period : usualPeriod;
  const range = useMemo(() => rangeOf(period, today), [period, today]);
  return { pets, pet, petId: pet?.id, period, range, kinds: kindsOf(params.show), today, needsPet };
}
