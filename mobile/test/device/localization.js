/** The phone's system settings. A test may change them. */
export const region = {};

export const resetRegion = () =>
  Object.assign(region, { timeZone: "Europe/London", uses24hourClock: true });

resetRegion();

export const getLocales = () => [{ languageTag: "en-GB", languageCode: "en" }];

export const getCalendars = () => [{ ...region }];
