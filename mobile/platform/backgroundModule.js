import { requireNativeModule } from "expo";

/** The app's own native module, in `modules/background-sync`. Each system has its own functions. */
export const BackgroundSync = requireNativeModule("BackgroundSync");
