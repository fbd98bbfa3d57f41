import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { useHousehold } from "@/hooks/queries/household";
import { usePreferences } from "@/hooks/store/preferences";
import { t } from "@/utils/translate";

export const endRecoveryPrompt = (memberId) =>
  usePreferences.setState({ recoveryPromptedFor: memberId });

/** The foot of Today in a household of one, who has nobody to share with or be invited back by. */
export function SoloPrompts() {
  const navigation = useNavigation();
  const { me, members } = useHousehold();
  const wasPrompted = usePreferences(({ recoveryPromptedFor }) => recoveryPromptedFor === me.id);
  if (members.length > 1) return null;

  const show = () => navigation.navigate("RecoveryKey");
  const dismiss = () => endRecoveryPrompt(me.id);
  return (
    <>
      <Button
        label={t("household.invite.action")}
        icon="account-plus"
        kind="plain"
        onPress={() => navigation.navigate("Invite")}
      />
      {!wasPrompted && (
        <Notice
          icon="key"
          title={t("household.recovery.promptTitle")}
          message={t("household.recovery.promptMessage")}
          actions={[
            { label: t("household.recovery.promptShow"), onPress: show },
            { label: t("household.recovery.promptDismiss"), onPress: dismiss },
          ]}
        />
      )}
    </>
  );
}
