import { execFileSync } from "node:child_process";
import { findProgram } from "../../scripts/lib/programs.js";

/** What the browser prints for a page, as the text of each sheet of paper. */
export async function printedPages(page, format = "A4") {
  const input = await page.pdf({ format });
  const text = execFileSync(findProgram("pdftotext"), ["-raw", "-", "-"], { input }).toString();
  return text
    .split("\f")
    .slice(0, -1)
    .map((sheet) => sheet.replace(/\s+/g, " "));
}
