import { lazy } from "react";
import OnboardingScreen from "@/screens/onboarding/OnboardingScreen";
import TodayScreen from "@/screens/today/TodayScreen";

// Each route has a `screen`, the locale key of its `title`, and its `path` in links and on the web.
// Lazy screens stay out of a first visit's download. On phones they are part of the one bundle.

export const TABS = {
  Today: { screen: TodayScreen, title: "today.title", path: "", icon: "bowl-mix" },

  // History

  // Household

  // Settings
};

/** Before this phone belongs to a household. */
export const OUTSIDE = {
  Onboarding: { screen: OnboardingScreen, title: "common.appName", path: "", isBare: true },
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

  // History and export

  // Household and scanning

  Paywall: {
    screen: lazy(() => import("@/screens/pro/PaywallScreen")),
    title: "pro.title",
    path: "pro",
  },

  // Reminders
};
