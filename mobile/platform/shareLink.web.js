/** Many desktop browsers have no share sheet, and none has one over plain HTTP. */
export async function shareLink({ message, url }) {
  if (!navigator.share) return false;
  try {
    await navigator.share({ text: message, url });
    return true;
  } catch (error) {
    // Closing the sheet is an answer too.
    return error.name === "AbortError";
  }
}
