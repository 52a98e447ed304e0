import { readDatabaseSnapshot } from '@test/database-snapshot';
import { COMMAND_NAMES, type CommandName, runNamedCommand } from '@test/properties/commands';
import { catchRefusal } from '@test/refusals';
import type { TestFamily } from '@test/test-family';

import { createFixture, type Fixture } from './fixture';
import { SCENARIOS } from './scenarios';

// A rollover needs a family and a later device date, and it stops a paused timer.
const NAMES_WITHOUT_ROLLOVER: CommandName[] = ['createFamily', 'resetToDeviceDay', 'resumeTimer'];

async function readDeviceState(family: TestFamily) {
  const { photos, notifications } = family.services;
  return {
    database: await readDatabaseSnapshot(family),
    photos: await photos.listPhotos(),
    notifications: notifications.listScheduled(),
  };
}

/** `failedSql` is `undefined` when `request` ends before the statement at `failureIndex`. */
async function runWithSqlFailure(
  family: TestFamily,
  failureIndex: number,
  request: () => Promise<unknown>,
) {
  const statements: string[] = [];
  family.services.sqlStorage.onExecute = (sql) => {
    statements.push(sql);
    if (statements.length === failureIndex + 1) {
      throw new Error(`Injected failure at statement ${failureIndex}`);
    }
  };
  const error = await catchRefusal(request());
  family.services.sqlStorage.onExecute = null;
  return { error, failedSql: statements[failureIndex] };
}

/** Fails the first statement, then the second and so on, until the command runs to its end. */
async function expectAtomicCommand(family: TestFamily, name: CommandName, args: unknown[]) {
  const initialState = await readDeviceState(family);
  const failedStatements: string[] = [];
  const runNextAttempt = () =>
    runWithSqlFailure(family, failedStatements.length, () => runNamedCommand(family, name, args));

  let attempt = await runNextAttempt();
  while (attempt.failedSql !== undefined) {
    // `failedSql` is on both sides so that the diff of a failure shows the statement.
    expect({ ...attempt, state: await readDeviceState(family) }).toEqual({
      error: expect.any(Error),
      failedSql: attempt.failedSql,
      state: initialState,
    });
    failedStatements.push(attempt.failedSql);
    attempt = await runNextAttempt();
  }

  // A scenario that is refused or has no effect would pass the loop without proving anything.
  expect(attempt.error).toBeNull();
  expect(failedStatements.at(-1)).toBe('COMMIT');
  expect(await readDeviceState(family)).not.toEqual(initialState);
}

describe('a failure at any SQL statement changes no row, photo or notification', () => {
  let fixture: Fixture;

  beforeEach(async () => {
    fixture = await createFixture();
  });

  afterEach(() => fixture.family.services.sqlStorage.deleteDatabase());

  it.each(COMMAND_NAMES)('in %s', async (name) => {
    const args = await SCENARIOS[name](fixture);

    await expectAtomicCommand(fixture.family, name, args);
  });

  it.each(COMMAND_NAMES.filter((name) => !NAMES_WITHOUT_ROLLOVER.includes(name)))(
    'in %s with a rollover due',
    async (name) => {
      const args = await SCENARIOS[name](fixture);
      fixture.family.services.clock.advance({ minutes: 10 });

      await expectAtomicCommand(fixture.family, name, args);
    },
  );
});
