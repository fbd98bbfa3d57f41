/** Safari reads the file only after the person has agreed to the download. */
const KEPT_MS = 60_000;

/** Downloads the file: on the web, expo-sharing can pass on nothing but an address. */
export async function shareCsv(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: "text/csv;charset=utf-8" }));
  Object.assign(document.createElement("a"), { href, download: `${name}.csv` }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
}

const IN_PLACE_OF_THE_APP = `<style>
  #printout { display: none; }
  @media print {
    html, body { height: auto; overflow: visible; background: none; }
    body > * { display: none !important; }
    body > #printout { display: block !important; }
  }
</style>`;

const removePrintout = () => document.getElementById("printout")?.remove();

/** Makes the page print as this HTML, until the person next does something in the app. */
function setPrintout(html) {
  removePrintout();
  const innerHTML = IN_PLACE_OF_THE_APP + html;
  document.body.append(Object.assign(document.createElement("div"), { id: "printout", innerHTML }));
  // Not on `afterprint`: phones draw the page again whenever a print option changes.
  for (const type of ["pointerdown", "keydown"]) {
    window.addEventListener(type, removePrintout, { once: true, capture: true });
  }
}

/** Opens the browser's print dialog, which can also save a PDF. It names that after the title. */
export async function shareReport(name, html) {
  const { title } = document;
  setPrintout(html);
  document.title = name;
  window.print();
  document.title = title;
}

/** Has the browser's own Print command print `getHtml()`. Returns the function that ends this. */
export function onPrintCommand(getHtml) {
  const prepare = () => setPrintout(getHtml());
  window.addEventListener("beforeprint", prepare);
  return () => {
    window.removeEventListener("beforeprint", prepare);
    removePrintout();
  };
}
