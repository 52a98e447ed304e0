import { parse } from 'papaparse';

import { writeLedger } from '@/core/ledger/write-ledger';

import type { TestFamily } from './test-family';

/** Writes `rowCount` adjustments of 1 minute, with the reasons "Row 1", "Row 2" and so on. */
export function addHistoryRows(family: TestFamily, rowCount: number) {
  const entry = {
    profileId: family.profileId,
    type: 'adjust',
    bucket: 'bank',
    minutes: 1,
  } as const;
  const entries = Array.from({ length: rowCount }, (_, index) => ({
    ...entry,
    reason: `Row ${index + 1}`,
  }));
  return family.runCommand(writeLedger, entries);
}

/** Parses the exported CSV at `uri` into one object per row, keyed by the column headings. */
export function readCsvRecords(family: TestFamily, uri = '') {
  const text = family.services.files.readExport(uri).toString();
  return parse<Record<string, string>>(text, { header: true }).data;
}
