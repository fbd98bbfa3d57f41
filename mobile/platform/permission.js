/**
 * An Expo permission as "granted", "askable" or "denied". Android lets an app ask again after a
 * first refusal. After that, only the system settings can allow it.
 */
export const accessOf = ({ granted, canAskAgain }) =>
  granted ? "granted" : canAskAgain ? "askable" : "denied";
