import { periodBetween } from "@pet-feeding-log/rules/history/ranges";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { getLocales } from "expo-localization";
import { useState } from "react";
import { DatePickerModal, en, registerTranslation } from "react-native-paper-dates";
import { fromLocalDate, toLocalDate } from "@/utils/format";
import { t } from "@/utils/translate";

// The phone's own locale orders the day and month of a typed date.
const LOCALE = getLocales()[0].languageTag;
registerTranslation(LOCALE, en);

/** A calendar for one day or a run of days. `onPick` gets them as a period. */
export default function RangePicker({ range: { from, to }, today, onPick, onClose }) {
  // The picker forgets what has been tapped whenever it is handed new `Date` objects.
  const [dates] = useState(() => ({
    startDate: from && toLocalDate(from, "00:00"),
    endDate: to && toLocalDate(to),
    validRange: {
      startDate: new Date(LIMITS.years.min, 0),
      endDate: toLocalDate(today, "23:59"),
    },
  }));

  function confirm({ startDate, endDate }) {
    const picked = [startDate, endDate].filter(Boolean).map(fromLocalDate);
    if (picked.length > 0) onPick(periodBetween(...picked));
    else onClose();
  }

  return (
    <DatePickerModal
      visible
      mode="range"
      locale={LOCALE}
      label={t("history.filter.pickTitle")}
      saveLabel={t("history.filter.apply")}
      startWeekOnMonday
      editIcon="pencil"
      calendarIcon="calendar"
      onConfirm={confirm}
      onDismiss={onClose}
      {...dates}
    />
  );
}
