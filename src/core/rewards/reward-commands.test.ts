import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { deleteReward, setRewardGoal } from './reward-commands';
import { getMemberRewards, listRewards } from './reward-queries';

const LIMIT_REFUSAL = { code: 'premiumRequired', feature: 'customRewards' };

let family: TestFamily;
let rewardId: string;

beforeEach(async () => {
  family = await createTestFamily();
  rewardId = await family.addReward({ costMin: 45 });
});

describe('the Free limit of one custom reward', () => {
  it('refuses a second', async () => {
    expect(await catchRefusal(family.addReward())).toEqual(LIMIT_REFUSAL);
  });

  it('allows editing the first', async () => {
    await family.addReward({ id: rewardId, name: 'Go swimming' });

    expect(await family.runQuery(listRewards)).toMatchObject([{ name: 'Go swimming' }]);
  });

  it('does not count a deleted reward', async () => {
    await family.runCommand(deleteReward, rewardId);

    expect(await catchRefusal(family.addReward())).toBeNull();
  });

  it('leaves only the oldest usable after a downgrade', async () => {
    await family.setPlan('premium');
    const id = await family.addReward();

    await family.setPlan('free');

    const { rewards } = await family.runQuery(getMemberRewards, family.profileId);
    expect(rewards).toMatchObject([{ id: rewardId }]);
    expect(await catchRefusal(family.addReward({ id }))).toEqual(LIMIT_REFUSAL);
  });
});

describe('saving for a reward', () => {
  beforeEach(async () => {
    await family.addMinutes({ bankMin: 30, reservedMin: 20, todayMin: 10 });
    await family.runCommand(setRewardGoal, family.profileId, rewardId);
  });

  it('stores the goal and moves no minutes', async () => {
    expect(await family.getSummary()).toMatchObject({
      profile: { goalRewardId: rewardId },
      balance: { bankMin: 30, reservedMin: 20, todayMin: 10 },
    });
  });

  it('counts the bank and the unallocated minutes as progress, but no held minutes', async () => {
    const getRewards = () => family.runQuery(getMemberRewards, family.profileId);
    expect(await getRewards()).toMatchObject({ spendableMin: 50 });

    await family.addRewardRequest(rewardId);

    expect(await getRewards()).toMatchObject({ spendableMin: 5 });
  });

  it('ends when the reward is requested', async () => {
    await family.addRewardRequest(rewardId);

    expect((await family.getSummary()).profile.goalRewardId).toBeNull();
  });

  it('ends when the reward is deleted', async () => {
    await family.runCommand(deleteReward, rewardId);

    expect((await family.getSummary()).profile.goalRewardId).toBeNull();
  });

  it('refuses a reward that the member cannot request', async () => {
    const refusal = await catchRefusal(family.runCommand(setRewardGoal, family.profileId, 'other'));

    expect(refusal).toEqual({ code: 'rewardUnavailable' });
  });
});
