import { displayName } from "@pet-feeding-log/rules/input/fields";
import { Chip, ChipRow } from "@/components/common/Chips";
import { Stack } from "@/components/common/Page";
import { TextField } from "@/components/forms/TextField";
import { useEarlierFeeders } from "@/hooks/queries/petDays";
import { t } from "@/utils/translate";

/** For a form in which the name may be left empty, which gives null. */
export const fedByRule = displayName
  .label(t("today.someoneElse.label"))
  .empty("")
  .optional()
  .default(null);

/** The `fedBy` field of a form, below the names that were given before. */
export function FedByField({ form }) {
  const earlier = useEarlierFeeders() ?? [];
  return (
    <Stack>
      {earlier.length > 0 && (
        <ChipRow>
          {earlier.map((name) => (
            <Chip key={name} label={name} onPress={() => form.setFieldValue("fedBy", name)} />
          ))}
        </ChipRow>
      )}
      <form.Field name="fedBy">
        {(field) => (
          <TextField
            field={field}
            label={t("today.someoneElse.label")}
            hint={t("today.someoneElse.hint")}
          />
        )}
      </form.Field>
    </Stack>
  );
}
