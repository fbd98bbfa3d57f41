import { getCalendars } from "expo-localization";

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? "UTC";

export const uses24HourClock = () => getCalendars()[0].uses24hourClock ?? true;
