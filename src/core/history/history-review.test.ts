import { approveReports, undoReviews } from '@/core/reports/review-commands';
import { createTestFamily } from '@test/test-family';

import { findCreditedReport } from './history-review';

describe('findCreditedReport', () => {
  it('returns the report only for the entry of its current review', async () => {
    const family = await createTestFamily();
    const reportId = await family.addReport(await family.addTask());
    await family.runCommand(approveReports, [reportId]);
    await family.runCommand(undoReviews, [reportId]);
    await family.runCommand(approveReports, [reportId]);
    const entries = await family.listEntries('earn');

    const reports = await Promise.all(
      entries.map(({ sequence }) => family.runQuery(findCreditedReport, sequence)),
    );

    expect(reports).toMatchObject([null, null, { id: reportId }]);
  });
});
