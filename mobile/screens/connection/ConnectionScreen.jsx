import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { Text } from "@/components/common/Text";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { useHousehold } from "@/hooks/queries/household";
import { useServerUrl } from "@/hooks/queries/membership";
import { syncNow, useSyncStatus } from "@/hooks/queries/sync";
import { showToast } from "@/hooks/store/overlays";
import { JoinFields } from "@/screens/onboarding/JoinFields";
import { useJoinForm } from "@/screens/onboarding/useJoinForm";
import { t } from "@/utils/translate";
import { WaysOut } from "./WaysOut";

function Reconnect({ onConnected }) {
  const { displayName } = useHousehold().me;
  const joining = useJoinForm({ displayName, serverUrl: useServerUrl(), onJoined: onConnected });
  return (
    <>
      <JoinFields {...joining} />
      <SubmitButton form={joining.form} label={t("joining.submit")} />
    </>
  );
}

/** Why this phone is not syncing, and every way out of that. */
export default function ConnectionScreen() {
  const navigation = useNavigation();
  const { trouble } = useSyncStatus();
  // Once shown, the form stays: losing the connection must not take away what was typed.
  const [isSignedOut, setIsSignedOut] = useState(false);
  if (trouble === "unrecognised" && !isSignedOut) setIsSignedOut(true);
  const { title, advice } = trouble ? t(`connection.troubles.${trouble}`) : {};

  function onConnected() {
    showToast(t("connection.connected"));
    // Coming back as a new member goes through the first sync, which has closed this screen.
    if (navigation.isFocused()) navigation.popTo("Tabs", { screen: "Today" });
  }

  return (
    <Page>
      {trouble && <Notice icon="alert" tone="attention" title={title} message={advice} />}
      {!trouble && <Notice icon="check" message={t("connection.syncing")} />}
      {trouble && !isSignedOut && (
        <>
          <Text>{t("connection.keepsTrying")}</Text>
          <Button label={t("connection.tryNow")} onPress={syncNow} />
        </>
      )}
      {isSignedOut && <Reconnect onConnected={onConnected} />}
      <WaysOut onLogPutBack={isSignedOut && onConnected} />
    </Page>
  );
}
