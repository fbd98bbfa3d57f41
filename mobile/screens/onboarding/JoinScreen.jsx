import { appInviteLink, normalizeCode } from "@pet-feeding-log/rules/input/codes";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { ActivityIndicator, Linking } from "react-native";
import { Button } from "@/components/common/Button";
import { Page, Stack } from "@/components/common/Page";
import { Heading, Text } from "@/components/common/Text";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { showHousehold, useHousehold, useStage } from "@/hooks/queries/household";
import { useHouseholdOfInvite } from "@/hooks/queries/joining";
import { useArrival } from "@/hooks/store/arrival";
import { canChooseServer, defaultServerUrl } from "@/platform/server";
import { t } from "@/utils/translate";
import { JoinFields } from "./JoinFields";
import { needsName } from "./joinRules";
import { useJoinForm } from "./useJoinForm";

function JoinForm({ linked, usualName = "", ...options }) {
  const { displayName, serverUrl } = useArrival();
  const joining = useJoinForm({
    invite: linked,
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
          <Heading variant="header">
            {t(needsName(linked.code) ? "joining.invited" : "joining.addDevice")}
          </Heading>
          <Text tone="secondary">
            {t(options.isAnother ? "households.addPromise" : "onboarding.promise")}
          </Text>
        </Stack>
      )}
      <JoinFields {...joining} opensCamera={!linked} />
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

  // A sitter who is invited back may learn only now that she was removed, which closes this screen.
  useEffect(() => {
    useArrival.setState({ openInvite: linked });
    return navigation.addListener("beforeRemove", () => useArrival.setState({ openInvite: null }));
  }, [linked, navigation]);

  useEffect(() => {
    if (!ownId) return;
    navigation.popTo("Tabs", { screen: "Today" });
    showHousehold(ownId);
  }, [ownId, navigation]);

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
