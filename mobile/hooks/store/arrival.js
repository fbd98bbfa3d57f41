import { create } from "zustand";

/** What carries over from one stage of getting into a household to the next. */
export const useArrival = create(() => ({
  displayName: "",
  /** As typed on Onboarding. */
  serverUrl: null,
  /** `{ code, server? }` from a link opened while in another household, for Join after leaving. */
  invite: null,
  /** Set by "Create household", which leads to the Pet Editor. */
  startsWithPet: false,
  /** Why this phone is back at Onboarding: "member_removed", "household_deleted", "left" or null. */
  endReason: null,
}));
