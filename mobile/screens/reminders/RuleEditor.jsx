import { LIMITS } from "@pet-feeding-log/rules/limits";
import { timeOnWeekday } from "@pet-feeding-log/rules/records/slots";
import { timesToRemind } from "@pet-feeding-log/rules/reminders/rule";
import { useStore } from "@tanstack/react-form";
import { StyleSheet } from "react-native";
import { Card } from "@/components/common/Card";
import { Chip, ChipRow } from "@/components/common/Chips";
import { Text } from "@/components/common/Text";
import { Section, Stack } from "@/components/common/Page";
import { Row } from "@/components/common/Row";
import { Toggle } from "@/components/common/Toggle";
import { FieldPair, HALF } from "@/components/forms/FieldFrame";
import { PickerField } from "@/components/forms/PickerField";
import { TextField } from "@/components/forms/TextField";
import { SPACE } from "@/constants/theme";
import { useHousehold } from "@/hooks/queries/household";
import { useMealContext } from "@/hooks/queries/mealContext";
import { describeTiming } from "@/utils/describeSchedule";
import { formatList, formatTime, joinDetails } from "@/utils/format";
import { t } from "@/utils/translate";
import { ruleSchema } from "./ruleForm";

/** What the settings add up to, so that quiet hours never swallow a reminder unnoticed. */
function Summary({ timeOfDay, isOneOfSeveral, values }) {
  const { calendar, now } = useMealContext();
  const { value: rule, error } = ruleSchema.validate(values);
  const meal = { at: calendar.instantOf(calendar.dateOf(now), timeOfDay) };
  const times = (error ? [] : timesToRemind(meal, rule, calendar)).map(({ at }) =>
    formatTime(calendar.timeOf(at)),
  );
  const isSilent = times.length === 0;
  const summary = joinDetails(
    isOneOfSeveral && t("reminders.rules.mealAt", { time: formatTime(timeOfDay) }),
    isSilent
      ? t("reminders.rules.silent")
      : t("reminders.rules.summary", { times: formatList(times) }),
  );
  // A space keeps the line's height while what is typed does not add up.
  return <Text tone={isSilent ? "attention" : "secondary"}>{error ? " " : summary}</Text>;
}

function Recipients({ field, label, "aria-label": name }) {
  const { members, names } = useHousehold();
  const chosen = field.state.value;
  const toggle = (id) =>
    field.handleChange(chosen.includes(id) ? chosen.filter((one) => one !== id) : [...chosen, id]);

  return (
    <Stack style={styles.part}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <ChipRow role="group" aria-label={name}>
        <Chip
          role="checkbox"
          label={t("reminders.rules.everyone")}
          selected={chosen.length === 0}
          onPress={() => field.handleChange([])}
        />
        {members.map(({ id }) => (
          <Chip
            key={id}
            role="checkbox"
            label={names.get(id)}
            selected={chosen.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}

/** The rule of one slot, which is `rules[index]` in the form. */
export function RuleEditor({ form, index, slot }) {
  const values = useStore(form.store, (state) => state.values.rules[index]);
  const mealTimes = [...new Set(slot.days.map((day) => timeOnWeekday(slot, day)))];
  const pathOf = (key) => `rules[${index}].${key}`;
  const names = (key) => {
    const label = t(`reminders.rules.${key}`);
    return { label, "aria-label": t("reminders.rules.named", { meal: slot.label, field: label }) };
  };

  return (
    <Section title={joinDetails(slot.label, describeTiming(slot))}>
      {mealTimes.map((time) => (
        <Summary
          key={time}
          timeOfDay={time}
          isOneOfSeveral={mealTimes.length > 1}
          values={values}
        />
      ))}
      <Card>
        <Stack style={styles.part}>
          {["leadMinutes", "followUpMinutes"].map((key) => (
            <form.Field key={key} name={pathOf(key)}>
              {(field) => (
                <TextField
                  field={field}
                  inputMode="numeric"
                  hint={t(`reminders.rules.${key}Hint`, LIMITS[key])}
                  {...names(key)}
                />
              )}
            </form.Field>
          ))}
        </Stack>
        <form.Field name={pathOf("isQuiet")}>
          {({ state, handleChange }) => (
            <Row
              title={names("quiet").label}
              trailing={
                <Toggle
                  label={names("quiet")["aria-label"]}
                  value={state.value}
                  onChange={handleChange}
                />
              }
            />
          )}
        </form.Field>
        {values.isQuiet && (
          <Stack style={styles.part}>
            <FieldPair>
              {["quietStart", "quietEnd"].map((key) => (
                <form.Field key={key} name={pathOf(key)}>
                  {(field) => (
                    <PickerField field={field} mode="time" style={HALF} {...names(key)} />
                  )}
                </form.Field>
              ))}
            </FieldPair>
          </Stack>
        )}
        <form.Field name={pathOf("recipientIds")}>
          {(field) => <Recipients field={field} {...names("recipients")} />}
        </form.Field>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
});
