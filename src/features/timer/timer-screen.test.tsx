import { fireEvent, screen } from '@testing-library/react-native';
import type React from 'react';

import { startTimer } from '@/core/timer/timer-commands';
import { motion } from '@/ui/theme/tokens';
import { flushUpdates, press } from '@test/interactions';
import { renderMemberHome, restartApp, waitInBackground, waitInForeground } from '@test/render-app';
import { createTestFamily } from '@test/test-family';
import { createTestServices } from '@test/test-services';

let mockWakeLockCount = 0;
jest.mock('expo-keep-awake', () => {
  const { useEffect } = jest.requireActual<typeof React>('react');
  return {
    useKeepAwake: () =>
      useEffect(() => {
        mockWakeLockCount += 1;
        return () => {
          mockWakeLockCount -= 1;
        };
      }, []),
  };
});

async function openTimer(services = createTestServices()) {
  const family = await createTestFamily({ services });
  await family.addMinutes({ todayMin: 10 });
  await renderMemberHome(family);
  await press('Start timer');
  return services;
}

describe('Timer', () => {
  it('starts in 2 taps from Member Home', async () => {
    await openTimer();

    await press('Start');

    expect(screen.getByRole('timer')).toHaveTextContent('10:00');
  });

  it('starts in 2 taps after an earlier timer has ended', async () => {
    const family = await createTestFamily();
    await family.addMinutes({ todayMin: 15 });
    await family.runCommand(startTimer, family.profileId, 5);
    await family.advanceTime({ minutes: 6 });
    await renderMemberHome(family);

    await press('Start timer');
    await press('Start');

    expect(screen.getByRole('timer')).toHaveTextContent('10:00');
  });

  it('ignores the second tap of a double tap on Stop', async () => {
    await openTimer();
    await press('Start');

    fireEvent.press(screen.getByRole('button', { name: 'Stop' }));
    await flushUpdates(motion.enterMs / 2);
    await press('Start');

    expect(screen.queryByRole('timer')).toBeNull();
  });

  it('ignores the second tap of a double tap on Pause', async () => {
    await openTimer();
    await press('Start');

    fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
    await flushUpdates(motion.doubleTapMs / 2);
    await press('Resume');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('keeps counting while the app is closed', async () => {
    const services = await openTimer();
    await press('Start');

    services.clock.advance({ minutes: 3 });
    await restartApp(services);

    expect(screen.getByText('7:00 left')).toBeOnTheScreen();
  });

  it('asks for notification permission at the first Start and not earlier', async () => {
    const services = createTestServices();
    services.notifications.permission = 'undetermined';

    await openTimer(services);
    expect(services.notifications.permission).toBe('undetermined');

    await press('Start');
    expect(services.notifications.permission).toBe('granted');
    expect(services.notifications.listScheduled()).toHaveLength(1);
  });

  it('runs with a banner for as long as notifications are denied', async () => {
    const services = createTestServices();
    services.notifications.permission = 'undetermined';
    services.notifications.permissionAnswer = 'denied';
    await openTimer(services);

    await press('Start');
    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(screen.getByText('Alerts are off')).toBeOnTheScreen();

    services.notifications.permission = 'granted';
    await waitInBackground(services, { seconds: 10 });
    expect(screen.queryByText('Alerts are off')).toBeNull();
    expect(services.notifications.listScheduled()).toHaveLength(1);
  });

  it('warns about late alerts and opens the exact alarm setting', async () => {
    const services = createTestServices();
    services.deviceSettings.allowsExactAlarms = false;
    await openTimer(services);

    await press('Allow');

    expect(screen.getByText('Alerts may be late')).toBeOnTheScreen();
    expect(services.deviceSettings.openedPages).toEqual(['exactAlarms']);
  });

  it('runs with a message when the notification cannot be scheduled', async () => {
    const { notifications } = await openTimer();
    jest.spyOn(notifications, 'schedule').mockRejectedValue(new Error('Scheduling failed'));

    await press('Start');

    expect(screen.getByText(/^The alert couldn’t be updated/)).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('10:00');
  });

  it('keeps the screen awake only while it shows a running timer', async () => {
    const services = await openTimer();
    expect(mockWakeLockCount).toBe(0);

    await press('Start');
    expect(mockWakeLockCount).toBe(1);

    await press('Pause');
    expect(mockWakeLockCount).toBe(0);

    await press('Resume');
    await press('My day', 'tab');
    expect(mockWakeLockCount).toBe(0);

    await press('Timer', 'tab');
    await waitInForeground(services, { minutes: 10 });
    expect(mockWakeLockCount).toBe(0);
  });

  it('renders only the text inside its ring again between checkpoints', async () => {
    const services = await openTimer();
    await press('Start');
    // A component that renders again passes a new props object to its text.
    const texts = screen.getAllByText(/./).map((element) => ({ element, props: element.props }));

    await waitInForeground(services, { seconds: 10 });

    const renderedTexts = texts.filter(({ element, props }) => element.props !== props);
    expect(renderedTexts.flatMap(({ element }) => element.children)).toEqual(['9:50', 'of 10 min']);
  });
});
