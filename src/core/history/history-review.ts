import { eq } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { ledgerEntries } from '@/core/database/schema';
import { listEffectiveEntries } from '@/core/ledger/reverse-entries';
import { requireFound } from '@/core/refusal';
import type { Report } from '@/core/reports/report';
import { findReport } from '@/core/reports/report-queries';

/**
 * Returns the report that the `earn` entry with `sequence` credited, or `null` when that review was
 * undone. A later review of the same report has its own entry.
 */
export async function findCreditedReport(
  context: Context,
  sequence: number,
): Promise<Report | null> {
  const [entry] = await context.db
    .select({ refId: ledgerEntries.refId })
    .from(ledgerEntries)
    .where(eq(ledgerEntries.sequence, sequence));
  const reportId = requireFound(entry?.refId ?? undefined);
  const effectiveEntries = await listEffectiveEntries(context, reportId);
  const isEffective = effectiveEntries.some((candidate) => candidate.sequence === sequence);
  return isEffective ? findReport(context, reportId) : null;
}
