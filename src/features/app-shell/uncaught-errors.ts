import type { Services } from '@/core/services';
import { reportCrash } from '@/core/telemetry/crash-report';

/** Passes errors outside React's rendering through the crash filter, then to the default handler. */
export function reportUncaughtErrors(services: Services): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    reportCrash(services, error);
    defaultHandler(error, isFatal);
  });
}
