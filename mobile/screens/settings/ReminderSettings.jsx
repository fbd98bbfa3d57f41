import { Platform } from "react-native";
import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { Section } from "@/components/common/Page";
import { Row } from "@/components/common/Row";
import { Toggle } from "@/components/common/Toggle";
import { useAction } from "@/hooks/queries/action";
import { useIsReminding } from "@/hooks/queries/reminders";
import { usePreferences } from "@/hooks/store/preferences";
import { useReminderAccess } from "@/hooks/store/reminderAccess";
import { openExactAlarmSettings } from "@/platform/reminderAccess";
import { useAllowReminders } from "@/screens/reminders/useAllowReminders";
import { t } from "@/utils/translate";

const say = (key) => t(`settings.reminders.${key}`);

function NotificationsOff({ access }) {
  const allow = useAllowReminders();
  return (
    <Notice
      icon="bell-off"
      tone="attention"
      title={say("off")}
      message={say(access === "denied" && !allow ? "inBrowserSettings" : access)}
      actions={allow ? [allow] : []}
    />
  );
}

export function ReminderSettings() {
  const { access, isPunctual } = useReminderAccess();
  const remindersOn = usePreferences((preferences) => preferences.remindersOn);
  const isReminding = useIsReminding();
  const openExactAlarms = useAction(openExactAlarmSettings).mutate;

  return (
    <Section title={say("title")}>
      <Card>
        <Row
          icon="bell"
          title={say("meals")}
          detail={[
            say(Platform.OS === "web" ? "browser" : "phone"),
            isReminding && !remindersOn && say("medicationStaysOn"),
          ]}
          trailing={
            <Toggle
              label={say("meals")}
              value={remindersOn}
              onChange={(isOn) => usePreferences.setState({ remindersOn: isOn })}
            />
          }
        />
        {isReminding && !isPunctual && (
          <Row
            icon="clock-outline"
            title={say("exact")}
            detail={say("exactDetail")}
            onPress={() => openExactAlarms()}
          />
        )}
      </Card>
      {isReminding && access && access !== "granted" && <NotificationsOff access={access} />}
    </Section>
  );
}
