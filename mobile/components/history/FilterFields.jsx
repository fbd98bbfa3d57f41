import { PRESET_PERIODS, rangeOf } from "@pet-feeding-log/rules/history/ranges";
import { useState } from "react";
import { Chip, ChipRow, Choice } from "@/components/common/Chips";
import { loadedLater } from "@/components/common/loadedLater";
import { Stack } from "@/components/common/Page";
import { Text } from "@/components/common/Text";
import { SPECIES_ICONS } from "@/components/pets/PetAvatar";
import { t } from "@/utils/translate";
import { formatPeriod } from "./wording";

const RangePicker = loadedLater(() => import("./RangePicker"));

const BY_HAND = "byHand";

const toPetOption = ({ id, name, species, archivedAt }) => ({
  value: id,
  label: archivedAt ? t("history.filter.archived", { pet: name }) : name,
  icon: SPECIES_ICONS[species],
});

/** The choice of pet and dates. `onChange` gets `{ petId }` or `{ period }`. */
export function FilterFields({ pets, petId, period, today, needsPet = false, onChange }) {
  const [isPicking, setIsPicking] = useState(false);
  const isPreset = PRESET_PERIODS.includes(period);
  const petOptions = [
    ...(needsPet ? [] : [{ value: undefined, label: t("history.filter.allPets") }]),
    ...pets.map(toPetOption),
  ];
  const periodOptions = [
    ...PRESET_PERIODS.map((value) => ({ value, label: formatPeriod(value, today) })),
    {
      value: BY_HAND,
      label: isPreset ? t("history.filter.pickDates") : formatPeriod(period, today),
      icon: "calendar-range",
    },
  ];

  function pick(picked) {
    setIsPicking(false);
    onChange({ period: picked });
  }

  return (
    <>
      <Choice
        label={t("history.filter.pet")}
        options={petOptions}
        value={petId}
        onChange={(chosen) => onChange({ petId: chosen })}
      />
      <Choice
        label={t("history.filter.dates")}
        options={periodOptions}
        value={isPreset ? period : BY_HAND}
        onChange={(chosen) => (chosen === BY_HAND ? setIsPicking(true) : pick(chosen))}
      />
      {isPicking && (
        <RangePicker
          range={isPreset ? {} : rangeOf(period, today)}
          today={today}
          onPick={pick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

/** Which of the `offered` kinds the log shows among the feedings. `onChange` gets `{ show }`. */
export function KindChoice({ offered, kinds, onChange }) {
  const label = t("history.filter.show");
  const toggled = (kind) =>
    kinds.includes(kind) ? kinds.filter((one) => one !== kind) : [...kinds, kind];
  return (
    <Stack>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <ChipRow role="group" aria-label={label}>
        {offered.map((kind) => (
          <Chip
            key={kind}
            role="checkbox"
            label={t(`history.filter.kinds.${kind}`)}
            selected={kinds.includes(kind)}
            onPress={() => onChange({ show: toggled(kind).join(",") || "none" })}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
