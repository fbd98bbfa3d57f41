import { describeAmounts } from "@/utils/describeFood";
import { describeTiming } from "@/utils/describeSchedule";
import { joinDetails } from "@/utils/format";
import { t } from "@/utils/translate";

/** "Lunch · 12:30 on weekdays · by the feeder" */
export const describeMealTime = (slot) =>
  joinDetails(slot.label, describeTiming(slot), slot.automatic && t("pets.meal.byFeeder"));

/** "Breakfast · 07:30, 09:30 at weekends · ½ can" */
export const describeMealSlot = (slot) =>
  joinDetails(describeMealTime(slot), describeAmounts(slot.servings));
