import { balances } from '@/core/database/schema';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { BUCKETS } from './ledger-entry';
import { writeLedger } from './write-ledger';

let family: TestFamily;

beforeEach(async () => {
  family = await createTestFamily({ plan: 'premium' });
});

it("changes each profile's balance by the sums of its own entries", async () => {
  const { profileId } = family;
  const siblingId = await family.addProfile();

  await family.runCommand(writeLedger, [
    { profileId, type: 'earn', bucket: 'bank', minutes: 20 },
    { profileId: siblingId, type: 'allowance', bucket: 'today', minutes: 30 },
    { profileId, type: 'adjust', bucket: 'bank', minutes: -5 },
  ]);

  expect(await family.getBalance()).toMatchObject({ bankMin: 15, todayMin: 0 });
  expect(await family.getBalance(siblingId)).toMatchObject({ bankMin: 0, todayMin: 30 });
});

it('stores the local day, which a later change of zone does not move', async () => {
  family.services.clock.setTime('2027-01-04T15:00:00Z');
  family.services.clock.timeZone = 'Pacific/Auckland';
  await family.addMinutes({ bankMin: 5 });

  family.services.clock.timeZone = 'America/New_York';

  expect(await family.listEntries()).toMatchObject([{ day: '2027-01-05' }]);
});

it.each(BUCKETS)('has a CHECK constraint against a negative %s bucket', async (bucket) => {
  const update = family.runCommand(async ({ db }) =>
    db.update(balances).set({ [`${bucket}Min`]: -1 }),
  );

  await expect(update).rejects.toHaveProperty(
    'cause.message',
    'CHECK constraint failed: Balance_nonNegative',
  );
});
