import { findCourseProblem } from "@pet-feeding-log/rules/records/consistency";
import { FIELDS } from "@pet-feeding-log/rules/records/declared";
import Joi from "joi";
import { newId } from "@/hooks/queries/household";
import { newSlot, slotValuesOf } from "@/screens/schedules/ScheduleEditor";
import { t } from "@/utils/translate";

const FIRST_TIMES = ["08:00", "20:00", "14:00"];

const labelled = (field) =>
  FIELDS.medications.schemas[field].label(t(`medications.editor.${field}`));

function checkCourse(endDate, { state, message }) {
  const problem = findCourseProblem({ startDate: state.ancestors[0].startDate, endDate });
  return problem ? message(problem.message) : endDate;
}

export const medicationSchema = Joi.object({
  id: Joi.any(),
  petId: Joi.any(),
  name: labelled("name"),
  dose: labelled("dose"),
  slots: Joi.any(),
  startDate: labelled("startDate").messages({ "string.empty": t("common.fields.required") }),
  endDate: labelled("endDate").empty("").default(null).custom(checkCourse),
});

/** A dose to add to these: at a usual time that none of them has, or with a blank to fill in. */
export function suggestDose(slots) {
  const isFree = (time) => !slots.some((slot) => slot.timeOfDay === time);
  return newSlot("medications", { timeOfDay: FIRST_TIMES.find(isFree) ?? "" });
}

export function newMedicationValues(petId, today) {
  const blank = { name: "", dose: "", endDate: "" };
  return { ...blank, id: newId(), petId, slots: [suggestDose([])], startDate: today };
}

export function valuesOfMedication(medication) {
  const { id, petId, name, dose, startDate, endDate } = medication;
  const slots = slotValuesOf("medications", medication);
  return { id, petId, name, dose, slots, startDate, endDate: endDate ?? "" };
}
