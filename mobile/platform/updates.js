/** Phones are updated by their app store. */
export async function watchForUpdates() {}
