import type { Services } from '@/core/services';
import { reportCrash } from '@/core/telemetry/crash-report';

/** For work that no screen waits for and that runs again later: a failure is only reported. */
export function runDetached(services: Services, task: Promise<unknown>): void {
  task.catch((error: unknown) => reportCrash(services, error));
}
