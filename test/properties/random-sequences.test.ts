// fast-check generates sequences of steps (steps.ts). A step is a command (command-generators.ts)
// or an event such as a clock jump (events.ts). Each sequence runs for a new family
// (run-sequence.ts), and the invariants (invariants.ts) are checked after every step.
//
// PROPERTY_SEED selects the sequences. PROPERTY_SEQUENCE_COUNT sets their number and prints totals.

import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';

import { isEventName } from './events';
import { INVARIANTS } from './invariants';
import { runSequence, UNEXPECTED_ERROR_CHECK } from './run-sequence';
import { sequenceArbitrary, type Step, STEP_NAMES } from './steps';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const SEQUENCE_COUNT = Number(process.env.PROPERTY_SEQUENCE_COUNT ?? 15);
const RUN_PARAMETERS = { seed: SEED, numRuns: SEQUENCE_COUNT };
const SEQUENCE_TIMEOUT_MS = 10_000;
const SHRINK_TIMEOUT_MS = 120_000;

type SequenceResult = Awaited<ReturnType<typeof runSequence>>;

const resultsBySequence = new Map<string, SequenceResult>();
const outcomes: SequenceResult['outcomes'] = [];

/** Every test generates the same sequences, so one run of each serves all of them. */
async function getSequenceResult(steps: Step[]) {
  // sql.js never yields to the event loop, so without this no timeout could fire.
  await setImmediate();
  const key = JSON.stringify(steps);
  const result = resultsBySequence.get(key) ?? (await runSequence(steps));
  resultsBySequence.set(key, result);
  return result;
}

function printTotals() {
  const commands = outcomes.filter(({ name }) => !isEventName(name));
  const refusedCount = commands.filter(({ refusal }) => refusal).length;
  process.stdout.write(
    `Seed ${SEED}: ${SEQUENCE_COUNT} sequences, ${commands.length} commands ` +
      `(${refusedCount} refused), ${outcomes.length - commands.length} events\n`,
  );
}

beforeAll(async () => {
  for (const steps of fc.sample(sequenceArbitrary, RUN_PARAMETERS)) {
    outcomes.push(...(await getSequenceResult(steps)).outcomes);
  }
  if (process.env.PROPERTY_SEQUENCE_COUNT) {
    printTotals();
  }
}, SEQUENCE_COUNT * SEQUENCE_TIMEOUT_MS);

it.each([UNEXPECTED_ERROR_CHECK, ...Object.keys(INVARIANTS)])(
  '%s',
  async (checkName) => {
    const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
      const { errorsByCheck, log } = await getSequenceResult(steps);
      if (errorsByCheck.has(checkName)) {
        const cause = errorsByCheck.get(checkName);
        throw new Error(`Failed at the last of these steps:\n${log.join('\n')}`, { cause });
      }
    });

    await fc.assert(property, {
      ...RUN_PARAMETERS,
      plugins: [fc.interruptAfterTimeLimit(SHRINK_TIMEOUT_MS, { failOnInterrupt: true })],
    });
  },
  SHRINK_TIMEOUT_MS + SEQUENCE_TIMEOUT_MS,
);

it('every command and event succeeds at least once', () => {
  const succeededNames = outcomes.filter(({ refusal }) => !refusal).map(({ name }) => name);

  expect(STEP_NAMES.filter((name) => !succeededNames.includes(name))).toEqual([]);
});
