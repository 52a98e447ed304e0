import { setImmediate } from 'node:timers/promises';

import { failStatements } from '@test/fault-injection';
import { createTestFamily, type TestFamily } from '@test/test-family';

let family: TestFamily;
let events: string[];

beforeEach(async () => {
  family = await createTestFamily();
  events = [];
});

async function recordEvent(name: string) {
  events.push(name);
}

function runWithEffect(effect: () => Promise<void>) {
  return family.runCommand(async ({ afterCommit }) => afterCommit(effect));
}

describe('an afterCommit effect', () => {
  it('runs after COMMIT and before the command resolves', async () => {
    family.services.sqlStorage.onExecute = (sql) => events.push(sql);

    await runWithEffect(() => recordEvent('effect'));

    expect(events.slice(-2)).toEqual(['COMMIT', 'effect']);
  });

  it('does not run when the command fails', async () => {
    const command = family.runCommand(async ({ afterCommit }) => {
      afterCommit(() => recordEvent('effect'));
      throw new Error('Command failed');
    });

    await expect(command).rejects.toThrow('Command failed');
    expect(events).toEqual([]);
  });

  it('does not run when COMMIT fails', async () => {
    failStatements(family.services, /^COMMIT/);

    await expect(runWithEffect(() => recordEvent('effect'))).rejects.toThrow('disk I/O error');
    expect(events).toEqual([]);
  });

  it('waits for the slower effect of an earlier command', async () => {
    await Promise.all([
      runWithEffect(() => setImmediate('slow').then(recordEvent)),
      runWithEffect(() => recordEvent('fast')),
    ]);

    expect(events).toEqual(['slow', 'fast']);
  });

  it('runs after an earlier effect failed', async () => {
    const failedCommand = runWithEffect(() => Promise.reject(new Error('Effect failed')));
    await expect(failedCommand).rejects.toThrow('Effect failed');

    await runWithEffect(() => recordEvent('effect'));

    expect(events).toEqual(['effect']);
  });
});
