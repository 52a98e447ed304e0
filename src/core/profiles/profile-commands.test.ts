import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { archiveProfile, unarchiveProfile } from './profile-commands';
import { listUsableProfiles } from './profile-queries';

const LIMIT_REFUSAL = { code: 'premiumRequired', feature: 'profiles' };

let family: TestFamily;

beforeEach(async () => {
  family = await createTestFamily();
});

async function listUsableNames() {
  return (await family.runQuery(listUsableProfiles)).map(({ name }) => name);
}

describe('saveProfile', () => {
  it('refuses a second profile on Free', async () => {
    expect(await catchRefusal(family.addProfile())).toEqual(LIMIT_REFUSAL);
  });

  it('renames the only profile on Free', async () => {
    await family.addProfile({ id: family.profileId, name: 'n'.repeat(30) });

    expect(await listUsableNames()).toEqual(['n'.repeat(30)]);
  });

  it.each([0, 31])('refuses a name of %d characters', async (length) => {
    const rename = family.addProfile({ id: family.profileId, name: 'n'.repeat(length) });

    expect(await catchRefusal(rename)).toMatchObject({ code: 'invalidInput' });
  });

  it("gives a new profile today's allowance once, and no other profile any", async () => {
    await family.setPlan('premium');
    await family.setDefaultRules({ allowanceMin: 30 });

    const id = await family.addProfile();
    await family.addProfile({ id });

    expect(await family.listEntries()).toMatchObject([{ profileId: id, minutes: 30 }]);
  });
});

it('refuses to archive the last active profile', async () => {
  const refusal = await catchRefusal(family.runCommand(archiveProfile, family.profileId));

  expect(refusal).toEqual({ code: 'lastActiveProfile' });
});

it('refuses to unarchive an active profile without asking for Premium', async () => {
  const refusal = await catchRefusal(family.runCommand(unarchiveProfile, family.profileId));

  expect(refusal).toEqual({ code: 'alreadyHandled' });
});

describe('a second profile after a downgrade', () => {
  let profileId: string;

  beforeEach(async () => {
    await family.setPlan('premium');
    profileId = await family.addProfile({ name: 'Theo' });
    await family.addMinutes({ bankMin: 50 }, profileId);
    await family.setPlan('free');
  });

  it('is read-only and keeps its minutes', async () => {
    expect(await family.getSummary(profileId)).toMatchObject({
      profile: { isReadOnly: true },
      balance: { bankMin: 50 },
    });
  });

  it('cannot be edited', async () => {
    expect(await catchRefusal(family.addProfile({ id: profileId }))).toEqual(LIMIT_REFUSAL);
  });

  it.each([
    ['report', async () => family.addReport(await family.addTask(), { profileId })],
    ['request a reward', async () => family.addRewardRequest(await family.addReward(), profileId)],
    ['receive an adjustment', () => family.addMinutes({ bankMin: 5 }, profileId)],
  ])('cannot %s', async (_, runAction) => {
    expect(await catchRefusal(runAction())).toEqual({ code: 'profileUnavailable' });
  });

  it('becomes usable when the first profile is archived', async () => {
    await family.runCommand(archiveProfile, family.profileId);

    expect(await listUsableNames()).toEqual(['Theo']);
  });

  it('can be archived, but unarchived only with Premium', async () => {
    await family.runCommand(archiveProfile, profileId);
    const refusal = await catchRefusal(family.runCommand(unarchiveProfile, profileId));
    expect(refusal).toEqual(LIMIT_REFUSAL);

    await family.setPlan('premium');
    await family.runCommand(unarchiveProfile, profileId);
    expect(await listUsableNames()).toEqual(['Maya', 'Theo']);
  });
});
