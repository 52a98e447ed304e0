import { updateSettings } from '@/core/family/family-commands';
import { undoReviews } from '@/core/reports/review-commands';
import type { CarryMode } from '@/core/rules/rule-set';
import { catchRefusal } from '@test/refusals';
import { createTestFamily } from '@test/test-family';

describe('undoReviews on the day after a transfer to today', () => {
  async function approveYesterday(carryMode: CarryMode) {
    const family = await createTestFamily();
    await family.runCommand(updateSettings, { straightToToday: true });
    await family.setDefaultRules({ allowanceMin: 30, carryMode });
    const reportId = await family.addApprovedReport(await family.addTask());
    await family.advanceTime({ days: 1 });
    return { family, reportId };
  }

  it('refuses when minutes have expired since', async () => {
    const { family, reportId } = await approveYesterday('none');

    expect(await catchRefusal(family.runCommand(undoReviews, [reportId]))).toEqual({
      code: 'minutesExpired',
    });
  });

  it('debits the minutes that were carried over', async () => {
    const { family, reportId } = await approveYesterday('all');

    await family.runCommand(undoReviews, [reportId]);

    expect(await family.getBalance()).toMatchObject({ todayMin: 30, bankMin: 0 });
  });
});
