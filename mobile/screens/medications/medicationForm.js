import { timeOfDay } from "@pet-feeding-log/rules/input/fields";
import { findCourseProblem } from "@pet-feeding-log/rules/records/consistency";
import { FIELDS } from "@pet-feeding-log/rules/records/declared";
import Joi from "joi";
import { newId } from "@/hooks/queries/household";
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
  times: Joi.array()
    .items(timeOfDay.label(t("medications.editor.time")))
    .unique()
    .prefs({ stripUnknown: false })
    .messages({ "array.unique": t("medications.editor.repeatedTime") }),
  startDate: labelled("startDate").messages({ "string.empty": t("common.fields.required") }),
  endDate: labelled("endDate").empty("").default(null).custom(checkCourse),
});

/** A usual time that is not among these, or a blank to fill in. */
export const suggestTime = (times) => FIRST_TIMES.find((time) => !times.includes(time)) ?? "";

export function newMedicationValues(petId, today) {
  const blank = { name: "", dose: "", endDate: "" };
  return { ...blank, id: newId(), petId, times: [suggestTime([])], startDate: today };
}

export function valuesOfMedication({ id, petId, name, dose, times, startDate, endDate }) {
  return { id, petId, name, dose, times, startDate, endDate: endDate ?? "" };
}
