import Constants from "expo-constants";

/** The server that this build points at, or "". A phone can be given another when it joins. */
export const defaultServerUrl = Constants.expoConfig?.extra?.serverUrl ?? "";

export const canChooseServer = true;

/** The app's own scheme, with no path. */
export const TODAY_LINK = "petfeedinglog://";

export const linkPrefixes = [TODAY_LINK, defaultServerUrl].filter(Boolean);
