/** On a phone, all the code is in one bundle. */
export async function loadSharedCode() {}
