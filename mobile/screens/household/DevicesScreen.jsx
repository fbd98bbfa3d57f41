import { useState } from "react";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Page } from "@/components/common/Page";
import { Pill } from "@/components/common/Pill";
import { Row } from "@/components/common/Row";
import { Text } from "@/components/common/Text";
import { AwaitingServer } from "@/components/household/AwaitingServer";
import { useDeviceLink, useDevices, useSignOutDevice } from "@/hooks/queries/devices";
import { t } from "@/utils/translate";
import { CodeToShare, OnlyHereNotice } from "./CodeToShare";
import { RevocableRow } from "./RevocableRow";
import { useDayName } from "./useDayName";

function DeviceRow({ device: { id, name, addedAt, isThisDevice } }) {
  const dayName = useDayName();
  const signOut = useSignOutDevice();
  const row = {
    icon: "cellphone",
    title: name ?? t("household.devices.unnamed"),
    detail: t("household.devices.added", { date: dayName.ofInstant(addedAt) }),
  };

  if (isThisDevice)
    return <Row {...row} trailing={<Pill label={t("household.devices.thisOne")} />} />;
  return <RevocableRow {...row} id={id} words="household.devices" revocation={signOut} />;
}

export default function DevicesScreen() {
  const { link, creation } = useDeviceLink();
  const [knownIds, setKnownIds] = useState([]);
  const { data: devices, error, refetch } = useDevices({ isWatching: Boolean(link) });

  if (!devices) {
    return <AwaitingServer title={t("household.devices.failed")} error={error} onRetry={refetch} />;
  }

  function createLink() {
    setKnownIds(devices.map(({ id }) => id));
    creation.mutate();
  }

  // A link works once, so it goes as soon as a new device has come.
  const isWaiting = link && devices.every(({ id }) => knownIds.includes(id));
  return (
    <Page>
      <Card>
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
      </Card>
      <Text tone="secondary">
        {t(isWaiting ? "household.devices.instructions" : "household.devices.purpose")}
      </Text>
      {isWaiting ? (
        <>
          <CodeToShare
            issued={link}
            words="household.devices"
            shareMessage={t("household.devices.shareMessage")}
          />
          <OnlyHereNotice serverUrl={link.serverUrl} />
        </>
      ) : (
        <Button
          label={t("household.devices.add")}
          icon="plus"
          busy={creation.isPending}
          onPress={createLink}
        />
      )}
    </Page>
  );
}
