import { formatTaskValue } from '@/core/format/quantities';
import type { Task } from '@/core/tasks/task';
import type { Weekday } from '@/core/time/day';

import { escapeHtml } from './pdf-document';

export interface TaskChart {
  title: string;
  profileId: string;
  /** The profile's colour as CSS values. */
  tint: { background: string; foreground: string };
  groups: { label: string; items: Task[] }[];
  /** Base64 PNG images by profile or task id. A missing image is left out. */
  imagesById: Map<string, string>;
}

interface WeekdayColumn {
  weekday: Weekday;
  label: string;
}

const HEADER_HEIGHT_PT = 84;
const WEEKDAY_ROW_HEIGHT_PT = 30;
const GROUP_ROW_HEIGHT_PT = 20;
/** A short list is filled up to this length with rows to write in by hand. */
const MIN_ROW_COUNT = 9;
const MAX_LARGE_TITLE_LENGTH = 20;

export const CHART_CSS = `
  header { display: flex; align-items: center; gap: 12pt; height: ${HEADER_HEIGHT_PT}pt;
    padding: 0 18pt 0 12pt; border-radius: 20pt; background: var(--tint); color: var(--secondary); }
  header img { width: 66pt; }
  header div { flex: 1; }
  h1 { max-height: 57pt; overflow: hidden; font-size: 25pt; line-height: 28pt; }
  h1.long { font-size: 16pt; line-height: 19pt; }
  .date { width: 120pt; padding-top: 18pt; border-bottom: 1pt solid; }
  th, td { padding: 0; }
  thead th { height: ${WEEKDAY_ROW_HEIGHT_PT}pt; color: var(--primary); font-size: 10.5pt; white-space: nowrap; }
  thead th:first-child { width: 53%; }
  .group { padding-left: 8pt; border-radius: 7pt; background: var(--tint); color: var(--primary);
    line-height: ${GROUP_ROW_HEIGHT_PT}pt; font-weight: 700; letter-spacing: 0.1em; text-transform: uppercase; }
  .row + .row td { border-top: 0.75pt solid var(--line); }
  .task { display: flex; align-items: center; gap: 8pt; height: var(--row-height); padding-right: 6pt; }
  .task img { height: 78%; max-height: 38pt; }
  .task b { flex: 1; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: var(--line-count);
    overflow: hidden; font-size: var(--title-size); line-height: 1.2; }
  .task span { color: var(--secondary); white-space: nowrap; }
  .circle { width: 22pt; height: 22pt; margin: auto; border: 1.25pt solid var(--primary); border-radius: 50%; }
  .unscheduled { width: 8pt; margin: auto; border-top: 1.5pt solid var(--line); }`;

function buildImage(base64Png: string | undefined): string {
  return base64Png ? `<img alt="" src="data:image/png;base64,${escapeHtml(base64Png)}">` : '';
}

function buildRow(content: string, isScheduledByColumn: boolean[]): string {
  const cells = isScheduledByColumn.map(
    (isScheduled) => `<td><div class="${isScheduled ? 'circle' : 'unscheduled'}"></div></td>`,
  );
  return `<tr class="row"><td><div class="task">${content}</div></td>${cells.join('')}</tr>`;
}

function buildTaskRow(task: Task, chart: TaskChart, columns: WeekdayColumn[]): string {
  const image = buildImage(chart.imagesById.get(task.id));
  const value = formatTaskValue(task);
  return buildRow(
    `${image}<b>${escapeHtml(task.title)}</b><span>${value}</span>`,
    columns.map(({ weekday }) => task.weekdays.includes(weekday)),
  );
}

function buildRowGroups(
  chart: TaskChart,
  columns: WeekdayColumn[],
): { label: string; rows: string[] }[] {
  const groups = chart.groups.map(({ label, items }) => ({
    label,
    rows: items.map((task) => buildTaskRow(task, chart, columns)),
  }));
  const blankRowCount = MIN_ROW_COUNT - groups.flatMap(({ rows }) => rows).length;
  if (blankRowCount <= 0) {
    return groups;
  }
  const blankRow = buildRow(
    '',
    columns.map(() => true),
  );
  return [...groups, { label: 'My own ideas', rows: Array<string>(blankRowCount).fill(blankRow) }];
}

/** A high row has room for three lines of large text, and a low one for two lines of small text. */
function buildRowVariables(rowHeightPt: number): string {
  const [titleSizePt, lineCount] = rowHeightPt >= 46 ? [12, 3] : [10, 2];
  return `--row-height: ${rowHeightPt}pt; --title-size: ${titleSizePt}pt; --line-count: ${lineCount}`;
}

/** Divides `heightPt` among the rows, so that the chart fills exactly one page. */
export function buildChartPage(
  chart: TaskChart,
  columns: WeekdayColumn[],
  heightPt: number,
): string {
  const groups = buildRowGroups(chart, columns);
  const fixedHeightPt =
    HEADER_HEIGHT_PT + WEEKDAY_ROW_HEIGHT_PT + groups.length * GROUP_ROW_HEIGHT_PT;
  const rowCount = groups.flatMap(({ rows }) => rows).length;
  // One point of each row is left for its border.
  const rowHeightPt = Math.floor((heightPt - fixedHeightPt) / rowCount) - 1;
  const headings = columns.map(({ label }) => `<th>${escapeHtml(label)}</th>`);
  const bodies = groups.map(
    ({ label, rows }) => `<tbody>
      <tr><td colspan="${columns.length + 1}"><p class="group">${escapeHtml(label)}</p></td></tr>
      ${rows.join('')}
    </tbody>`,
  );

  return `<div style="--primary: ${chart.tint.foreground}; --tint: ${chart.tint.background}">
    <header>
      ${buildImage(chart.imagesById.get(chart.profileId))}
      <div>
        <h1 class="${chart.title.length > MAX_LARGE_TITLE_LENGTH ? 'long' : ''}">${escapeHtml(chart.title)}</h1>
        <p>Colour the circle when you finish a task.</p>
      </div>
      <p class="date">Week of</p>
    </header>
    <table style="${buildRowVariables(rowHeightPt)}">
      <thead><tr><th></th>${headings.join('')}</tr></thead>
      ${bodies.join('')}
    </table>
  </div>`;
}
