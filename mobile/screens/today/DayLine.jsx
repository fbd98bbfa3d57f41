import { offsetAt } from "@pet-feeding-log/rules/time/zones";
import { View } from "react-native";
import { Copy } from "@/components/common/Copy";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useClockGapMinutes } from "@/hooks/queries/sync";
import { formatLongDate, formatTime, formatZone } from "@/utils/format";
import { t } from "@/utils/translate";

const TOLERATED_CLOCK_GAP_MINUTES = 5;

/** The household's date, and a quiet word if this phone's clock says something else. */
export function DayLine() {
  const { calendar, now } = useMealContext();
  const minutes = Math.abs(useClockGapMinutes());
  const { date, time } = calendar.wallClockOf(now);
  const zone = calendar.zoneAt(now);
  const isAbroad = offsetAt(zone, now) !== -new Date(now).getTimezoneOffset() * 60_000;

  const remarks = [
    isAbroad && t("today.householdTime", { zone: formatZone(zone), time: formatTime(time) }),
    minutes > TOLERATED_CLOCK_GAP_MINUTES && t("today.clockIsOff", { minutes }),
  ].filter(Boolean);

  return (
    <View>
      <Copy variant="strong" tone="secondary" centered>
        {formatLongDate(date)}
      </Copy>
      {remarks.map((remark) => (
        <Copy key={remark} variant="caption" tone="secondary" centered>
          {remark}
        </Copy>
      ))}
    </View>
  );
}
