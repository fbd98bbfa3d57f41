import { toWallClock } from "@pet-feeding-log/rules/time/zones";
import { useForm, useStore } from "@tanstack/react-form";
import { Card } from "@/components/common/Card";
import { Text } from "@/components/common/Text";
import { Page } from "@/components/common/Page";
import { Pill } from "@/components/common/Pill";
import { Row } from "@/components/common/Row";
import { TextField } from "@/components/forms/TextField";
import { useHousehold } from "@/hooks/queries/household";
import { useChangeTimeZone } from "@/hooks/queries/membership";
import { ask } from "@/hooks/store/overlays";
import { useNow } from "@/hooks/useNow";
import { deviceTimeZone } from "@/platform/clock";
import { formatTime, formatZone } from "@/utils/format";
import { t } from "@/utils/translate";
import { findZones } from "./findZones";

const MOST_SHOWN = 40;

/** Shown before anything is typed: after a move, the phone's own zone is the one wanted. */
function likelyZones(current) {
  const own = { zone: deviceTimeZone(), where: t("household.zone.thisPhone") };
  return own.zone === current ? [own] : [{ zone: current }, own];
}

export default function TimeZoneScreen({ navigation }) {
  const current = useHousehold().household.timeZone;
  const change = useChangeTimeZone();
  const now = useNow();
  const form = useForm({ defaultValues: { search: "" } });
  const search = useStore(form.store, (state) => state.values.search.trim());
  const zones = search ? findZones(search, MOST_SHOWN) : likelyZones(current);

  async function confirm(zone) {
    const isConfirmed = await ask({
      title: t("household.zone.confirmTitle", { zone: formatZone(zone) }),
      message: t("household.zone.confirmMessage"),
      confirmLabel: t("household.zone.confirm"),
      icon: "earth",
      tone: "primary",
    });
    if (isConfirmed) change.mutate(zone, { onSuccess: () => navigation.goBack() });
  }

  const rows = zones.map(({ zone, where }) => (
    <Row
      key={zone}
      title={formatZone(zone)}
      detail={[where, t("household.zone.now", { time: formatTime(toWallClock(now, zone).time) })]}
      {...(zone === current
        ? { trailing: <Pill label={t("household.zone.current")} icon="check" tone="primary" /> }
        : { onPress: () => confirm(zone) })}
    />
  ));

  return (
    <Page>
      <form.Field name="search">
        {(field) => (
          <TextField
            field={field}
            label={t("household.zone.search")}
            hint={t("household.zone.searchHint")}
            inputMode="search"
            autoCorrect={false}
          />
        )}
      </form.Field>
      {rows.length > 0 && <Card>{rows}</Card>}
      {rows.length === 0 && <Text tone="secondary">{t("household.zone.noMatch")}</Text>}
      {rows.length === MOST_SHOWN && <Text tone="secondary">{t("household.zone.more")}</Text>}
    </Page>
  );
}
