import { useEffect, useRef, useState } from "react";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { Stack } from "@/components/common/Page";
import { CameraDenied } from "@/components/scanning/CameraDenied";
import { Viewfinder } from "@/components/scanning/Viewfinder";
import { useCameraAccess } from "@/hooks/useCameraAccess";
import { t } from "@/utils/translate";
import { kindOfCode } from "./joinRules";

function LiveScanner({ onInvite }) {
  const [sawOtherCode, setSawOtherCode] = useState(false);
  const [invite, setInvite] = useState(null);
  const isDelivered = useRef(false);

  // The camera reports a code again and again, and on the web to the first handler it was given.
  useEffect(() => {
    if (!invite || isDelivered.current) return;
    isDelivered.current = true;
    onInvite(invite);
  }, [invite, onInvite]);

  const onQrCode = (text) =>
    ["invite", "device"].includes(kindOfCode(text)) ? setInvite(text) : setSawOtherCode(true);

  return (
    <Stack>
      <Viewfinder label={t("joining.scan")} onQrCode={onQrCode} />
      <Text variant="caption" tone="secondary" aria-live="polite" centered>
        {t(sawOtherCode ? "joining.notAnInvite" : "joining.scanHint")}
      </Text>
    </Stack>
  );
}

/** Calls `onInvite` once for each scan. With `startsOpen`, an allowed camera needs no tap. */
export function InviteScanner({ startsOpen, onInvite }) {
  const { access, request } = useCameraAccess();
  const [isOpen, setIsOpen] = useState(startsOpen);

  if (!access || access === "absent") return null;
  if (access === "denied") return <CameraDenied message={t("joining.cameraDenied")} />;

  function finish(invite) {
    setIsOpen(false);
    onInvite(invite);
  }
  if (isOpen && access === "granted") return <LiveScanner onInvite={finish} />;

  function open() {
    setIsOpen(true);
    if (access === "askable") request();
  }
  return <Button label={t("joining.scan")} icon="qrcode-scan" kind="tinted" onPress={open} />;
}
