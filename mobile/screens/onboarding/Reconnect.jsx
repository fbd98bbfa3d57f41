import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { Page, Section } from "@/components/common/Page";
import { Row } from "@/components/common/Row";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { useHousehold } from "@/hooks/queries/household";
import { useServerUrl, useStartAgain, useStartOver } from "@/hooks/queries/membership";
import { showToast } from "@/hooks/store/overlays";
import { useAskToGiveUpLog } from "@/hooks/useAskToGiveUpLog";
import { t } from "@/utils/translate";
import { JoinFields } from "./JoinFields";
import { serverUrlSchema } from "./ServerField";
import { useJoinForm } from "./useJoinForm";

/** For a phone that holds a household's log, and a sign-in that the server refuses. */
export function Reconnect({ invite }) {
  const navigation = useNavigation();
  const { displayName } = useHousehold().me;
  const joining = useJoinForm({ invite, displayName, serverUrl: useServerUrl(), onJoined });
  const startAgain = useStartAgain();
  const startOver = useStartOver();
  const askToGiveUpLog = useAskToGiveUpLog();

  useLayoutEffect(() => {
    navigation.setOptions({ title: t("joining.reconnect.title") });
  }, [navigation]);

  function onJoined() {
    showToast(t("joining.reconnect.done"));
    // Coming back as a new member goes through the first sync, which has closed this screen.
    if (navigation.isFocused()) navigation.popTo("Tabs", { screen: "Today" });
  }

  function putLogBack() {
    const { value, error } = serverUrlSchema.validate(joining.form.state.values.serverUrl);
    if (error) showToast(error.message);
    else startAgain.mutate({ serverUrl: value }, { onSuccess: onJoined });
  }

  async function confirmClear() {
    const isConfirmed = await askToGiveUpLog({
      title: t("joining.reconnect.clearTitle"),
      message: t("joining.reconnect.clearMessage"),
      confirmLabel: t("joining.reconnect.clearConfirm"),
      icon: "delete",
    });
    if (isConfirmed) startOver.mutate();
  }

  return (
    <Page>
      <Notice
        icon="alert"
        tone="attention"
        title={t("joining.reconnect.heading")}
        message={t("joining.reconnect.message")}
      />
      <JoinFields {...joining} />
      <SubmitButton form={joining.form} label={t("joining.submit")} />
      <Section title={t("joining.reconnect.otherWays")}>
        <Card>
          <Row
            icon="restore"
            title={t("joining.reconnect.startAgain")}
            detail={t("joining.reconnect.startAgainDetail")}
            disabled={startAgain.isPending}
            onPress={putLogBack}
          />
          <Row
            icon="delete"
            tone="error"
            title={t("joining.reconnect.clear")}
            detail={t("joining.reconnect.clearDetail")}
            onPress={confirmClear}
          />
        </Card>
      </Section>
    </Page>
  );
}
