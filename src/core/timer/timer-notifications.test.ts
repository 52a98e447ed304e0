import { updateSettings } from '@/core/family/family-commands';
import type { FakeNotifications } from '@test/fakes/fake-notifications';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { pauseTimer, resumeTimer, startTimer, stopTimer } from './timer-commands';
import { rescheduleTimerNotifications } from './timer-notifications';

let family: TestFamily;
let notifications: FakeNotifications;

beforeEach(async () => {
  family = await createTestFamily({ plan: 'premium' });
  notifications = family.services.notifications;
});

async function startSession(minutes: number, profileId = family.profileId) {
  await family.addMinutes({ todayMin: minutes }, profileId);
  await family.runCommand(startTimer, profileId, minutes);
}

function listDelaysSec() {
  return notifications
    .listScheduled()
    .map(({ trigger }) => trigger.kind === 'delay' && trigger.delaySec);
}

it('schedules one notification for the end, and no warning at first', async () => {
  await startSession(10);

  expect(notifications.listScheduled()).toMatchObject([
    {
      title: 'Time’s up, Maya',
      target: { kind: 'timer', profileId: family.profileId },
      trigger: { delaySec: 600 },
    },
  ]);
});

it('cancels on pause and schedules the remaining time on resume', async () => {
  await startSession(10);
  family.services.clock.advance({ minutes: 4 });

  await family.runCommand(pauseTimer, family.profileId);
  expect(listDelaysSec()).toEqual([]);

  await family.runCommand(resumeTimer, family.profileId);
  expect(listDelaysSec()).toEqual([360]);
});

it("cancels on stop and keeps a sibling's notification", async () => {
  await startSession(10);
  await startSession(2, await family.addProfile());

  await family.runCommand(stopTimer, family.profileId);

  expect(listDelaysSec()).toEqual([120]);
});

it('cancels when a parent turns the alert off during a session', async () => {
  await startSession(10);

  await family.runCommand(updateSettings, { timerEndAlert: false });

  expect(listDelaysSec()).toEqual([]);
});

describe('with the warning on', () => {
  beforeEach(() => family.runCommand(updateSettings, { timerWarningAlert: true }));

  it('warns 5 minutes before the end', async () => {
    await startSession(6);

    expect(listDelaysSec()).toEqual([360, 60]);
  });

  it('does not warn when only 5 minutes remain', async () => {
    await startSession(5);

    expect(listDelaysSec()).toEqual([300]);
  });

  it('also cancels the warning on pause', async () => {
    await startSession(10);

    await family.runCommand(pauseTimer, family.profileId);

    expect(listDelaysSec()).toEqual([]);
  });
});

it('runs the timer and schedules nothing without permission', async () => {
  notifications.permission = 'denied';

  await startSession(10);

  expect((await family.getSummary()).timerSession).toMatchObject({ state: 'running' });
  expect(listDelaysSec()).toEqual([]);
});

it('reports a scheduling failure and keeps the timer running', async () => {
  jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed'));

  expect(await catchRefusal(startSession(10))).toEqual({ code: 'notificationFailed' });
  expect((await family.getSummary()).timerSession).toMatchObject({ state: 'running' });
});

it('stops without a refusal and reports the error when cancelling fails', async () => {
  await startSession(10);
  jest.spyOn(notifications, 'cancel').mockRejectedValue(new Error('Cancelling failed'));

  expect(await catchRefusal(family.runCommand(stopTimer, family.profileId))).toBeNull();
  expect(family.services.telemetry.crashes).toHaveLength(1);
});

describe('rescheduleTimerNotifications', () => {
  it('restores a notification that the system dropped', async () => {
    await startSession(10);
    await notifications.cancelAll();
    family.services.clock.advance({ minutes: 3 });

    await family.runCommand(rescheduleTimerNotifications);

    expect(listDelaysSec()).toEqual([420]);
  });

  it("delivers at the session's end after the clock moved backwards", async () => {
    await startSession(10);
    await family.advanceTime({ minutes: 4 });
    family.services.clock.advance({ hours: -1 });

    await family.runCommand(rescheduleTimerNotifications);
    family.services.clock.advance({ minutes: 6 });

    expect(notifications.listDelivered()).toHaveLength(1);
  });

  it('does not cancel the notification of a session that has just ended', async () => {
    await startSession(10);
    family.services.clock.advance({ minutes: 10 });
    const cancelSpy = jest.spyOn(notifications, 'cancel');

    await family.runCommand(rescheduleTimerNotifications);

    expect(cancelSpy).not.toHaveBeenCalled();
  });
});
