import { isGuest } from "@pet-feeding-log/rules/household";
import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { useHousehold } from "@/hooks/queries/household";
import { usePreferences } from "@/hooks/store/preferences";
import { t } from "@/utils/translate";

/** For a member with no key who either has nobody to invite them back, or has just lost theirs. */
function RecoveryPrompt() {
  const navigation = useNavigation();
  const { me, members } = useHousehold();
  const keyHasEnded = me.recoveryKeyId === null;
  const isAlone = members.every((member) => member.id === me.id || isGuest(member));
  // An ended key is asked about afresh, though the first prompt was dismissed.
  const occasion = keyHasEnded ? `${me.id}:ended` : me.id;
  const stored = usePreferences(({ recoveryPromptedFor }) => recoveryPromptedFor);
  const dismissed = [stored ?? []].flat();
  if (me.recoveryKeyId || !(isAlone || keyHasEnded) || dismissed.includes(occasion)) return null;

  const show = () => navigation.navigate("RecoveryKey");
  const dismiss = () => usePreferences.setState({ recoveryPromptedFor: [...dismissed, occasion] });
  return (
    <Notice
      icon="key"
      title={t(keyHasEnded ? "household.recovery.endedTitle" : "household.recovery.promptTitle")}
      message={keyHasEnded && t("household.recovery.endedMessage")}
      actions={[
        { label: t("household.recovery.promptShow"), onPress: show },
        { label: t("household.recovery.promptDismiss"), onPress: dismiss },
      ]}
    />
  );
}

/** The foot of Today, for whoever has nobody to share with, or no way back after losing a phone. */
export function SoloPrompts() {
  const navigation = useNavigation();
  const { members } = useHousehold();
  return (
    <>
      {members.length === 1 && (
        <Button
          label={t("household.invite.action")}
          icon="account-plus"
          kind="plain"
          onPress={() => navigation.navigate("Invite")}
        />
      )}
      <RecoveryPrompt />
    </>
  );
}
