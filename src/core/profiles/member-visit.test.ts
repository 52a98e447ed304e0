import { undoReviews } from '@/core/reports/review-commands';
import { giveReward, withdrawRewardRequest } from '@/core/rewards/reward-requests';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { recordMemberVisit } from './member-visit';

let family: TestFamily;

beforeEach(async () => {
  family = await createTestFamily();
});

function recordVisit() {
  return recordMemberVisit(family.core, family.profileId);
}

it('reports the first visit of each day', async () => {
  expect(await recordVisit()).toMatchObject({ isFirstVisitToday: true });
  expect(await recordVisit()).toMatchObject({ isFirstVisitToday: false });

  await family.advanceTime({ days: 1 });

  expect(await recordVisit()).toMatchObject({ isFirstVisitToday: true });
});

it('reports an award and a longer streak once', async () => {
  await recordVisit();
  await family.addApprovedReport(await family.addTask({ valueMin: 20 }));

  expect(await recordVisit()).toMatchObject({ earnedMin: 20, previousStreakDayCount: 0 });
  expect(await recordVisit()).toMatchObject({ earnedMin: 0, previousStreakDayCount: 1 });
});

describe('with a reward request after the last visit', () => {
  let requestId: string;

  beforeEach(async () => {
    await recordVisit();
    await family.addMinutes({ bankMin: 45 });
    requestId = await family.addRewardRequest(await family.addReward({ costMin: 45 }));
  });

  it('reports its decision once', async () => {
    await family.runCommand(giveReward, requestId);

    expect((await recordVisit()).decidedRequests).toMatchObject([
      { id: requestId, status: 'given' },
    ]);
    expect((await recordVisit()).decidedRequests).toEqual([]);
  });

  it('does not report its withdrawal', async () => {
    await family.runCommand(withdrawRewardRequest, requestId);

    expect((await recordVisit()).decidedRequests).toEqual([]);
  });
});

it("reports only today's awards without an earlier visit", async () => {
  await family.addApprovedReport(await family.addTask({ valueMin: 20 }));
  await family.advanceTime({ days: 1 });
  await family.addApprovedReport(await family.addTask({ valueMin: 5 }));

  expect(await recordVisit()).toMatchObject({ earnedMin: 5 });
});

it('leaves out an award that was undone before the visit', async () => {
  await recordVisit();
  const reportId = await family.addApprovedReport(await family.addTask());

  await family.runCommand(undoReviews, [reportId]);

  expect(await recordVisit()).toMatchObject({ earnedMin: 0 });
});
