import { judgeRows } from "@pet-feeding-log/rules/history/rows";
import { formatZone } from "@/utils/format";
import { t } from "@/utils/translate";
import { toPaths } from "../charts";
import { nameRow } from "../describeRow";
import { chartsOf, describeLead, listChanges, listWeights } from "../findings";
import { dayOfMonth, rowsOf, shapesOf, toMonths } from "../grid";
import { MARKS } from "../marks";
import {
  describeFigure,
  describeMealsFed,
  figuresOf,
  formatAs,
  formatShortDate,
  formatSpan,
} from "../wording";
import { html } from "./html";
import { INKS, STYLES } from "./styles";

// The summary on paper. Sizes are in the units of each drawing, which is stretched to its column.

const CHART_WIDTH = 440;
const LANE_HEIGHTS = { tall: 44, short: 9 };
const GRID_COLUMNS = 31;
const GRID_ROW_HEIGHT = 14;
const MARK = { width: 10, height: 10 };

const draw = (shapes, { width, height }) =>
  html`<svg viewBox="0 0 ${width} ${height}" aria-hidden="true">
    ${Object.entries(toPaths(shapes)).map(([tone, path]) => html`<path d="${path}" fill="${INKS[tone]}" fill-rule="evenodd" />`)}
  </svg>`;

/** Words on the left and a drawing on the right, so that all drawings share one axis of days. */
const line = (words, drawing) =>
  html`<div class="line">
    <div>${words}</div>
    <div>${drawing}</div>
  </div>`;

const section = (title, body) =>
  html`<section>
    <h2>${title}</h2>
    ${body}
  </section>`;

/** Each item is `{ date, text }`. */
const datedList = (items, impliedYear) =>
  items.map(
    ({ date, text }) =>
      html`<p class="dated">
        <span>${formatShortDate(date, impliedYear)}</span> <span>${text}</span>
      </p>`,
  );

function laneHtml({ title, figure, detail, isTall, draw: shapesIn }, span) {
  const words = [html`<p><b>${title}</b> ${figure}</p>`, html`<p>${detail}</p>`];
  if (!shapesIn) return words;
  const size = { width: CHART_WIDTH, height: isTall ? LANE_HEIGHTS.tall : LANE_HEIGHTS.short };
  return line(words, html`<div class="chart">${draw(shapesIn({ span, ...size }), size)}</div>`);
}

function chartHtml({ key, title, hint, lanes }, summary, impliedYear) {
  const { span } = summary;
  const ends = [span.from, span.to].map(
    (date) => html`<span>${formatShortDate(date, impliedYear)}</span> `,
  );
  return section(title, [
    lanes.map((lane) => laneHtml(lane, span)),
    lanes.at(-1).draw && line(null, html`<p class="ends">${ends}</p>`),
    html`<p>${hint}</p>`,
    key === "weight" &&
      html`<div class="narrow-columns">${datedList(listWeights(summary), impliedYear)}</div>`,
  ]);
}

/** Up to 31 days side by side, with a line of marks for each meal. */
function gridHtml(days, rows, { firstColumn, columns }) {
  const cell = { width: CHART_WIDTH / columns, height: GRID_ROW_HEIGHT };
  const size = { width: CHART_WIDTH, height: GRID_ROW_HEIGHT };
  const numbers = days.map(
    (day, column) =>
      html`<text x="${(firstColumn + column + 0.5) * cell.width}" y="11">${dayOfMonth(day)}</text>`,
  );
  const ruler = html`<svg
    viewBox="0 0 ${size.width} ${size.height}"
    font-size="8"
    text-anchor="middle"
  >
    ${numbers}
  </svg>`;
  const months = [...new Set(days.map(({ date }) => formatAs("month", date)))].join(" – ");
  const marksOf = (row) =>
    draw(shapesOf({ days, rows: [row], firstColumn, cell, mark: MARK }), size);
  const lines = rows
    .filter((row) => days.some(row.markOn))
    .map((row) => line(row.label, marksOf(row)));
  return html`<div class="grid">${line(html`<b>${months}</b>`, ruler)}${lines}</div>`;
}

function mealsHtml(summary) {
  const { days, totals } = summary;
  const rows = rowsOf(summary);
  const box = { x: 0, y: 0, ...MARK };
  const key = figuresOf(totals).map(
    (figure) =>
      html`<span class="key"
        >${draw([{ ...MARKS[figure.mark], box }], MARK)} ${describeFigure(figure)}</span
      > `,
  );
  const grids =
    days.length <= GRID_COLUMNS
      ? gridHtml(days, rows, { firstColumn: 0, columns: days.length })
      : toMonths(days).map((month) =>
          gridHtml(month, rows, { firstColumn: dayOfMonth(month[0]) - 1, columns: GRID_COLUMNS }),
        );
  return section(describeMealsFed(totals), [html`<p>${key}</p>`, grids]);
}

function notesHtml({ notes, scene }, impliedYear) {
  const items = judgeRows(notes, scene).map((row) => {
    const label = nameRow(row, row.date);
    return { date: row.date, text: t("history.labelled", { label, value: row.entry.note }) };
  });
  const list = html`<div class="columns">${datedList(items, impliedYear)}</div>`;
  return section(t("history.summary.notes"), list);
}

/** One pet's summary as HTML for a printer: black and white, and one page for a usual month. */
export function toReportHtml(summary) {
  const { pet, span, changes, foods, notes, scene } = summary;
  const { calendar, now, isWhole } = scene;
  // Paper outlives the year, so a date leaves its year out only if the heading has no other.
  const impliedYear =
    span.from.slice(0, 4) === span.to.slice(0, 4) ? span.to.slice(0, 4) : undefined;
  const footnotes = [
    t("history.summary.missedMeans"),
    foods.length > 0 && t("history.report.amountsMean"),
    t("history.report.made", {
      date: formatShortDate(calendar.dateOf(now)),
      zone: formatZone(calendar.zoneAt(now)),
    }),
  ];
  return String(
    html`${STYLES}
      <article class="report">
        <h1>${t("history.report.title", { pet: pet.name })}</h1>
        <p>${formatSpan(span)}</p>
        ${!isWhole && html`<p class="lead"><b>${t("history.report.incomplete")}</b></p>`}
        <p class="lead">${describeLead(summary, impliedYear)}</p>
        ${changes.length > 0 && section(t("history.changes.title"), datedList(listChanges(summary), impliedYear))}
        ${mealsHtml(summary)}
        ${chartsOf(summary, impliedYear).map((chart) => chartHtml(chart, summary, impliedYear))}
        ${notes.length > 0 && notesHtml(summary, impliedYear)}
        <footer>${footnotes.filter(Boolean).join(" ")}</footer>
      </article>`,
  );
}
