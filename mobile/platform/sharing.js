import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { regionCode } from "./region";

// Paper sizes and margins are in points.
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const LETTER_REGIONS = ["US", "CA", "MX", "PH", "CL", "CO", "VE", "PR"];

/** Only iOS reads these. Android takes its margins from the report's `@page` rule. */
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** The file stays until the next export, because the app that receives it may read it late. */
function newExportFile(name) {
  const folder = new Directory(Paths.cache, "export");
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name);
}

export async function shareCsv(name, text) {
  const file = newExportFile(`${name}.csv`);
  // As bytes, so that no native string conversion can drop the byte-order mark.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}

/** Opens the share sheet on a PDF of some HTML, which has no `<html>` or `<body>` of its own. */
export async function shareReport(name, html) {
  const { uri } = await printToFileAsync({
    html: `<!doctype html><meta charset="utf-8">${html}`,
    ...(LETTER_REGIONS.includes(regionCode()) ? LETTER : A4),
    margins: MARGINS,
    // Android would otherwise enlarge the text by the phone's font setting.
    textZoom: 100,
  });
  const file = newExportFile(`${name}.pdf`);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}

/** Only a browser has a Print command of its own. */
export const onPrintCommand = () => undefined;
