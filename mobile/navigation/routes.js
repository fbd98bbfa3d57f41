import { lazy } from "react";
import OnboardingScreen from "@/screens/onboarding/OnboardingScreen";
import TodayScreen from "@/screens/today/TodayScreen";
import { promptLazy } from "./promptLazy";

// Each route has a `screen`, the locale key of its `title`, and its `path` in links and on the web.
// Lazy screens stay out of a first visit's download. On phones they are part of the one bundle.

export const TABS = {
  Today: { screen: TodayScreen, title: "today.title", path: "", icon: "bowl-mix" },

  History: {
    screen: promptLazy(() => import("@/screens/history/HistoryScreen")),
    title: "history.title",
    path: "history",
    icon: "history",
  },

  Household: {
    screen: lazy(() => import("@/screens/household/HouseholdScreen")),
    title: "household.title",
    path: "household",
    icon: "account-group",
  },

  Settings: {
    screen: lazy(() => import("@/screens/settings/SettingsScreen")),
    title: "settings.title",
    path: "settings",
    icon: "cog",
  },
};

const Join = {
  screen: lazy(() => import("@/screens/onboarding/JoinScreen")),
  title: "joining.title",
  path: "join/:code?",
};

/** Before this phone belongs to a household. */
export const OUTSIDE = {
  Onboarding: { screen: OnboardingScreen, title: "common.appName", path: "", isBare: true },
  Join,
};

/** Pushed above the tabs. */
export const INSIDE = {
  PetDetail: {
    screen: lazy(() => import("@/screens/pets/PetDetailScreen")),
    title: "pets.detail.title",
    path: "pet/:petId",
  },
  PetEditor: {
    screen: lazy(() => import("@/screens/pets/PetEditorScreen")),
    title: "pets.editor.addTitle",
    path: "edit-pet/:petId?",
  },

  Export: {
    screen: lazy(() => import("@/screens/history/ExportScreen")),
    title: "history.export.title",
    path: "export",
  },

  Join,
  Invite: {
    screen: lazy(() => import("@/screens/household/InviteScreen")),
    title: "household.invite.title",
    path: "invite",
  },
  RecoveryKey: {
    screen: lazy(() => import("@/screens/household/RecoveryKeyScreen")),
    title: "household.recovery.title",
    path: "recovery-key",
  },
  TimeZone: {
    screen: lazy(() => import("@/screens/household/TimeZoneScreen")),
    title: "household.zone.title",
    path: "time-zone",
  },
  LabelScan: {
    screen: lazy(() => import("@/screens/scanning/LabelScanScreen")),
    title: "scanning.label.title",
    path: "scan-label/:petId?",
  },

  Paywall: {
    screen: lazy(() => import("@/screens/pro/PaywallScreen")),
    title: "pro.title",
    path: "pro",
  },
  Medications: {
    screen: lazy(() => import("@/screens/medications/MedicationsScreen")),
    title: "medications.title",
    path: "medications/:petId",
  },
  Medication: {
    screen: lazy(() => import("@/screens/medications/MedicationScreen")),
    title: "medications.detail.title",
    path: "medication/:petId/:medicationId",
  },
  MedicationEditor: {
    screen: lazy(() => import("@/screens/medications/MedicationEditorScreen")),
    title: "medications.detail.title",
    path: "edit-medication/:petId/:medicationId?",
  },

  ReminderRules: {
    screen: lazy(() => import("@/screens/reminders/ReminderRulesScreen")),
    title: "reminders.rules.title",
    path: "pet/:petId/reminders",
  },
};
