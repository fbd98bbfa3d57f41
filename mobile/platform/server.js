import Constants from "expo-constants";

/** The server that this build points at, or "". A phone can be given another when it joins. */
export const defaultServerUrl = Constants.expoConfig?.extra?.serverUrl ?? "";

export const canChooseServer = true;

/** Both systems refuse plain HTTP, unless the app was built with ALLOW_HTTP=1. */
export const canReach = (serverUrl) =>
  !serverUrl.startsWith("http://") || Constants.expoConfig?.extra?.allowsHttp === true;

/** The app's own scheme, with no path. */
export const TODAY_LINK = "petfeedinglog://";

export const feedLinkOf = (petId) => `${TODAY_LINK}feed/${petId}`;

export const linkPrefixes = [TODAY_LINK, defaultServerUrl].filter(Boolean);
