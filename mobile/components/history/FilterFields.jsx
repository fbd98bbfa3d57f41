import { PRESET_PERIODS, rangeOf } from "@pet-feeding-log/rules/history/ranges";
import { useState } from "react";
import { Choice } from "@/components/common/Chips";
import { loadedLater } from "@/components/common/loadedLater";
import { SPECIES_ICONS } from "@/components/pets/PetAvatar";
import { t } from "@/utils/translate";
import { formatPeriod } from "./wording";

const RangePicker = loadedLater(() => import("./RangePicker"));

const BY_HAND = "byHand";

/** The choice of pet and dates. `onChange` gets `{ petId }` or `{ period }`. */
export function FilterFields({ pets, petId, period, today, needsPet = false, onChange }) {
  const [isPicking, setIsPicking] = useState(false);
  const isPreset = PRESET_PERIODS.includes(period);
  const petOptions = [
    ...(needsPet ? [] : [{ value: undefined, label: t("history.filter.allPets") }]),
    ...pets.map((pet) => ({ value: pet.id, label: pet.name, icon: SPECIES_ICONS[pet.species] })),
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
