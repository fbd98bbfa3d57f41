import { getLocales } from "expo-localization";

/** The phone's language and region, as a tag such as "en-GB". */
export const deviceLocale = () => getLocales()[0].languageTag;
