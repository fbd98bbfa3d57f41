import { toWallClock } from "@pet-feeding-log/rules/time/zones";
import { Notice } from "@/components/common/Notice";
import { useFarewells } from "@/hooks/queries/household";
import { copyText } from "@/screens/household/copyText";
import { formatDate, formatTime } from "@/utils/format";
import { t } from "@/utils/translate";

/** Always with its date, because the list may be passed on days later. */
function describeUnsent({ collection, entry, at, petName, medicationName }, timeZone) {
  const { date, time } = toWallClock(Date.parse(at), timeZone);
  const line = t(`households.farewell.${entry.kind ?? collection}`, {
    pet: petName,
    medication: medicationName,
    amount: entry.amount,
    unit: entry.unit,
    time: t("common.moment.other", { time: formatTime(time), date: formatDate(date, date) }),
  });
  return entry.note ? `${line}: ${entry.note}` : line;
}

function Farewell({ reason, householdName, timeZone, unsent, dismiss }) {
  const household = householdName ?? t("households.farewell.unnamed");
  const list = unsent.map((one) => describeUnsent(one, timeZone)).join("\n");
  const copy = { label: t("households.farewell.copy"), onPress: () => copyText(list) };

  return (
    <Notice
      icon="information"
      tone={list ? "attention" : "secondary"}
      title={t(`households.farewell.${reason}`, { household })}
      message={list ? `${t("households.farewell.unsentTitle")}\n${list}` : undefined}
      actions={[
        ...(list ? [copy] : []),
        { label: t("households.farewell.dismiss"), onPress: () => dismiss() },
      ]}
    />
  );
}

/** Tells of each household that has let this phone go, and of what the phone never sent to it. */
export const Farewells = () =>
  useFarewells().map((farewell, index) => <Farewell key={index} {...farewell} />);
