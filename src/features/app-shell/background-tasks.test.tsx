import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { updateSettings } from '@/core/family/family-commands';
import type { NotificationTarget } from '@/core/services/notifications';
import { TEST_PIN } from '@test/builders';
import { createDeferred, failStatements } from '@test/fault-injection';
import { enterPin, enterText, flushUpdates, press } from '@test/interactions';
import {
  renderApp,
  renderMemberHome,
  renderParentMode,
  restartApp,
  unlockParentMode,
  waitInBackground,
  waitInForeground,
} from '@test/render-app';
import { createTestFamily } from '@test/test-family';
import type { TestServices } from '@test/test-services';

async function tapNotification({ notifications }: TestServices, target: NotificationTarget) {
  act(() => notifications.emitTap(target));
  await flushUpdates();
}

/** The system passes the tap that launched the app to the first subscriber. */
function launchFromNotification(services: TestServices, target: NotificationTarget) {
  jest.spyOn(services.notifications, 'subscribeToTaps').mockImplementationOnce((listener) => {
    listener(target);
    return () => undefined;
  });
  return renderApp(services);
}

/** Goes back until the history is empty, and returns the path after each step. */
async function listBackPaths(app: { getPathname: () => string }) {
  const paths = [];
  while (router.canGoBack()) {
    act(() => router.back());
    await flushUpdates();
    paths.push(app.getPathname());
  }
  return paths;
}

describe('a tap on a timer notification', () => {
  it('launches the app at the timer, above Member Home and the Profile Picker', async () => {
    const { services, profileId } = await createTestFamily();

    const app = await launchFromNotification(services, { kind: 'timer', profileId });

    expect(screen.getByText('Maya’s timer')).toBeOnTheScreen();
    expect(await listBackPaths(app)).toEqual([`/member/${profileId}`, '/']);
  });

  it('opens the timer from Member Home', async () => {
    const family = await createTestFamily();
    const app = await renderMemberHome(family);

    await tapNotification(family.services, { kind: 'timer', profileId: family.profileId });

    expect(screen.getByText('Maya’s timer')).toBeOnTheScreen();
    expect(await listBackPaths(app)).toEqual([`/member/${family.profileId}`, '/']);
  });

  it('locks Parent Mode and opens the timer', async () => {
    const family = await createTestFamily();
    const app = await renderParentMode(family);

    await tapNotification(family.services, { kind: 'timer', profileId: family.profileId });

    expect(screen.getByText('Maya’s timer')).toBeOnTheScreen();
    expect(await listBackPaths(app)).toEqual([`/member/${family.profileId}`, '/']);
  });

  it('opens the timer of another member and keeps the unsent report below it', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    const siblingId = await family.addProfile({ name: 'Theo' });
    await family.addTask();
    await renderMemberHome(family);
    await press(/Tidy my room/);
    await enterText('Note', 'Even the desk');

    await tapNotification(family.services, { kind: 'timer', profileId: siblingId });
    expect(screen.getByText('Theo’s timer')).toBeOnTheScreen();

    await press('My day', 'tab');
    act(() => router.back());
    await flushUpdates();
    expect(screen.getByDisplayValue('Even the desk')).toBeOnTheScreen();
  });

  it('stays on the Profile Picker when the profile no longer exists', async () => {
    const { services } = await createTestFamily();

    const app = await launchFromNotification(services, { kind: 'timer', profileId: 'unknown-id' });

    expect(screen.getByText('Who’s here?')).toBeOnTheScreen();
    expect(await listBackPaths(app)).toEqual([]);
  });
});

describe('the review reminder', () => {
  async function createFamilyWithReminder() {
    const family = await createTestFamily();
    await family.runCommand(updateSettings, { reviewReminderHour: 18 });
    return family;
  }

  it('is scheduled only while a report is waiting', async () => {
    const family = await createFamilyWithReminder();
    const { notifications } = family.services;
    await family.addReport(await family.addTask({ valueMin: 20 }));
    await renderParentMode(family, '/parent/review');

    await press('Approve all 20 min');
    expect(notifications.listScheduled()).toEqual([]);

    await press('Undo');
    expect(notifications.listScheduled()).toMatchObject([{ trigger: { kind: 'daily', hour: 18 } }]);
  });

  it('stays scheduled when the queue fails to load at launch', async () => {
    const family = await createFamilyWithReminder();
    await family.addReport(await family.addTask());
    await renderApp(family.services);

    failStatements(family.services, /from "Report"/);
    await restartApp(family.services);

    expect(family.services.notifications.listScheduled()).toHaveLength(1);
  });

  it('opens Review after the PIN', async () => {
    const { services } = await createTestFamily();
    const app = await launchFromNotification(services, { kind: 'review' });

    await enterPin(TEST_PIN);

    expect(app.getPathname()).toBe('/parent/review');
    expect(await listBackPaths(app)).toEqual(['/parent']);
  });

  it.each(['/parent', '/parent/packs'])('opens Review at once from %s', async (path) => {
    const family = await createTestFamily();
    const app = await renderParentMode(family, path);

    await tapNotification(family.services, { kind: 'review' });

    expect(app.getPathname()).toBe('/parent/review');
    expect(await listBackPaths(app)).toEqual(['/parent']);
  });

  it('does not redirect a later unlock once its PIN screen was closed', async () => {
    const { services } = await createTestFamily();
    const app = await launchFromNotification(services, { kind: 'review' });

    await press('Close');
    await unlockParentMode();

    expect(app.getPathname()).toBe('/parent');
  });
});

describe('a new day', () => {
  it.each([
    ['at midnight while the app is open', waitInForeground, { minutes: 1 }],
    ['when the app resumes the next morning', waitInBackground, { hours: 8 }],
  ])('shows its allowance and tasks %s', async (_name, waitFor, duration) => {
    const family = await createTestFamily();
    await family.setDefaultRules({ allowanceMin: 30 });
    await family.addTask({ title: 'Tuesday bins', weekdays: [2] });
    family.services.clock.setTime('2027-01-04T23:59:00Z');
    await renderMemberHome(family);

    await waitFor(family.services, duration);

    expect(screen.getByLabelText('Screen time today, 30 min')).toBeOnTheScreen();
    expect(screen.getByText('Tuesday bins')).toBeOnTheScreen();
  });
});

describe('a report draft', () => {
  async function openReportWithNote() {
    const family = await createTestFamily();
    await family.addTask({ valueMin: 20 });
    await renderMemberHome(family);
    await press(/Tidy my room/);
    await enterText('Note', 'Even the desk');
    return family;
  }

  it('returns with its note and photo when Android restarts the activity behind the camera', async () => {
    const { services } = await openReportWithNote();
    jest.spyOn(services.photos, 'pickPhoto').mockReturnValue(createDeferred<never>().promise);
    await press('Take a photo');
    services.photos.pendingFileName = services.photos.addPhoto();

    const app = await restartApp(services);
    expect(screen.getByDisplayValue('Even the desk')).toBeOnTheScreen();
    expect(screen.getByLabelText('View the photo full screen')).toBeOnTheScreen();

    await press('Send for 20 min');
    expect(screen.getByText('Waiting')).toBeOnTheScreen();
    expect(await listBackPaths(app)).toEqual(['/']);
  });

  it('asks before it is discarded after a restart', async () => {
    const { services } = await openReportWithNote();
    await press('Take a photo');
    await restartApp(services);

    await press('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('is deleted with its photo once the member leaves the form', async () => {
    const { services } = await openReportWithNote();
    await press('Take a photo');
    await press('Close');
    await press('Leave');

    const app = await restartApp(services);

    expect(app.getPathname()).toBe('/');
    expect(await services.photos.listPhotos()).toEqual([]);
  });
});
