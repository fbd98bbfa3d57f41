import { getCalendars, getLocales } from "expo-localization";

/** The day on which weeks start here, Monday being 1. The library counts from Sunday as 1. */
export const firstWeekday = () => (getCalendars()[0].firstWeekday ?? 2) - 1 || 7;

/** The country that the phone is set to, such as "GB", if it is set to one. */
export const regionCode = () => getLocales()[0].regionCode;
