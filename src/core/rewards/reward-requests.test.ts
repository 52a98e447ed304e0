import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { deleteReward } from './reward-commands';
import { listOpenRewardRequests } from './reward-queries';
import {
  declineReward,
  giveReward,
  undoRewardDecision,
  withdrawRewardRequest,
} from './reward-requests';

let family: TestFamily;
let rewardId: string;

// Each test starts with 50 minutes in the bank and a screen reward that costs 45.
beforeEach(async () => {
  family = await createTestFamily({ plan: 'premium' });
  await family.addMinutes({ bankMin: 50 });
  rewardId = await family.addReward({ name: 'Film night', costMin: 45, kind: 'screen' });
});

describe('requestReward', () => {
  it.each([
    { unallocatedMin: 0, bankMin: 5, reservedMin: 45 },
    { unallocatedMin: 30, bankMin: 35, reservedMin: 45 },
    { unallocatedMin: 60, bankMin: 50, reservedMin: 60 },
  ])(
    'uses $unallocatedMin unallocated minutes before the bank',
    async ({ unallocatedMin, ...expectedBalance }) => {
      await family.addMinutes({ reservedMin: unallocatedMin });

      await family.addRewardRequest(rewardId);

      expect(await family.getBalance()).toMatchObject(expectedBalance);
    },
  );

  it('refuses a second request for the same reward', async () => {
    await family.addRewardRequest(rewardId);

    const refusal = await catchRefusal(family.addRewardRequest(rewardId));

    expect(refusal).toEqual({ code: 'rewardAlreadyRequested' });
  });

  it('does not use the minutes that another request holds', async () => {
    await family.addRewardRequest(await family.addReward({ costMin: 45 }));

    const refusal = await catchRefusal(family.addRewardRequest(rewardId));

    expect(refusal).toEqual({ code: 'insufficientMinutes', bucket: 'bank', availableMin: 5 });
  });

  it('refuses a reward that is assigned to a sibling', async () => {
    await family.addReward({ id: rewardId, assignedProfileIds: [await family.addProfile()] });

    const refusal = await catchRefusal(family.addRewardRequest(rewardId));

    expect(refusal).toEqual({ code: 'rewardUnavailable' });
  });
});

it('returns the full cost to the bank on decline, including its unallocated part', async () => {
  await family.addMinutes({ reservedMin: 30 });

  await family.runCommand(declineReward, await family.addRewardRequest(rewardId));

  expect(await family.getBalance()).toMatchObject({ bankMin: 80, reservedMin: 0 });
});

describe('an open request', () => {
  let requestId: string;

  beforeEach(async () => {
    requestId = await family.addRewardRequest(rewardId);
  });

  it('spends the reserved minutes when given and adds nothing to today', async () => {
    await family.runCommand(giveReward, requestId);

    expect(await family.getBalance()).toMatchObject({ bankMin: 5, reservedMin: 0, todayMin: 0 });
  });

  it('writes one reserveSpend entry when Given is tapped twice', async () => {
    await family.addMinutes({ reservedMin: 45 });
    const tapGiven = () => catchRefusal(family.runCommand(giveReward, requestId));

    const refusals = await Promise.all([tapGiven(), tapGiven()]);

    expect(refusals).toEqual([null, { code: 'alreadyHandled' }]);
    expect(await family.listEntries('reserveSpend')).toHaveLength(1);
  });

  it('keeps its name and cost when the reward is edited', async () => {
    await family.addReward({ id: rewardId, name: 'Short film', costMin: 10 });

    await family.runCommand(giveReward, requestId);

    const entries = await family.listEntries('reserveSpend');
    expect(entries).toMatchObject([{ title: 'Film night', minutes: -45 }]);
  });

  it('returns its cost on decline after the reward is deleted', async () => {
    await family.runCommand(deleteReward, rewardId);

    await family.runCommand(declineReward, requestId);

    expect(await family.getBalance()).toMatchObject({ bankMin: 50, reservedMin: 0 });
  });

  it('is open and holds its cost again after each undone decision', async () => {
    for (const decideRequest of [giveReward, declineReward, giveReward]) {
      await family.runCommand(decideRequest, requestId);

      await family.runCommand(undoRewardDecision, requestId);

      expect(await family.runQuery(listOpenRewardRequests)).toMatchObject([{ id: requestId }]);
      expect(await family.getBalance()).toMatchObject({ bankMin: 5, reservedMin: 45 });
    }
  });

  it('is not reopened beside a newer request for the same reward', async () => {
    await family.addMinutes({ bankMin: 45 });
    await family.runCommand(giveReward, requestId);
    await family.addRewardRequest(rewardId);

    const refusal = await catchRefusal(family.runCommand(undoRewardDecision, requestId));

    expect(refusal).toEqual({ code: 'rewardAlreadyRequested' });
  });

  it("does not block a sibling's request for the same reward", async () => {
    const siblingId = await family.addProfile();
    await family.addMinutes({ bankMin: 45 }, siblingId);

    expect(await catchRefusal(family.addRewardRequest(rewardId, siblingId))).toBeNull();
  });

  it('has no decision to undo', async () => {
    const refusal = await catchRefusal(family.runCommand(undoRewardDecision, requestId));

    expect(refusal).toEqual({ code: 'alreadyHandled' });
  });

  it('stays declined when the refunded minutes are spent before the undo', async () => {
    await family.runCommand(declineReward, requestId);
    const laterId = await family.addRewardRequest(await family.addReward({ costMin: 20 }));

    const refusal = await catchRefusal(family.runCommand(undoRewardDecision, requestId));

    expect(refusal).toEqual({ code: 'minutesAlreadySpent', bucket: 'bank', availableMin: 30 });
    expect(await family.runQuery(listOpenRewardRequests)).toMatchObject([{ id: laterId }]);
  });
});

describe('withdrawRewardRequest', () => {
  it.each([0, 30, 45])('keeps %i unallocated minutes reserved', async (reservedMin) => {
    await family.addMinutes({ reservedMin });
    const requestId = await family.addRewardRequest(rewardId);

    await family.runCommand(withdrawRewardRequest, requestId);

    expect(await family.getBalance()).toMatchObject({ bankMin: 50, reservedMin });
  });

  it('cannot be undone as a decision', async () => {
    const requestId = await family.addRewardRequest(rewardId);
    await family.runCommand(withdrawRewardRequest, requestId);

    const refusal = await catchRefusal(family.runCommand(undoRewardDecision, requestId));

    expect(refusal).toEqual({ code: 'alreadyHandled' });
  });
});
