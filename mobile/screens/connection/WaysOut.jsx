import { useState } from "react";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { useStartAgain, useStartOver } from "@/hooks/queries/joining";
import { useServerUrl } from "@/hooks/queries/membership";
import { useAskToGiveUpLog } from "@/hooks/useAskToGiveUpLog";
import { canChooseServer } from "@/platform/server";
import { t } from "@/utils/translate";
import { AddressSheet } from "./AddressSheet";

/**
 * What a phone can do about a server that it cannot use. With `onLogPutBack`, that includes giving
 * the server this phone's log. The rest works offline.
 */
export function WaysOut({ onLogPutBack }) {
  const serverUrl = useServerUrl();
  const startAgain = useStartAgain();
  const startOver = useStartOver();
  const askToGiveUpLog = useAskToGiveUpLog();
  const [isChangingAddress, setIsChangingAddress] = useState(false);

  async function confirmStartOver() {
    const isConfirmed = await askToGiveUpLog({
      title: t("connection.startOver.confirmTitle"),
      message: t("connection.startOver.confirmMessage"),
      confirmLabel: t("connection.startOver.confirm"),
      icon: "delete",
    });
    if (isConfirmed) startOver.mutate();
  }

  return (
    <>
      <Card>
        {canChooseServer && (
          <Row
            icon="earth"
            title={t("connection.address.change")}
            detail={serverUrl}
            onPress={() => setIsChangingAddress(true)}
          />
        )}
        {onLogPutBack && (
          <Row
            icon="restore"
            {...t("connection.startAgain")}
            disabled={startAgain.isPending}
            onPress={() => startAgain.mutate({ serverUrl }, { onSuccess: onLogPutBack })}
          />
        )}
        <Row
          icon="delete"
          tone="error"
          title={t("connection.startOver.title")}
          detail={t("connection.startOver.detail")}
          onPress={confirmStartOver}
        />
      </Card>
      {isChangingAddress && (
        <AddressSheet serverUrl={serverUrl} onClose={() => setIsChangingAddress(false)} />
      )}
    </>
  );
}
