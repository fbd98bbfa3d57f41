/** The web app talks only to the server that served it. */
export const defaultServerUrl = window.location.origin;

export const canChooseServer = false;

export const canReach = () => true;

export const linkPrefixes = [defaultServerUrl];
