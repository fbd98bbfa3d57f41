import { html } from "./html";

/** The screen's tones as greys. Every mark also has a shape of its own, or a lane of its own. */
export const INKS = {
  fed: "#999",
  accent: "#aaa",
  primary: "#000",
  attention: "#555",
  error: "#000",
  outline: "#555",
  hairline: "#ddd",
};

// In a browser the report shares a page with the app, so every rule is scoped to it.
export const STYLES = html`<style>
  @page {
    margin: 13mm;
  }
  .report {
    color: #000;
    font:
      8.5pt/1.3 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  .report h1 {
    margin: 0;
    font-size: 16pt;
  }
  .report h2 {
    margin: 9pt 0 3pt;
    border-bottom: 0.5pt solid #000;
    font-size: 10pt;
    break-after: avoid;
  }
  .report p {
    margin: 0;
  }
  .report svg {
    display: block;
    width: 100%;
  }
  .report .lead {
    margin-top: 4pt;
    font-size: 10.5pt;
  }
  .report .line {
    display: flex;
    gap: 8pt;
    align-items: flex-end;
    margin-top: 4pt;
    break-inside: avoid;
  }
  .report .line > :first-child {
    flex: 0 0 34%;
  }
  .report .line > :last-child {
    flex: 1;
    min-width: 0;
  }
  .report .chart {
    border-bottom: 0.5pt solid #bbb;
  }
  .report .ends {
    display: flex;
    justify-content: space-between;
  }
  .report .grid {
    margin-top: 4pt;
    break-inside: avoid;
  }
  .report .grid .line {
    margin: 0;
    align-items: center;
  }
  .report .key {
    display: inline-block;
    margin-right: 9pt;
    white-space: nowrap;
  }
  .report .key svg {
    display: inline;
    width: 8pt;
    height: 8pt;
    vertical-align: -1pt;
  }
  .report .dated {
    display: flex;
    gap: 6pt;
    break-inside: avoid;
  }
  .report .dated > :first-child {
    color: #444;
    flex: 0 0 56pt;
  }
  .report .columns .dated > :first-child,
  .report .narrow-columns .dated > :first-child {
    flex: none;
  }
  .report .columns {
    columns: 2;
    column-gap: 14pt;
  }
  .report .narrow-columns {
    columns: 4;
    margin-top: 3pt;
  }
  .report footer {
    margin-top: 8pt;
    font-size: 7.5pt;
  }
</style>`;
