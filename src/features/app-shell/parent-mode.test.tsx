import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_PIN, TEST_RECOVERY } from '@test/builders';
import { createDeferred } from '@test/fault-injection';
import { enterNewPin, enterPin, enterText, flushUpdates, press } from '@test/interactions';
import {
  renderApp,
  renderParentMode,
  restartApp,
  setAppState,
  unlockParentMode,
  waitInBackground,
  waitInForeground,
} from '@test/render-app';
import { createTestFamily } from '@test/test-family';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function isLocked() {
  return screen.queryByText('Who’s here?') !== null;
}

/** `fireEvent.press` skips the responder negotiation that every real touch begins with. */
function touchText(text: string) {
  fireEvent(screen.getByText(text), 'startShouldSetResponderCapture');
}

async function openReview() {
  const family = await createTestFamily();
  await family.addReport(await family.addTask({ valueMin: 20 }));
  await renderParentMode(family, '/parent/review');
  return family;
}

describe('auto-lock', () => {
  it('locks after 5 minutes without input', async () => {
    const { services } = await openReview();

    await waitInForeground(services, { minutes: 4, seconds: 55 });
    expect(isLocked()).toBe(false);

    await waitInForeground(services, { seconds: 5 });
    expect(isLocked()).toBe(true);
  });

  it('counts a touch as input', async () => {
    const { services } = await openReview();

    await waitInForeground(services, { minutes: 4 });
    touchText('Tidy my room');
    await waitInForeground(services, { minutes: 4 });

    expect(isLocked()).toBe(false);
  });

  it.each([
    ['a touch', async () => touchText('Nearly there!')],
    ['a screen reader’s activation', () => press('Nearly there!', 'radio')],
    ['typing', () => enterText('What needs another try?', 'The desk')],
  ])('counts %s in a sheet as input', async (_name, sendInput) => {
    const { services } = await openReview();
    await press('Ask again');

    await waitInForeground(services, { minutes: 4 });
    await sendInput();
    await waitInForeground(services, { minutes: 4 });

    expect(screen.getByRole('button', { name: 'Send back' })).toBeOnTheScreen();
  });

  it('locks in the background state and not in the inactive state', async () => {
    await openReview();

    await setAppState('inactive');
    expect(isLocked()).toBe(false);

    await setAppState('background');
    expect(isLocked()).toBe(true);
  });

  it('locks on restart', async () => {
    const { services } = await openReview();

    screen.unmount();
    await renderApp(services);

    expect(isLocked()).toBe(true);
  });

  it('closes an open sheet', async () => {
    const { services } = await openReview();
    await press('Approve part');

    await waitInBackground(services, { seconds: 1 });

    expect(isLocked()).toBe(true);
    expect(screen.queryByText('Approve 10 min', INCLUDE_HIDDEN)).toBeNull();
  });

  it('closes an unsaved form without asking', async () => {
    const family = await createTestFamily();
    const app = await renderParentMode(family, '/parent/task');
    await enterText('Task name', 'Feed the fish');

    await waitInForeground(family.services, { minutes: 5 });
    expect(screen.queryByDisplayValue('Feed the fish', INCLUDE_HIDDEN)).toBeNull();

    await unlockParentMode();
    expect(app.getPathname()).toBe('/parent');
  });

  it('hides the Undo toast', async () => {
    await openReview();
    await press('Approve all 20 min');
    expect(screen.getByText('Undo')).toBeOnTheScreen();

    await press('Lock');

    expect(screen.queryByText('Undo', INCLUDE_HIDDEN)).toBeNull();
  });

  it('shows no Undo toast for a command that finishes after the lock', async () => {
    const family = await openReview();

    fireEvent.press(screen.getByText('Approve all 20 min'));
    await setAppState('background');

    expect(await family.getBalance()).toMatchObject({ bankMin: 20 });
    expect(screen.queryByText('Undo', INCLUDE_HIDDEN)).toBeNull();
  });
});

describe('a system overlay that the app opened', () => {
  async function openPermissionPrompt() {
    const family = await createTestFamily();
    const { services } = family;
    const answer = createDeferred<'granted'>();
    services.notifications.permission = 'undetermined';
    jest.spyOn(services.notifications, 'requestPermission').mockReturnValue(answer.promise);
    await renderParentMode(family, '/parent/settings/notifications');
    await press('Daily reminder', 'switch');
    return { services, answer };
  }

  it('exempts the background from locking only while it is open', async () => {
    const { services, answer } = await openPermissionPrompt();

    await waitInBackground(services, { minutes: 1 });
    expect(isLocked()).toBe(false);

    answer.resolve('granted');
    await flushUpdates();
    await waitInBackground(services, { seconds: 1 });
    expect(isLocked()).toBe(true);
  });

  it('does not extend the 5 minutes', async () => {
    const { services } = await openPermissionPrompt();

    await waitInBackground(services, { minutes: 5 });

    expect(isLocked()).toBe(true);
  });
});

describe('PIN recovery', () => {
  async function submitRecoveryAnswer(answer: string) {
    const { services } = await createTestFamily();
    await renderApp(services, '/pin');
    await press('Forgot PIN?');
    await enterText('Your answer', answer);
    await press('Continue');
    return services;
  }

  it('replaces the PIN after the saved answer, whatever its case and spacing', async () => {
    const services = await submitRecoveryAnswer(` ${TEST_RECOVERY.answer.toUpperCase()} `);
    await enterNewPin('1357');
    expect(screen.getByRole('button', { name: 'Lock' })).toBeOnTheScreen();

    const app = await restartApp(services);
    await press('Parent');
    await enterPin(TEST_PIN);
    expect(app.getPathname()).toBe('/pin');

    await enterPin('1357');
    expect(app.getPathname()).toBe('/parent');
  });

  it('refuses a wrong answer', async () => {
    await submitRecoveryAnswer('Astronaut');

    expect(screen.getByText('That isn’t the answer you saved. 4 tries left.')).toBeOnTheScreen();
  });

  it('asks for the answer again after the app was in the background', async () => {
    const services = await submitRecoveryAnswer(TEST_RECOVERY.answer);

    await waitInBackground(services, { seconds: 1 });

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
  });
});
