import { StyleSheet } from "react-native";
import { Notice } from "@/components/common/Notice";
import { describeReminder } from "@/utils/reminderWording";
import { useAction } from "@/hooks/queries/action";
import { useHousehold } from "@/hooks/queries/household";
import { useCurrentCalls, useIsReminding } from "@/hooks/queries/reminders";
import { usePreferences } from "@/hooks/store/preferences";
import { endReminderPrompt, useReminderAccess } from "@/hooks/store/reminderAccess";
import { openExactAlarmSettings } from "@/platform/reminderAccess";
import { t } from "@/utils/translate";
import { useAllowReminders } from "./useAllowReminders";

/** "granted", "undecided" until this person has been asked, "refused", or undefined until known. */
function useAnswer() {
  const { access } = useReminderAccess();
  const wasAsked = usePreferences(({ wasAskedAboutReminders }) => wasAskedAboutReminders);
  if (!access || access === "granted") return access;
  return access === "askable" && !wasAsked ? "undecided" : "refused";
}

function CurrentReminders() {
  const household = useHousehold();
  const current = useCurrentCalls();

  return ["dose", "meal"].map((kind) => {
    const calls = current.filter((call) => call.kind === kind);
    if (calls.length === 0) return null;
    return (
      <Notice
        key={kind}
        icon="bell-ring"
        tone="primary"
        title={describeReminder({ calls }, household).title}
        message={t("reminders.banner")}
      />
    );
  });
}

/** Takes the place of the notifications that this phone may not show. */
export const ReminderBanner = () => useAnswer() === "refused" && <CurrentReminders />;

/** For someone who joined, and so was never asked on saving a first pet. */
function NotificationsPrompt() {
  const allow = useAllowReminders();
  return (
    <Notice
      icon="bell"
      style={styles.prompt}
      title={t("reminders.prompt.title")}
      actions={[allow, { label: t("reminders.prompt.dismiss"), onPress: endReminderPrompt }]}
    />
  );
}

/** Android has no question for exact alarms, only a switch in its settings. */
function ExactAlarmsPrompt() {
  const { isPunctual } = useReminderAccess();
  const isDismissed = usePreferences(({ dismissedExactAlarms }) => dismissedExactAlarms);
  const openSwitch = useAction(openExactAlarmSettings).mutate;
  if (isPunctual || isDismissed) return null;
  const dismiss = () => usePreferences.setState({ dismissedExactAlarms: true });
  return (
    <Notice
      icon="clock-outline"
      style={styles.prompt}
      title={t("reminders.punctual.title")}
      actions={[
        { label: t("reminders.punctual.allow"), onPress: () => openSwitch() },
        { label: t("reminders.prompt.dismiss"), onPress: dismiss },
      ]}
    />
  );
}

/** Asks on Today for the next permission that reminders need, if there is one. */
export function ReminderPrompt() {
  const answer = useAnswer();
  if (!useIsReminding()) return null;
  if (answer === "undecided") return <NotificationsPrompt />;
  return answer === "granted" && <ExactAlarmsPrompt />;
}

const styles = StyleSheet.create({
  // Short enough to leave three pets' "Fed" buttons on the screen.
  prompt: { paddingTop: 5, paddingBottom: 0 },
});
