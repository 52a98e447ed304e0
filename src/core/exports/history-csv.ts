import { strToU8 } from 'fflate';
import { unparse } from 'papaparse';

import type { Core } from '@/core/core';
import { GROUPS_BY_TYPE, type HistoryFilter } from '@/core/history/history-filter';
import { getHistoryPage, type HistoryRow } from '@/core/history/history-queries';
import {
  describeHistoryRow,
  describeRowBuckets,
  formatRowTime,
  TYPE_GROUP_LABELS,
} from '@/core/history/history-wording';
import { type Refusal, refuseOnFailure } from '@/core/refusal';
import type { WritableFile } from '@/core/services/files';
import type { ShareRequest } from '@/core/services/sharing';

import { type ExportSource, loadExportSource } from './export-source';

export const CSV_PAGE_SIZE = 2000;

const HEADER = ['Date', 'Time', 'Profile', 'Type', 'Activity', 'Details', 'Balance', 'Minutes'];
// Without the byte order mark, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern does not match a text that has several lines.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const NEWLINE = '\r\n';
const WRITE_REFUSAL: Refusal = { code: 'fileWriteFailed' };

type CsvRecord = (string | number | null | undefined)[];

interface CsvOptions {
  /** Receives the written part of the rows, from 0 to 1, before each page after the first. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

function buildRecord(row: HistoryRow, source: ExportSource): CsvRecord {
  const { title, detail } = describeHistoryRow(row);
  return [
    row.day,
    formatRowTime(row, source.dateFormatter, source.timeZone),
    source.namesByProfileId.get(row.profileId),
    TYPE_GROUP_LABELS[GROUPS_BY_TYPE[row.type]],
    title,
    detail,
    describeRowBuckets(row),
    row.minutes,
  ];
}

function formatRecords(records: CsvRecord[]): string {
  return unparse(records, { escapeFormulae: FORMULA_PATTERN, newline: NEWLINE });
}

function appendText(file: WritableFile, text: string): Promise<void> {
  return refuseOnFailure(file.write(strToU8(text)), WRITE_REFUSAL);
}

/** Writes the History rows of `filter` page by page. Resolves to `null` when `signal` aborts it. */
export async function createHistoryCsv(
  { services, runQuery }: Core,
  filter: HistoryFilter,
  { onProgress, signal }: CsvOptions = {},
): Promise<ShareRequest | null> {
  const source = await runQuery(loadExportSource, filter);
  const fileName = `${source.baseName}.csv`;
  const file = await refuseOnFailure(services.files.createExportFile(fileName), WRITE_REFUSAL);

  try {
    await appendText(file, BYTE_ORDER_MARK + formatRecords([HEADER]));
    let page = await runQuery(getHistoryPage, filter, CSV_PAGE_SIZE);
    for (let pageCount = 1; page.rows.length > 0; pageCount += 1) {
      const records = page.rows.map((row) => buildRecord(row, source));
      await appendText(file, NEWLINE + formatRecords(records));
      if (!page.nextCursor || signal?.aborted) {
        break;
      }
      onProgress?.((pageCount * CSV_PAGE_SIZE) / source.rowCount);
      page = await runQuery(getHistoryPage, filter, CSV_PAGE_SIZE, page.nextCursor);
    }
  } finally {
    await refuseOnFailure(file.close(), WRITE_REFUSAL);
  }
  return signal?.aborted ? null : { uri: file.uri, mimeType: 'text/csv', dialogTitle: 'History' };
}
