import type { Context } from '@/core/context';
import type { Core } from '@/core/core';
import { requireFamily } from '@/core/family/family-queries';
import { joinCaption } from '@/core/format/phrases';
import type { HistoryFilter } from '@/core/history/history-filter';
import { getHistoryPage, type HistoryRow } from '@/core/history/history-queries';
import {
  describeHistoryRow,
  formatRowMinutes,
  formatRowTime,
  TYPE_GROUP_LABELS,
} from '@/core/history/history-wording';
import { getInsights } from '@/core/history/insights';
import { RefusalError } from '@/core/refusal';
import type { ShareRequest } from '@/core/services/sharing';

import { type ExportSource, loadExportSource } from './export-source';
import { escapeHtml, getContentHeightPt, type PdfDocument, printDocument } from './pdf-document';
import { buildTables, TABLE_CSS, type TableRow } from './pdf-table';

/** iOS builds the whole PDF in memory. This many rows give about 60 pages. */
export const PDF_MAX_ROW_COUNT = 2000;

const HEADER_HEIGHT_PT = 140;

const HEADER_CSS = `
  header { min-height: ${HEADER_HEIGHT_PT}pt; color: var(--secondary); }
  h1 { font-size: 24pt; line-height: 32pt; }
  .brand { font-weight: 700; letter-spacing: 0.1em; text-transform: uppercase; }
  .totals { display: flex; margin: 10pt 0; padding: 10pt 14pt; border-radius: 12pt; background: var(--tint); }
  .totals p { flex: 1; }
  .totals b { display: block; color: var(--primary); font-size: 15pt; line-height: 20pt; }`;

function buildTableRow(row: HistoryRow, source: ExportSource): TableRow {
  const { title, detail } = describeHistoryRow(row);
  return {
    date: source.dateFormatter.formatDay(row.day, 'withYear'),
    time: formatRowTime(row, source.dateFormatter, source.timeZone) ?? '',
    profile: source.namesByProfileId.get(row.profileId) ?? '',
    activity: title,
    details: detail ?? '',
    minutes: formatRowMinutes(row),
  };
}

async function buildHeader(
  context: Context,
  filter: HistoryFilter,
  { range, rowCount, namesByProfileId, dateFormatter: { formatDay } }: ExportSource,
): Promise<string> {
  const { earnedMin, usedMin } = await getInsights(context, filter);
  const caption = joinCaption(
    (await requireFamily(context)).name,
    filter.profileId && namesByProfileId.get(filter.profileId),
    filter.typeGroup && TYPE_GROUP_LABELS[filter.typeGroup],
    `${formatDay(range.startDay, 'withYear')} to ${formatDay(range.endDay, 'withYear')}`,
  );
  return `<header>
    <p class="brand">Pocket Thyme</p>
    <h1>History</h1>
    <p>${escapeHtml(caption)}</p>
    <div class="totals">
      <p><b>${earnedMin} min</b>Earned from tasks</p>
      <p><b>${usedMin} min</b>Used on the timer</p>
      <p><b>${rowCount}</b>${rowCount === 1 ? 'Row' : 'Rows'}</p>
    </div>
  </header>`;
}

async function buildHistoryDocument(context: Context, filter: HistoryFilter): Promise<PdfDocument> {
  const source = await loadExportSource(context, filter);
  if (source.rowCount > PDF_MAX_ROW_COUNT) {
    throw new RefusalError({ code: 'pdfTooLong', maxRowCount: PDF_MAX_ROW_COUNT });
  }
  const { rows } = await getHistoryPage(context, filter, PDF_MAX_ROW_COUNT);
  const header = await buildHeader(context, filter, source);
  const tables = buildTables(
    rows.map((row) => buildTableRow(row, source)),
    { pageHeightPt: getContentHeightPt(context.services), firstPageOffsetPt: HEADER_HEIGHT_PT },
  );
  return {
    title: 'History',
    baseName: source.baseName,
    css: HEADER_CSS + TABLE_CSS,
    pages: tables.map((table, index) => (index === 0 ? header + table : table)),
  };
}

export async function createHistoryPdf(core: Core, filter: HistoryFilter): Promise<ShareRequest> {
  return printDocument(core.services, await core.runQuery(buildHistoryDocument, filter));
}
