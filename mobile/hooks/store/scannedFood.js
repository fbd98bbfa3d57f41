import { create } from "zustand";

/**
 * Confirmed `values` on their way from Label Scan to the editor of the pet with `petId`, which takes
 * them once. A pet that is being added has no `petId`.
 */
export const useScannedFood = create(() => ({ petId: undefined, values: null }));
