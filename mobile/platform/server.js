import Constants from "expo-constants";

/** The server that this build points at, or "". A phone can be given another when it joins. */
export const defaultServerUrl = Constants.expoConfig?.extra?.serverUrl ?? "";

export const canChooseServer = true;

export const linkPrefixes = ["petfeedinglog://", defaultServerUrl].filter(Boolean);
