import { escapeHtml } from './pdf-document';

/** `lineLength` is a low estimate of the characters that fit on one line of the column. */
const COLUMNS = [
  { key: 'date', label: 'Date', widthPercent: 14, lineLength: 13 },
  { key: 'time', label: 'Time', widthPercent: 11, lineLength: 9 },
  { key: 'profile', label: 'Profile', widthPercent: 14, lineLength: 10 },
  { key: 'activity', label: 'Activity', widthPercent: 27, lineLength: 22 },
  { key: 'details', label: 'Details', widthPercent: 25, lineLength: 22 },
  { key: 'minutes', label: 'Minutes', widthPercent: 9, lineLength: 7 },
] as const;

export type TableRow = Record<(typeof COLUMNS)[number]['key'], string>;

const LINE_HEIGHT_PT = 12;
/** A row's padding and border. */
const ROW_SPACING_PT = 7;
const HEADING_HEIGHT_PT = LINE_HEIGHT_PT + ROW_SPACING_PT;

export const TABLE_CSS = `
  th, td { padding: 3pt 6pt 3pt 0; border-bottom: 0.75pt solid var(--line);
    line-height: ${LINE_HEIGHT_PT}pt; text-align: left; vertical-align: top; }
  th { border-color: var(--primary); color: var(--primary); }
  td.time, td.details { color: var(--secondary); }
  td.activity, td.minutes { font-weight: 600; }
  .minutes { padding-right: 0; text-align: right; font-variant-numeric: tabular-nums; }`;

interface TableLayout {
  pageHeightPt: number;
  /** The height that other content takes above the first table. */
  firstPageOffsetPt: number;
}

function estimateRowHeightPt(row: TableRow): number {
  const lineCounts = COLUMNS.map(({ key, lineLength }) => Math.ceil(row[key].length / lineLength));
  return Math.max(...lineCounts) * LINE_HEIGHT_PT + ROW_SPACING_PT;
}

function paginateRows(rows: TableRow[], layout: TableLayout): TableRow[][] {
  let pageRows: TableRow[] = [];
  const pages = [pageRows];
  let usedHeightPt = layout.firstPageOffsetPt + HEADING_HEIGHT_PT;
  for (const row of rows) {
    const rowHeightPt = estimateRowHeightPt(row);
    if (usedHeightPt + rowHeightPt > layout.pageHeightPt) {
      pageRows = [];
      pages.push(pageRows);
      usedHeightPt = HEADING_HEIGHT_PT;
    }
    pageRows.push(row);
    usedHeightPt += rowHeightPt;
  }
  return pages;
}

function buildRow(row: TableRow): string {
  const cells = COLUMNS.map(({ key }) => `<td class="${key}">${escapeHtml(row[key])}</td>`);
  return `<tr>${cells.join('')}</tr>`;
}

/** Returns one table per page, because WebKit does not repeat a table's heading across pages. */
export function buildTables(rows: TableRow[], layout: TableLayout): string[] {
  const headings = COLUMNS.map(
    ({ key, label, widthPercent }) =>
      `<th class="${key}" style="width: ${widthPercent}%">${label}</th>`,
  );
  return paginateRows(rows, layout).map(
    (pageRows) => `<table>
      <thead><tr>${headings.join('')}</tr></thead>
      <tbody>${pageRows.map(buildRow).join('')}</tbody>
    </table>`,
  );
}
