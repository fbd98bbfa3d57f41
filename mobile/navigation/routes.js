import { loadedLater } from "@/components/common/loadedLater";
import JoinScreen from "@/screens/onboarding/JoinScreen";
import OnboardingScreen from "@/screens/onboarding/OnboardingScreen";
import TodayScreen from "@/screens/today/TodayScreen";

// Each route has a `screen`, the locale key of its `title`, and its `path` in links and on the web.
// Screens loaded later stay out of a first visit's download. On phones they are part of the one bundle.

export const TABS = {
  Today: { screen: TodayScreen, title: "today.title", path: "", icon: "bowl-mix" },

  History: {
    screen: loadedLater(() => import("@/screens/history/HistoryScreen")),
    title: "history.title",
    path: "history",
    icon: "history",
  },

  Household: {
    screen: loadedLater(() => import("@/screens/household/HouseholdScreen")),
    title: "household.title",
    path: "household",
    icon: "account-group",
  },

  Settings: {
    screen: loadedLater(() => import("@/screens/settings/SettingsScreen")),
    title: "settings.title",
    path: "settings",
    icon: "cog",
  },
};

const Join = { screen: JoinScreen, title: "joining.title", path: "join/:code?" };

/** Before this phone belongs to a household. */
export const OUTSIDE = {
  Onboarding: { screen: OnboardingScreen, title: "common.appName", path: "", isBare: true },
  Join,
};

/** Pushed above the tabs. */
export const INSIDE = {
  Feed: {
    screen: loadedLater(() => import("@/screens/today/FeedScreen")),
    title: "today.feedTitle",
    path: "feed/:petId",
  },
  PetDetail: {
    screen: loadedLater(() => import("@/screens/pets/PetDetailScreen")),
    title: "pets.detail.title",
    path: "pet/:petId",
  },
  PetEditor: {
    screen: loadedLater(() => import("@/screens/pets/PetEditorScreen")),
    title: "pets.editor.addTitle",
    path: "edit-pet/:petId?",
  },

  Export: {
    screen: loadedLater(() => import("@/screens/history/ExportScreen")),
    title: "history.export.title",
    path: "export",
  },

  Join,
  AddHousehold: { screen: OnboardingScreen, title: "households.addTitle", path: "add-household" },
  Connection: {
    screen: loadedLater(() => import("@/screens/connection/ConnectionScreen")),
    title: "connection.title",
    path: "connection",
  },
  Invite: {
    screen: loadedLater(() => import("@/screens/household/InviteScreen")),
    title: "household.invite.title",
    path: "invite",
  },
  RecoveryKey: {
    screen: loadedLater(() => import("@/screens/household/RecoveryKeyScreen")),
    title: "household.recovery.title",
    path: "recovery-key",
  },
  Devices: {
    screen: loadedLater(() => import("@/screens/household/DevicesScreen")),
    title: "household.devices.title",
    path: "your-devices",
  },
  Buttons: {
    screen: loadedLater(() => import("@/screens/household/ButtonsScreen")),
    title: "household.buttons.title",
    path: "connect-a-button",
  },
  TimeZone: {
    screen: loadedLater(() => import("@/screens/household/TimeZoneScreen")),
    title: "household.zone.title",
    path: "time-zone",
  },
  LabelScan: {
    screen: loadedLater(() => import("@/screens/scanning/LabelScanScreen")),
    title: "scanning.label.title",
    path: "scan-label/:petId?",
  },

  Paywall: {
    screen: loadedLater(() => import("@/screens/pro/PaywallScreen")),
    title: "pro.title",
    path: "pro",
  },
  Medications: {
    screen: loadedLater(() => import("@/screens/medications/MedicationsScreen")),
    title: "medications.title",
    path: "medications/:petId",
  },
  Medication: {
    screen: loadedLater(() => import("@/screens/medications/MedicationScreen")),
    title: "medications.detail.title",
    path: "medication/:petId/:medicationId",
  },
  MedicationEditor: {
    screen: loadedLater(() => import("@/screens/medications/MedicationEditorScreen")),
    title: "medications.detail.title",
    path: "edit-medication/:petId/:medicationId?",
  },

  ReminderRules: {
    screen: loadedLater(() => import("@/screens/reminders/ReminderRulesScreen")),
    title: "reminders.rules.title",
    path: "pet/:petId/reminders",
  },
};
