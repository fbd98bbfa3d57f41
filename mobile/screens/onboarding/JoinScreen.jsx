import { appInviteLink, normalizeCode } from "@pet-feeding-log/rules/input/codes";
import { useEffect, useState } from "react";
import { Linking } from "react-native";
import { Button } from "@/components/common/Button";
import { Page } from "@/components/common/Page";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { useStage } from "@/hooks/queries/household";
import { useSyncStatus } from "@/hooks/queries/sync";
import { useArrival } from "@/hooks/store/arrival";
import { canChooseServer, defaultServerUrl } from "@/platform/server";
import { t } from "@/utils/translate";
import { AlreadyMember } from "./AlreadyMember";
import { JoinFields } from "./JoinFields";
import { Reconnect } from "./Reconnect";
import { useJoinForm } from "./useJoinForm";

function Newcomer({ linked }) {
  const { displayName, serverUrl, invite: kept } = useArrival();
  const invite = linked ?? kept;
  const joining = useJoinForm({ invite, displayName, serverUrl: serverUrl ?? defaultServerUrl });
  const openInApp = () =>
    Linking.openURL(appInviteLink(defaultServerUrl, normalizeCode(linked.code)));

  return (
    <Page footer={<SubmitButton form={joining.form} label={t("joining.submit")} />}>
      <JoinFields {...joining} opensCamera={!invite} />
      {linked && !canChooseServer && (
        <Button label={t("joining.openInApp")} kind="plain" onPress={openInApp} />
      )}
    </Page>
  );
}

function Member({ linked }) {
  const { trouble } = useSyncStatus();
  // Once shown, the form stays: losing the connection must not take away what was typed.
  const [isCutOff, setIsCutOff] = useState(false);
  if (trouble === "unrecognised" && !isCutOff) setIsCutOff(true);

  // Kept for after this phone has left its household, or has been cleared.
  useEffect(() => {
    if (linked) useArrival.setState({ invite: linked });
  }, [linked]);

  return isCutOff ? <Reconnect invite={linked} /> : <AlreadyMember />;
}

export default function JoinScreen({ route }) {
  const linked = route.params?.code ? route.params : null;
  const Content = useStage() === "outside" ? Newcomer : Member;
  return <Content key={linked?.code} linked={linked} />;
}
