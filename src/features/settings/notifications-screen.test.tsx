import { screen } from '@testing-library/react-native';

import { press } from '@test/interactions';
import { renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

describe('Notifications', () => {
  it('requests permission when an alert is turned on, and shows a denial', async () => {
    const family = await createTestFamily();
    family.services.notifications.permission = 'undetermined';
    family.services.notifications.permissionAnswer = 'denied';
    await renderParentMode(family, '/parent/settings/notifications');
    expect(screen.getByText('Alerts need your permission.')).toBeOnTheScreen();

    await press('5-minute warning', 'switch');

    expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
  });

  it('schedules the review reminder at the selected hour', async () => {
    const family = await createTestFamily();
    await family.addReport(await family.addTask());
    await renderParentMode(family, '/parent/settings/notifications');

    await press('Daily reminder', 'switch');
    await press(/^Remind me at/);
    await press('20:00', 'radio');

    expect(family.services.notifications.listScheduled()).toMatchObject([
      { trigger: { kind: 'daily', hour: 20 } },
    ]);
  });
});
