import { archiveProfile } from '@/core/profiles/profile-commands';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { approveReportPartially } from './review-commands';
import { countPendingReviews, getReviewQueue } from './review-queue';

let family: TestFamily;
let siblingId: string;

// The second profile, Theo, has a pending report and an open reward request.
beforeEach(async () => {
  family = await createTestFamily({ plan: 'premium' });
  siblingId = await family.addProfile();
  await family.addReport(await family.addTask(), { profileId: siblingId });
  await family.addMinutes({ bankMin: 45 }, siblingId);
  await family.addRewardRequest(await family.addReward({ costMin: 45 }), siblingId);
});

it('lists what is not yet reviewed, oldest first', async () => {
  await family.addReport(await family.addTask());
  await family.addApprovedReport(await family.addTask());

  const queue = await family.runQuery(getReviewQueue);

  expect(queue.reports.map(({ profile }) => profile.name)).toEqual(['Theo', 'Maya']);
  expect(countPendingReviews(queue)).toBe(3);
});

it('only counts the items of a read-only profile', async () => {
  await family.setPlan('free');

  const queue = await family.runQuery(getReviewQueue);

  expect(queue).toEqual({
    reports: [],
    rewardRequests: [],
    unawardedReports: [],
    readOnlyCount: 2,
  });
});

it('leaves out the items of an archived profile', async () => {
  await family.runCommand(archiveProfile, siblingId);

  const queue = await family.runQuery(getReviewQueue);

  expect(queue).toEqual({
    reports: [],
    rewardRequests: [],
    unawardedReports: [],
    readOnlyCount: 0,
  });
});

it.each([
  { awardedMin: 0, elapsedDayCount: 7, expectedCount: 1 },
  { awardedMin: 0, elapsedDayCount: 8, expectedCount: 0 },
  { awardedMin: 1, elapsedDayCount: 0, expectedCount: 0 },
])(
  'lists $expectedCount unawarded reports $elapsedDayCount days after an award of $awardedMin',
  async ({ awardedMin, elapsedDayCount, expectedCount }) => {
    const reportId = await family.addReport(await family.addTask());
    await family.runCommand(approveReportPartially, { reportId, awardedMin, comment: '' });

    await family.advanceTime({ days: elapsedDayCount });

    expect((await family.runQuery(getReviewQueue)).unawardedReports).toHaveLength(expectedCount);
  },
);
