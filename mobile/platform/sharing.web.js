/** Safari reads the file only after the person has agreed to the download. */
const KEPT_MS = 60_000;

/** Downloads the file: on the web, expo-sharing can pass on nothing but an address. */
export async function shareCsv(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: "text/csv;charset=utf-8" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
}
