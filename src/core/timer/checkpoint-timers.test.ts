import { createTestFamily, type TestFamily } from '@test/test-family';

import { getNextCheckpointAt } from './checkpoint-timers';
import { pauseTimer, startTimer } from './timer-commands';
import { findCurrentSession, listCurrentSessions } from './timer-queries';

let family: TestFamily;

beforeEach(async () => {
  family = await createTestFamily();
  await family.addMinutes({ todayMin: 10 });
  await family.runCommand(startTimer, family.profileId, 10);
});

describe('checkpointTimers', () => {
  function getSession() {
    return family.runQuery(findCurrentSession, family.profileId);
  }

  it('continues from the stored time after the clock moves backwards', async () => {
    await family.advanceTime({ minutes: 4 });

    await family.advanceTime({ hours: -1 });
    expect(await getSession()).toMatchObject({ remainingSec: 360 });

    await family.advanceTime({ minutes: 1 });
    expect(await getSession()).toMatchObject({ remainingSec: 300 });
  });

  it('does not restart an ended session when the clock moves backwards', async () => {
    await family.advanceTime({ minutes: 11 });

    await family.advanceTime({ minutes: -11 });

    expect(await getSession()).toMatchObject({ state: 'ended', remainingSec: 0 });
  });

  it('loses no fraction of a second between checkpoints', async () => {
    await family.advanceTime({ seconds: 1.5 });
    await family.advanceTime({ seconds: 1.5 });

    expect(await getSession()).toMatchObject({ remainingSec: 597 });
  });

  it('ends a session that ran out while the app was closed', async () => {
    await family.restart();

    await family.advanceTime({ minutes: 30 });

    expect(await getSession()).toMatchObject({ state: 'ended', remainingSec: 0 });
    expect(await family.getBalance()).toMatchObject({ todayMin: 0 });
  });

  it('dismisses a session more than an hour after its end', async () => {
    await family.advanceTime({ minutes: 71 });

    expect(await getSession()).toBeNull();
  });
});

describe('getNextCheckpointAt', () => {
  async function getNextCheckpoint() {
    const instant = await family.runQuery(async (context) =>
      getNextCheckpointAt(await listCurrentSessions(context), context),
    );
    return new Date(instant).toISOString();
  }

  it('is a minute ahead while a session runs', async () => {
    expect(await getNextCheckpoint()).toBe('2027-01-04T15:01:00.000Z');
  });

  it("is the session's end during its last minute", async () => {
    await family.advanceTime({ minutes: 9, seconds: 40 });

    expect(await getNextCheckpoint()).toBe('2027-01-04T15:10:00.000Z');
  });

  it('is midnight while no session runs', async () => {
    await family.runCommand(pauseTimer, family.profileId);

    expect(await getNextCheckpoint()).toBe('2027-01-05T00:00:00.000Z');
  });

  it('is at most a day ahead while the device date is far behind', async () => {
    await family.runCommand(pauseTimer, family.profileId);
    family.services.clock.setTime('2026-01-04T15:00:00Z');

    expect(await getNextCheckpoint()).toBe('2026-01-05T15:00:00.000Z');
  });
});
