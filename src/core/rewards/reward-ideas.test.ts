import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { addRewardIdeas, REWARD_IDEAS } from './reward-ideas';
import { listRewards } from './reward-queries';

const ideaKeys = REWARD_IDEAS.map(({ key }) => key);

it('bundles at least 12 ideas with unique keys and names', () => {
  expect(REWARD_IDEAS.length).toBeGreaterThanOrEqual(12);
  expect(new Set(ideaKeys).size).toBe(REWARD_IDEAS.length);
  expect(new Set(REWARD_IDEAS.map(({ name }) => name)).size).toBe(REWARD_IDEAS.length);
});

describe('a Free family with every idea and one custom reward', () => {
  let family: TestFamily;

  function addAllIdeas() {
    return family.runCommand(addRewardIdeas, { ideaKeys, assignedProfileIds: [] });
  }

  beforeEach(async () => {
    family = await createTestFamily();
    await addAllIdeas();
    await family.addReward();
  });

  it('adds no idea twice', async () => {
    expect(await addAllIdeas()).toBe(0);
    expect(await family.runQuery(listRewards)).toHaveLength(REWARD_IDEAS.length + 1);
  });

  it("can change an idea's cost", async () => {
    const [idea] = await family.runQuery(listRewards);

    await family.addReward({ ...idea, costMin: 99 });

    expect((await family.runQuery(listRewards))[0]).toMatchObject({ costMin: 99, isCustom: false });
  });

  it('cannot rename an idea, which would make it custom', async () => {
    const [idea] = await family.runQuery(listRewards);

    const refusal = await catchRefusal(family.addReward({ ...idea, name: 'Renamed' }));

    expect(refusal).toEqual({ code: 'premiumRequired', feature: 'customRewards' });
  });
});

it('adds an idea again after its copy was renamed', async () => {
  const family = await createTestFamily();
  await family.runCommand(addRewardIdeas, { ideaKeys, assignedProfileIds: [] });
  const [reward] = await family.runQuery(listRewards);
  await family.addReward({ ...reward, name: 'Fly a kite' });

  expect(await family.runCommand(addRewardIdeas, { ideaKeys, assignedProfileIds: [] })).toBe(1);
});
