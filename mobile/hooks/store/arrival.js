import { create } from "zustand";

/** What carries over from one stage of getting into a household to the next. */
export const useArrival = create(() => ({
  displayName: "",
  /** Set by "Create household", which leads to the Pet Editor. */
  startsWithPet: false,
  /** Why this phone is back at Onboarding: "member_removed", "household_deleted", "left" or null. */
  endReason: null,
}));
