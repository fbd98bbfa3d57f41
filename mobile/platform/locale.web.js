/** The browser's language and region, as a tag such as "en-GB". */
export function deviceLocale() {
  try {
    return Intl.getCanonicalLocales(navigator.language)[0];
  } catch {
    // Some browsers pass on the system's setting as it is, such as "C", on which Intl throws.
    return "en";
  }
}
