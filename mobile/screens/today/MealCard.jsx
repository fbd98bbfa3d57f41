import { fedAtOf } from "@pet-feeding-log/rules/meals/status";
import { isSameOccurrence } from "@pet-feeding-log/rules/schedule/occurrences";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/Card";
import { CardHead } from "@/components/today/CardHead";
import { CardStrip } from "@/components/today/CardStrip";
import { CellGrid } from "@/components/today/Cell";
import { describeHeadline, describeTarget } from "@/components/today/headline";
import { describeSyncState } from "@/components/today/wording";
import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { noteAppetite } from "@/hooks/queries/corrections";
import { tapFed } from "@/hooks/queries/entries";
import { useMealContext } from "@/hooks/queries/mealContext";
import { openSheet, reportCardShown } from "@/hooks/store/overlays";
import { useIsChecking } from "@/hooks/useIsChecking";
import { joinDetails } from "@/utils/format";
import { DoseCell, ExtraCell, LaterDoseCell, MealCell, TreatsCell } from "./cells";

/** The day's meals, doses and extra feedings in order of time, then its treats and later doses. */
function DayCells({ day, context }) {
  const { rows, extras, laterDoses, treats, doubles, doseDoubles, lastFeeding, openMeal } = day;
  const inOrder = [
    ...rows.map((row) => ({ ...row, at: (row.meal ?? row.dose).at })),
    ...extras.map((extra) => ({ ...extra, at: fedAtOf(extra.event) })),
  ].sort((a, b) => a.at - b.at);

  function cellOf({ meal, dose, medication, event, choices, skipped }) {
    if (meal) {
      const isOpen = Boolean(openMeal) && isSameOccurrence(meal, openMeal);
      return <MealCell key={meal.slotId + meal.date} {...{ meal, isOpen, doubles, context }} />;
    }
    if (event)
      return <ExtraCell key={event.id} {...{ event, choices, skipped, doubles, context }} />;
    const key = medication.id + dose.slotId + dose.date;
    return (
      <DoseCell key={key} doubles={doseDoubles} {...{ dose, medication, lastFeeding, context }} />
    );
  }

  return (
    <CellGrid>
      {inOrder.map(cellOf)}
      {treats.length > 0 && <TreatsCell treats={treats} context={context} />}
      {laterDoses.map(({ medication, dose }) => (
        <LaterDoseCell key={medication.id} {...{ medication, dose, context }} />
      ))}
    </CellGrid>
  );
}

/**
 * A pet's day and its "Fed" button, above any `children`. With `onOpenPet` it also has the pet's
 * name, last feeding and first line of notes, which Pet Detail shows by itself.
 */
export function MealCard({ day, photo, onOpenPet, children }) {
  const { colors } = useTheme();
  const context = useMealContext();
  const isChecking = useIsChecking();
  const { pet } = day;
  const headline = describeHeadline(day, context, isChecking);
  const { needsFeeding } = headline;
  const aboutPet = onOpenPet && {
    lastFed: joinDetails(headline.lastFed, describeSyncState(pet)),
    note: pet.notes.split("\n")[0],
  };
  useFocusEffect(useCallback(() => reportCardShown(pet.id), [pet.id]));

  return (
    <Card role="group" aria-label={pet.name} style={needsFeeding && { borderColor: colors.accent }}>
      <>
        <View style={[styles.top, needsFeeding && { backgroundColor: colors.primaryTint }]}>
          <CardHead
            {...{ pet, photo, headline, onOpenPet }}
            target={describeTarget(day, context.now)}
            onFed={() => tapFed([pet])}
          />
          <CardStrip
            {...{ day, needsFeeding, context, ...aboutPet }}
            onAppetite={noteAppetite}
            onMore={() => openSheet("more", { petId: pet.id })}
          />
        </View>
        <DayCells day={day} context={context} />
      </>
      {children}
    </Card>
  );
}

/** For Pet Detail, where one of them can be skipped ahead of time. */
export function TomorrowsMeals({ day }) {
  const context = useMealContext();
  return (
    <Card style={styles.clipped}>
      <CellGrid style={styles.withoutTopLine}>
        {day.tomorrow.map((meal) => (
          <MealCell key={meal.slotId} meal={meal} shownDate={meal.date} context={context} />
        ))}
      </CellGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  clipped: { overflow: "hidden" },
  withoutTopLine: { marginTop: -StyleSheet.hairlineWidth },
});
