import { Notice } from "@/components/common/Notice";
import { describeReminder } from "@/utils/reminderWording";
import { useHousehold } from "@/hooks/queries/household";
import { useCurrentCalls } from "@/hooks/queries/reminders";
import { usePreferences } from "@/hooks/store/preferences";
import { endReminderPrompt, useReminderAccess } from "@/hooks/store/reminderAccess";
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
  const { calendar } = useHousehold();
  const current = useCurrentCalls();

  return ["dose", "meal"].map((kind) => {
    const calls = current.filter((call) => call.kind === kind);
    if (calls.length === 0) return null;
    return (
      <Notice
        key={kind}
        icon="bell-ring"
        tone="primary"
        title={describeReminder({ calls }, calendar).title}
        message={t("reminders.banner")}
      />
    );
  });
}

/** Takes the place of the notifications that this phone may not show. */
export const ReminderBanner = () => useAnswer() === "refused" && <CurrentReminders />;

/** For someone who joined, and so was never asked on saving a first pet. */
export function ReminderPrompt() {
  const answer = useAnswer();
  const allow = useAllowReminders();
  const remindersOn = usePreferences((preferences) => preferences.remindersOn);
  if (answer !== "undecided" || !remindersOn) return null;
  return (
    <Notice
      icon="bell"
      title={t("reminders.prompt.title")}
      message={t("reminders.prompt.message")}
      actions={[allow, { label: t("reminders.prompt.dismiss"), onPress: endReminderPrompt }]}
    />
  );
}
