import { appInviteLink, normalizeCode } from "@pet-feeding-log/rules/input/codes";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { useNavigation } from "@react-navigation/native";
import { millisecondsInHour } from "date-fns/constants";
import { useEffect } from "react";
import { ActivityIndicator, Linking } from "react-native";
import { Button } from "@/components/common/Button";
import { Page, Stack } from "@/components/common/Page";
import { Heading, Text } from "@/components/common/Text";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { showHousehold, useHousehold, useStage } from "@/hooks/queries/household";
import { useHouseholdOfInvite } from "@/hooks/queries/joining";
import { useArrival } from "@/hooks/store/arrival";
import { useNow } from "@/hooks/useNow";
import { canChooseServer, defaultServerUrl } from "@/platform/server";
import { t } from "@/utils/translate";
import { JoinFields } from "./JoinFields";
import { useJoinForm } from "./useJoinForm";

function JoinForm({ linked, usualName = "", ...options }) {
  const { displayName, serverUrl, invite: kept } = useArrival();
  const isStillOpen = useNow() - kept?.keptAt < LIMITS.inviteHours * millisecondsInHour;
  const invite = linked ?? (isStillOpen ? kept : null);
  const joining = useJoinForm({
    invite,
    displayName: displayName || usualName,
    serverUrl: serverUrl ?? defaultServerUrl,
    ...options,
  });
  const openInApp = () =>
    Linking.openURL(appInviteLink(defaultServerUrl, normalizeCode(linked.code)));

  return (
    <Page footer={<SubmitButton form={joining.form} label={t("joining.submit")} />}>
      {linked && (
        <Stack>
          <Heading variant="header">{t("joining.invited")}</Heading>
          <Text tone="secondary">
            {t(options.isAnother ? "households.addPromise" : "onboarding.promise")}
          </Text>
        </Stack>
      )}
      <JoinFields {...joining} opensCamera={!invite} />
      {linked && !canChooseServer && (
        <Button label={t("joining.openInApp")} kind="plain" onPress={openInApp} />
      )}
    </Page>
  );
}

/** On a phone that has a household, an invite opens the one that it is for, or adds it. */
function JoinAnother({ linked }) {
  const navigation = useNavigation();
  const { me } = useHousehold();
  const { data: ownId, isLoading } = useHouseholdOfInvite(linked);
  const openToday = () => navigation.isFocused() && navigation.popTo("Tabs", { screen: "Today" });

  useEffect(() => {
    if (ownId) {
      navigation.popTo("Tabs", { screen: "Today" });
      showHousehold(ownId);
    }
    // A sitter who is invited back may learn only now that she was removed, which closes this.
    const invite = linked && !ownId ? { ...linked, keptAt: Date.now() } : null;
    useArrival.setState({ invite });
  }, [ownId, linked, navigation]);

  if (ownId || isLoading) {
    return (
      <Page>
        <ActivityIndicator aria-label={t("common.loading")} />
      </Page>
    );
  }
  return <JoinForm linked={linked} usualName={me.displayName} isAnother onJoined={openToday} />;
}

export default function JoinScreen({ route }) {
  const linked = route.params?.code ? route.params : null;
  const Content = useStage() === "outside" ? JoinForm : JoinAnother;
  return <Content key={linked?.code} linked={linked} />;
}
