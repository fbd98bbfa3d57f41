import { create } from "zustand";

/** Confirmed `values` on their way from Label Scan to the Pet Editor, which takes them once. */
export const useScannedFood = create(() => ({ values: null }));
