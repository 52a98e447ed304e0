import { createTestFamily, type TestFamily } from '@test/test-family';

import { grantMissingAllowances, listMissingAllowances } from './missing-allowances';

let family: TestFamily;

beforeEach(async () => {
  family = await createTestFamily();
  await family.setDefaultRules({ allowanceMin: 30, maxAvailableMin: 120 });
});

function grantAllowance() {
  return family.runCommand(grantMissingAllowances, [family.profileId]);
}

describe('listMissingAllowances', () => {
  it('offers the allowance on a day that has had none', async () => {
    expect(await family.runQuery(listMissingAllowances)).toMatchObject([
      { profile: { id: family.profileId }, ruleSet: { allowanceMin: 30 } },
    ]);
  });

  it('offers nothing when the allowance is 0', async () => {
    await family.setDefaultRules({ allowanceMin: 0 });

    expect(await family.runQuery(listMissingAllowances)).toEqual([]);
  });

  it("offers nothing when the allowance is raised after today's grant", async () => {
    await family.advanceTime({ days: 1 });
    await family.setDefaultRules({ allowanceMin: 60 });

    expect(await family.runQuery(listMissingAllowances)).toEqual([]);
  });
});

describe('grantMissingAllowances', () => {
  it('grants once when it is repeated', async () => {
    await Promise.all([grantAllowance(), grantAllowance()]);

    expect(await family.getBalance()).toMatchObject({ todayMin: 30, bankMin: 0 });
  });

  it('banks the part of the allowance that does not fit', async () => {
    await family.addMinutes({ todayMin: 100 });

    await grantAllowance();

    expect(await family.getBalance()).toMatchObject({ todayMin: 120, bankMin: 10 });
  });

  it('removes nothing from a today that is above a lowered maximum', async () => {
    await family.addMinutes({ todayMin: 100 });
    await family.setDefaultRules({ maxAvailableMin: 60 });

    await grantAllowance();

    expect(await family.getBalance()).toMatchObject({ todayMin: 100, bankMin: 30 });
  });
});
