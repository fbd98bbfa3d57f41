/** The phone app keeps its tokens in the keychain, which nothing clears by itself. */
export async function staySignedIn() {}
