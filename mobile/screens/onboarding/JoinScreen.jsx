import { appInviteLink, normalizeCode } from "@pet-feeding-log/rules/input/codes";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { useNavigation } from "@react-navigation/native";
import { millisecondsInHour } from "date-fns/constants";
import { useEffect, useState } from "react";
import { Linking } from "react-native";
import { Button } from "@/components/common/Button";
import { Text, Heading } from "@/components/common/Text";
import { Page, Stack } from "@/components/common/Page";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { useStage } from "@/hooks/queries/household";
import { useSyncStatus } from "@/hooks/queries/sync";
import { useArrival } from "@/hooks/store/arrival";
import { useNow } from "@/hooks/useNow";
import { canChooseServer, defaultServerUrl } from "@/platform/server";
import { t } from "@/utils/translate";
import { AlreadyMember } from "./AlreadyMember";
import { JoinFields } from "./JoinFields";
import { Reconnect } from "./Reconnect";
import { useJoinForm } from "./useJoinForm";

function Newcomer({ linked }) {
  const { displayName, serverUrl, invite: kept } = useArrival();
  const isStillOpen = useNow() - kept?.keptAt < LIMITS.inviteHours * millisecondsInHour;
  const invite = linked ?? (isStillOpen ? kept : null);
  const joining = useJoinForm({ invite, displayName, serverUrl: serverUrl ?? defaultServerUrl });
  const openInApp = () =>
    Linking.openURL(appInviteLink(defaultServerUrl, normalizeCode(linked.code)));

  return (
    <Page footer={<SubmitButton form={joining.form} label={t("joining.submit")} />}>
      {linked && (
        <Stack>
          <Heading variant="header">{t("joining.invited")}</Heading>
          <Text tone="secondary">{t("onboarding.promise")}</Text>
        </Stack>
      )}
      <JoinFields {...joining} opensCamera={!invite} />
      {linked && !canChooseServer && (
        <Button label={t("joining.openInApp")} kind="plain" onPress={openInApp} />
      )}
    </Page>
  );
}

function Member({ linked }) {
  const navigation = useNavigation();
  const [isOwnLink] = useState(
    () => linked && normalizeCode(linked.code) === useArrival.getState().joinedWith,
  );
  const { trouble } = useSyncStatus();
  // Once shown, the form stays: losing the connection must not take away what was typed.
  const [isCutOff, setIsCutOff] = useState(false);
  if (trouble === "unrecognised" && !isCutOff) setIsCutOff(true);

  useEffect(() => {
    // Today says so if this phone has to reconnect.
    if (isOwnLink) navigation.popTo("Tabs", { screen: "Today" });
    // Kept for after this phone has left its household, or has been cleared.
    else if (linked) useArrival.setState({ invite: { ...linked, keptAt: Date.now() } });
  }, [isOwnLink, linked, navigation]);

  if (isOwnLink) return null;
  return isCutOff ? <Reconnect invite={linked} /> : <AlreadyMember />;
}

export default function JoinScreen({ route }) {
  const linked = route.params?.code ? route.params : null;
  const Content = useStage() === "outside" ? Newcomer : Member;
  return <Content key={linked?.code} linked={linked} />;
}
