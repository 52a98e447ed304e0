import type { CommandContext } from '@/core/context';
import { requireFamily } from '@/core/family/family-queries';
import { getBalance } from '@/core/ledger/balances';
import { buildTransfer } from '@/core/ledger/ledger-entry';
import { listEffectiveEntries, reverseEntries } from '@/core/ledger/reverse-entries';
import { writeLedger } from '@/core/ledger/write-ledger';
import { requireUsableProfile } from '@/core/profiles/profile-queries';
import { getTodayRules } from '@/core/rules/rule-config';
import { calculateFitMin } from '@/core/rules/rule-set';
import { createWholeNumberSchema, parseInput } from '@/core/validation';

import { getFullValueMin, type Report, type ReportStatus } from './report';
import { updateReport } from './report-commands';
import { requireBelowDailyLimit, requireReport } from './report-queries';
import { commentSchema, retryCommentSchema } from './report-schema';

export interface Award {
  awardedMin: number;
  /** The part of `awardedMin` that moved on from the bank to today. */
  toTodayMin: number;
}

export interface PartialApproval {
  reportId: string;
  awardedMin: number;
  comment: string;
}

async function requireReviewableReport(
  context: CommandContext,
  reportId: string,
  statuses: ReportStatus[],
): Promise<Report> {
  const report = await requireReport(context, reportId, statuses);
  await requireUsableProfile(context, report.profileId);
  return report;
}

async function getStraightToTodayMin(
  context: CommandContext,
  profileId: string,
  awardedMin: number,
): Promise<number> {
  if (!(await requireFamily(context)).straightToToday) {
    return 0;
  }
  const { todayMin } = await getBalance(context, profileId);
  return Math.min(awardedMin, calculateFitMin(todayMin, await getTodayRules(context, profileId)));
}

async function awardReport(
  context: CommandContext,
  report: Report,
  awardedMin: number,
  parentComment: string | null,
): Promise<Award> {
  const status = awardedMin === getFullValueMin(report) ? 'approved' : 'partial';
  await updateReport(context, report, {
    status,
    awardedMin,
    parentComment,
    reviewedAt: context.now,
  });

  const toTodayMin = await getStraightToTodayMin(context, report.profileId, awardedMin);
  const origin = { profileId: report.profileId, refId: report.id };
  await writeLedger(context, [
    {
      ...origin,
      type: 'earn',
      bucket: 'bank',
      minutes: awardedMin,
      title: report.title,
      icon: report.icon,
      day: report.day,
    },
    ...buildTransfer({ ...origin, type: 'toToday', minutes: toTodayMin }),
  ]);
  return { awardedMin, toTodayMin };
}

/** Approves each report in full and returns the sum of the awards. */
export async function approveReports(context: CommandContext, reportIds: string[]): Promise<Award> {
  const total = { awardedMin: 0, toTodayMin: 0 };
  for (const reportId of reportIds) {
    const report = await requireReviewableReport(context, reportId, ['pending']);
    const award = await awardReport(context, report, getFullValueMin(report), null);
    total.awardedMin += award.awardedMin;
    total.toTodayMin += award.toTodayMin;
  }
  return total;
}

export async function approveReportPartially(
  context: CommandContext,
  input: PartialApproval,
): Promise<Award> {
  const report = await requireReviewableReport(context, input.reportId, ['pending']);
  const awardSchema = createWholeNumberSchema({ min: 0, max: getFullValueMin(report) });
  const comment = parseInput(commentSchema, input.comment);
  return awardReport(context, report, parseInput(awardSchema, input.awardedMin), comment || null);
}

export async function requestRetry(
  context: CommandContext,
  reportId: string,
  comment: string,
): Promise<void> {
  const parentComment = parseInput(retryCommentSchema, comment);
  const report = await requireReviewableReport(context, reportId, ['pending']);
  await updateReport(context, report, {
    status: 'retry',
    awardedMin: 0,
    parentComment,
    reviewedAt: context.now,
  });
}

/** Makes each report pending again and takes back its award, with any linked transfer to today. */
export async function undoReviews(context: CommandContext, reportIds: string[]): Promise<void> {
  for (const reportId of reportIds) {
    const report = await requireReviewableReport(context, reportId, [
      'approved',
      'partial',
      'retry',
    ]);
    if (report.status === 'retry') {
      await requireBelowDailyLimit(context, report);
    }
    await reverseEntries(context, await listEffectiveEntries(context, reportId));
    await updateReport(context, report, {
      status: 'pending',
      awardedMin: null,
      parentComment: report.retryComment,
      reviewedAt: null,
    });
  }
}
