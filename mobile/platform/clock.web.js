import { deviceLocale } from "./locale";

export const deviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

// expo-localization reads this from Intl.Locale, which leaves it unset for most languages.
const { hour12 } = new Intl.DateTimeFormat(deviceLocale(), {
  hour: "numeric",
}).resolvedOptions();

export const uses24HourClock = () => !hour12;
