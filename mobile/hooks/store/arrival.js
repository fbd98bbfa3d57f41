import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const NOTHING_CARRIED = {
  displayName: "",
  /** As typed on Onboarding. */
  serverUrl: null,
  /** The `{ code, server? }` of a link that is on screen, in case the household ends meanwhile. */
  openInvite: null,
  /** A household's place → the code that this phone came in by. A sitter goes on opening that link. */
  linksUsed: {},
  /** Set by "Create household", which leads to the Pet Editor. */
  startsWithPet: false,
  /** Why this phone is back at Onboarding: "member_removed", "household_deleted", "left" or null. */
  endReason: null,
};

/** What carries over from one stage of getting into a household to the next. */
export const useArrival = create(
  persist(() => NOTHING_CARRIED, {
    name: "arrival",
    version: 2,
    // The first release had one household, which is in the first place.
    migrate: ({ joinedWith }) => ({ linksUsed: { 0: joinedWith } }),
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ linksUsed }) => ({ linksUsed }),
  }),
);
