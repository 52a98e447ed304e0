import { getRefusal } from '@/core/refusal';
import { readDatabaseSnapshot } from '@test/database-snapshot';

import { COMMAND_GENERATORS } from './command-generators';
import { runNamedCommand } from './commands';
import { type Device, runOnNewDevice } from './device';
import { EVENTS, isEventName } from './events';
import { INVARIANTS, type Observation, type Transition } from './invariants';
import { RandomInput } from './random-input';
import type { Step, StepName } from './steps';

export const UNEXPECTED_ERROR_CHECK = 'every step succeeds or is refused';

const ONBOARDING_STEP: Step = { name: 'createFamily', seed: 0 };

/** Returns the step's refusal or `null`, and throws any other error. */
async function runStep(device: Device, name: StepName, input: RandomInput, log: string[]) {
  const { time, timeZone } = device.services.clock;
  const label = `${new Date(time).toISOString()} ${timeZone} ${name}`;
  try {
    if (isEventName(name)) {
      log.push(label);
      await EVENTS[name](device, input);
    } else {
      const args = COMMAND_GENERATORS[name](input);
      log.push(`${label} ${JSON.stringify(args)}`);
      await runNamedCommand(device.core, name, args);
    }
    return null;
  } catch (error) {
    const refusal = getRefusal(error);
    if (!refusal) {
      throw error;
    }
    log.push(`  refused: ${refusal.code}`);
    return refusal;
  }
}

async function findViolations(observation: Observation) {
  const errorsByCheck = new Map<string, unknown>();
  for (const [checkName, checkInvariant] of Object.entries(INVARIANTS)) {
    try {
      await checkInvariant(observation);
    } catch (error) {
      errorsByCheck.set(checkName, error);
    }
  }
  return errorsByCheck;
}

/** Runs `steps` for a new family, and stops at the first step that fails a check. */
export function runSequence(steps: Step[]) {
  return runOnNewDevice(async (device) => {
    const history: Transition[] = [];
    const log: string[] = [];
    let errorsByCheck = new Map<string, unknown>();

    for (const { name, seed } of [ONBOARDING_STEP, ...steps]) {
      const before = history.at(-1)?.after ?? (await readDatabaseSnapshot(device.core));
      const input = new RandomInput(seed, before, device.services);
      try {
        const refusal = await runStep(device, name, input, log);
        const after = await readDatabaseSnapshot(device.core);
        const transition = { name, refusal, before, after };
        history.push(transition);
        const isLastStep = history.length > steps.length;
        errorsByCheck = await findViolations({ ...transition, device, history, isLastStep });
      } catch (error) {
        errorsByCheck.set(UNEXPECTED_ERROR_CHECK, error);
      }
      if (errorsByCheck.size > 0) {
        break;
      }
    }
    return {
      errorsByCheck,
      log,
      outcomes: history.map(({ name, refusal }) => ({ name, refusal })),
    };
  });
}
