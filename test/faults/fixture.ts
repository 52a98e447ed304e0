import { saveEntitlement } from '@/core/billing/entitlement';
import { updateSettings } from '@/core/family/family-commands';
import { transferMinutes } from '@/core/ledger/transfers';
import { pauseTimer, startTimer } from '@/core/timer/timer-commands';
import { createTestFamily, type TestFamily } from '@test/test-family';

export const FIXTURE_DAY = '2027-01-04';

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

/**
 * A Premium family at 23:55, with a pending report, an open reward request and a transfer. Its
 * rollover confirms a renewal, refunds the sibling's paused timer, expires, carries and grants.
 */
export async function createFixture() {
  const family = await createTestFamily({ plan: 'premium' });
  const { services, runCommand } = family;
  services.clock.setTime(`${FIXTURE_DAY}T23:55:00Z`);
  await runCommand(saveEntitlement, {
    ...(await services.billing.getEntitlement()),
    expiresAt: Date.parse(`${FIXTURE_DAY}T23:59:00Z`),
  });
  await runCommand(updateSettings, { straightToToday: true, timerWarningAlert: true });

  const siblingId = await family.addProfile();
  await family.addMinutes({ todayMin: 30 }, siblingId);
  await runCommand(startTimer, siblingId, 20);
  await runCommand(pauseTimer, siblingId);

  await family.setDefaultRules({ allowanceMin: 30, carryMode: 'capped', carryCapMin: 10 });
  await family.addMinutes({ todayMin: 40, bankMin: 200 });
  return addScenarioRows(family, siblingId);
}

/** Adds a transfer, a pending report and a reward request for `family.profileId`. */
export async function addScenarioRows(family: TestFamily, siblingId: string) {
  const { profileId, services, runCommand } = family;
  const transferId = 'transfer';
  await runCommand(transferMinutes, { refId: transferId, profileId, type: 'toToday', minutes: 5 });

  const taskId = await family.addTask({ dailyLimit: 3 });
  const reportId = await family.addReport(taskId, { photoUri: services.photos.addPhoto() });
  const rewardId = await family.addReward();
  const requestId = await family.addRewardRequest(rewardId);

  return { family, profileId, siblingId, transferId, taskId, reportId, rewardId, requestId };
}
