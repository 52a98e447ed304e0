import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import {
  dismissEndedTimer,
  pauseTimer,
  resumeTimer,
  startTimer,
  stopTimer,
} from './timer-commands';
import { findCurrentSession } from './timer-queries';

let family: TestFamily;
let profileId: string;

beforeEach(async () => {
  family = await createTestFamily({ plan: 'premium' });
  profileId = family.profileId;
  await family.addMinutes({ todayMin: 30 });
});

function getSession() {
  return family.runQuery(findCurrentSession, profileId);
}

describe('startTimer', () => {
  it('debits the minutes from today at once', async () => {
    await family.runCommand(startTimer, profileId, 30);

    expect(await family.getBalance()).toMatchObject({ todayMin: 0 });
    expect(await getSession()).toMatchObject({ state: 'running', remainingSec: 1800 });
  });

  it.each([
    [0, 'invalidInput'],
    [2.5, 'invalidInput'],
    [31, 'insufficientMinutes'],
  ])('refuses %d of 30 minutes with %s', async (minutes, code) => {
    const refusal = await catchRefusal(family.runCommand(startTimer, profileId, minutes));

    expect(refusal).toMatchObject({ code });
    expect(await getSession()).toBeNull();
  });
});

describe('a session of 10 minutes, with 20 left today', () => {
  beforeEach(() => family.runCommand(startTimer, profileId, 10));

  it('refuses a second start while running and while paused', async () => {
    const startAgain = () => catchRefusal(family.runCommand(startTimer, profileId, 10));

    expect(await startAgain()).toEqual({ code: 'timerAlreadyActive' });
    await family.runCommand(pauseTimer, profileId);
    expect(await startAgain()).toEqual({ code: 'timerAlreadyActive' });
  });

  it("runs at the same time as a sibling's", async () => {
    const siblingId = await family.addProfile();
    await family.addMinutes({ todayMin: 5 }, siblingId);
    await family.runCommand(startTimer, siblingId, 5);

    await family.advanceTime({ minutes: 2 });

    expect(await getSession()).toMatchObject({ remainingSec: 480 });
    expect((await family.getSummary(siblingId)).timerSession).toMatchObject({ remainingSec: 180 });
  });

  it('does not count paused time', async () => {
    family.services.clock.advance({ minutes: 4 });
    await family.runCommand(pauseTimer, profileId);
    await family.advanceTime({ hours: 2 });

    await family.runCommand(resumeTimer, profileId);
    family.services.clock.advance({ minutes: 1 });

    expect(await getSession()).toMatchObject({ state: 'running', remainingSec: 300 });
  });

  it.each([
    { elapsedSec: -3600, refundMin: 10 },
    { elapsedSec: 240, refundMin: 6 },
    { elapsedSec: 270, refundMin: 6 },
    { elapsedSec: 271, refundMin: 5 },
    { elapsedSec: 599, refundMin: 0 },
  ])(
    'refunds $refundMin minutes after the clock moved $elapsedSec s',
    async ({ elapsedSec, refundMin }) => {
      family.services.clock.advance({ seconds: elapsedSec });

      expect(await family.runCommand(stopTimer, profileId)).toEqual({ refundMin, toBankMin: 0 });
      expect(await family.getBalance()).toMatchObject({ todayMin: 20 + refundMin });
    },
  );

  it.each([
    { maxAvailableMin: 24, todayMin: 24, bankMin: 6 },
    { maxAvailableMin: 15, todayMin: 20, bankMin: 10 },
  ])(
    'banks $bankMin refunded minutes under a maximum of $maxAvailableMin',
    async ({ maxAvailableMin, ...expectedBalance }) => {
      await family.setDefaultRules({ maxAvailableMin });

      await family.runCommand(stopTimer, profileId);

      expect(await family.getBalance()).toMatchObject(expectedBalance);
    },
  );

  it('refunds nothing when Stop arrives after the end', async () => {
    family.services.clock.advance({ minutes: 10 });

    const refusal = await catchRefusal(family.runCommand(stopTimer, profileId));

    expect(refusal).toEqual({ code: 'alreadyHandled' });
  });

  it('refunds once when Stop is repeated', async () => {
    await family.runCommand(stopTimer, profileId);

    const refusal = await catchRefusal(family.runCommand(stopTimer, profileId));

    expect(refusal).toEqual({ code: 'alreadyHandled' });
    expect(await family.getBalance()).toMatchObject({ todayMin: 30 });
  });

  it('can be dismissed after its end', async () => {
    family.services.clock.advance({ minutes: 10 });

    await family.runCommand(dismissEndedTimer, profileId);

    expect(await getSession()).toBeNull();
  });

  it('is replaced by a session that starts after its end', async () => {
    family.services.clock.advance({ minutes: 10 });

    await family.runCommand(startTimer, profileId, 5);

    expect(await getSession()).toMatchObject({ state: 'running', debitMin: 5 });
  });
});

describe('a session of 30 minutes that starts at 23:50', () => {
  beforeEach(async () => {
    await family.setDefaultRules({ carryMode: 'capped', carryCapMin: 10 });
    family.services.clock.setTime('2027-01-04T23:50:00Z');
    await family.runCommand(startTimer, profileId, 30);
    family.services.clock.advance({ minutes: 5 });
  });

  it('runs through midnight', async () => {
    await family.advanceTime({ minutes: 10 });

    expect(await getSession()).toMatchObject({ state: 'running', remainingSec: 900 });
  });

  it('is refunded to the new day if it is stopped after midnight', async () => {
    await family.advanceTime({ minutes: 10 });

    await family.runCommand(stopTimer, profileId);

    expect(await family.getBalance()).toMatchObject({ todayMin: 15, day: '2027-01-05' });
  });

  it('is refunded to the closing day before the carry-over if it is paused', async () => {
    await family.runCommand(pauseTimer, profileId);

    await family.advanceTime({ days: 3 });

    expect(await getSession()).toBeNull();
    expect(await family.listEntries('timerReturn')).toMatchObject([
      { minutes: 25, day: '2027-01-04' },
    ]);
    expect(await family.listEntries('expire')).toMatchObject([{ minutes: -15, day: '2027-01-04' }]);
  });
});

it('lets a profile that became read-only finish its session but start no other', async () => {
  const siblingId = await family.addProfile();
  await family.addMinutes({ todayMin: 20 }, siblingId);
  await family.runCommand(startTimer, siblingId, 10);

  await family.setPlan('free');
  await family.advanceTime({ minutes: 10 });

  expect((await family.getSummary(siblingId)).timerSession).toMatchObject({ state: 'ended' });
  expect(await catchRefusal(family.runCommand(startTimer, siblingId, 10))).toEqual({
    code: 'profileUnavailable',
  });
});
