import { openCore } from '@/core/core';
import { listRuleSets } from '@/core/rules/rule-config';
import { failStatements } from '@test/fault-injection';
import { catchRefusal } from '@test/refusals';
import { createTestFamily } from '@test/test-family';
import { createTestServices } from '@test/test-services';

import { updateSettings } from './family-commands';
import { getAppStatus, requireFamily } from './family-queries';

describe('createFamily', () => {
  it('starts with one rule set that grants and expires nothing', async () => {
    const family = await createTestFamily();

    expect(await family.runQuery(listRuleSets)).toMatchObject([
      { dayType: 'default', allowanceMin: 0, maxAvailableMin: 120, carryMode: 'all' },
    ]);
    expect(await family.getBalance()).toMatchObject({ todayMin: 0, bankMin: 0, reservedMin: 0 });
  });

  it('starts with the optional features off and a Saturday and Sunday weekend', async () => {
    const family = await createTestFamily();

    expect(await family.runQuery(requireFamily)).toMatchObject({
      analyticsOptIn: false,
      straightToToday: false,
      timerWarningAlert: false,
      reviewReminderHour: null,
      weekendDays: [0, 6],
    });
  });

  it('refuses a second family', async () => {
    const { services } = await createTestFamily();

    expect(await catchRefusal(createTestFamily({ services }))).toEqual({ code: 'alreadyHandled' });
  });

  it('stores no family when its profile cannot be written', async () => {
    const services = createTestServices();
    failStatements(services, /^insert into "Profile"/);

    await expect(createTestFamily({ services })).rejects.toHaveProperty(
      'cause.message',
      'disk I/O error',
    );

    const core = await openCore(services);
    expect(await core.runQuery(getAppStatus)).toMatchObject({ family: null });
  });
});

it('gives screens no hash or salt', async () => {
  const family = await createTestFamily();

  expect(JSON.stringify(await family.runQuery(getAppStatus))).not.toMatch(/hash|salt/i);
});

describe('updateSettings', () => {
  it('changes only the given settings', async () => {
    const family = await createTestFamily();
    const storedFamily = await family.runQuery(requireFamily);

    await family.runCommand(updateSettings, { name: ' The Lees ' });

    expect(await family.runQuery(requireFamily)).toEqual({ ...storedFamily, name: 'The Lees' });
  });

  it('accepts an empty change', async () => {
    const family = await createTestFamily();

    expect(await catchRefusal(family.runCommand(updateSettings, {}))).toBeNull();
  });

  it('refuses a Premium theme on Free', async () => {
    const family = await createTestFamily();

    const refusal = await catchRefusal(family.runCommand(updateSettings, { theme: 'ocean' }));

    expect(refusal).toEqual({ code: 'premiumRequired', feature: 'themes' });
  });

  it('falls back from a Premium theme on Free and returns to it with Premium', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    await family.runCommand(updateSettings, { theme: 'ocean' });

    await family.setPlan('free');
    expect(await family.runQuery(getAppStatus)).toMatchObject({ themeName: 'forest' });

    await family.setPlan('premium');
    expect(await family.runQuery(getAppStatus)).toMatchObject({ themeName: 'ocean' });
  });
});
