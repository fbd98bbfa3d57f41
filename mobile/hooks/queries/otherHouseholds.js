import { describePetDay } from "@pet-feeding-log/rules/meals/petDay";
import { isDueNow } from "@pet-feeding-log/rules/schedule/windows";
import { useQueries } from "@tanstack/react-query";
import { useNow } from "@/hooks/useNow";
import { recentQuery } from "./petDays";
import { useHouseholds } from "./household";

function petsDueIn({ pets, calendar }, { events }, now) {
  const isDue = (pet) => isDueNow(describePetDay({ pet, events, now, calendar }).openMeal, now);
  return pets.filter(isDue);
}

/** `useHouseholds`, with the `petsDue` a meal now in each household that is not on screen. */
export function useHouseholdsWithMeals() {
  const households = useHouseholds();
  const now = useNow();
  const others = households.filter(({ isActive, view }) => !isActive && view);
  const recent = useQueries({ queries: others.map(({ client }) => recentQuery(client)) });

  return households.map((household) => {
    const log = recent[others.indexOf(household)]?.data;
    return { ...household, petsDue: log ? petsDueIn(household.view, log, now) : [] };
  });
}
