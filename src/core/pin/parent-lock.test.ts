import { MS_PER_SEC } from '@/core/time/duration';
import { FakeClock } from '@test/fakes/fake-clock';

import { createParentLock, type ParentLock } from './parent-lock';

let clock: FakeClock;
let parentLock: ParentLock;
let isUnlocked: boolean;

beforeEach(() => {
  jest.useFakeTimers();
  clock = new FakeClock();
  parentLock = createParentLock(clock, (value) => (isUnlocked = value));
  parentLock.unlock();
});

afterEach(() => jest.useRealTimers());

it('locks after 5 minutes without input', () => {
  jest.advanceTimersByTime(299 * MS_PER_SEC);
  expect(isUnlocked).toBe(true);

  jest.advanceTimersByTime(MS_PER_SEC);
  expect(isUnlocked).toBe(false);
});

it('restarts the timeout on input', () => {
  jest.advanceTimersByTime(299 * MS_PER_SEC);

  parentLock.recordInput();
  jest.advanceTimersByTime(299 * MS_PER_SEC);

  expect(isUnlocked).toBe(true);
});

it('stays locked on input and on foreground', () => {
  parentLock.lock();

  parentLock.recordInput();
  parentLock.handleForeground();

  expect(isUnlocked).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});

it('locks when the app goes to the background', () => {
  parentLock.handleBackground();

  expect(isUnlocked).toBe(false);
});

describe('runWithSystemOverlay', () => {
  it.each([
    { minutes: 4, staysUnlocked: true },
    { minutes: 5, staysUnlocked: false },
    { minutes: -1, staysUnlocked: false },
  ])(
    'stays unlocked after the clock moved $minutes minutes in the background: $staysUnlocked',
    async ({ minutes, staysUnlocked }) => {
      await parentLock.runWithSystemOverlay(async () => {
        parentLock.handleBackground();
        clock.advance({ minutes });
        parentLock.handleForeground();
      });

      expect(isUnlocked).toBe(staysUnlocked);
    },
  );

  it('locks on the next background after the overlay failed', async () => {
    const overlay = parentLock.runWithSystemOverlay(() => Promise.reject(new Error('No picker')));
    await expect(overlay).rejects.toThrow('No picker');

    parentLock.handleBackground();

    expect(isUnlocked).toBe(false);
  });
});
