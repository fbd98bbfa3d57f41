import { Row } from "@/components/common/Row";
import { formatShortDate, formatWeight } from "@/components/history/wording";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useLatestWeight } from "@/hooks/queries/weights";
import { openSheet } from "@/hooks/store/overlays";
import { t } from "@/utils/translate";

function describeLatest(weight, { calendar, now }) {
  if (!weight) return t("history.weight.none");
  const date = formatShortDate(calendar.dateOf(Date.parse(weight.weighedAt)), calendar.dateOf(now));
  return t("history.weight.latest", { weight: formatWeight(weight), date });
}

/** Pet Detail's row for the latest weight. A tap adds a new one. */
export function WeightRow({ petId }) {
  const latest = useLatestWeight(petId);
  const context = useMealContext();
  return (
    <Row
      icon="scale-bathroom"
      title={t("history.weight.title")}
      detail={describeLatest(latest, context)}
      onPress={() => openSheet("weight", { petId, unit: latest?.unit })}
    />
  );
}
