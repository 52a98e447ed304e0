import { useRef, useState } from 'react';

import { getRefusal } from '@/core/refusal';
import { reportCrash } from '@/core/telemetry/crash-report';
import { useServices } from '@/state/services';
import { useFeedback } from '@/ui/overlays/feedback';
import { motion } from '@/ui/theme/tokens';

import { describeError } from './error-messages';
import { openPaywall } from './open-paywall';

export interface Action<Args extends unknown[] = []> {
  run: (...args: Args) => void;
  /** Becomes `true` only when the task outlasts `motion.loadingDelayMs`. */
  isPending: boolean;
}

interface ActionOptions {
  /** Shows the failure in the form instead of in a toast. */
  onError?: (message: string) => void;
}

/**
 * Turns an async function into an event handler. It ignores taps while it runs, opens the Paywall
 * at a plan limit, and shows any other failure in the family's words.
 */
export function useAction<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
  { onError }: ActionOptions = {},
): Action<Args> {
  const services = useServices();
  const { showError } = useFeedback();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  function handleError(error: unknown): void {
    const refusal = getRefusal(error);
    if (!refusal) {
      reportCrash(services, error);
    }
    if (refusal?.code === 'premiumRequired') {
      openPaywall(refusal.feature);
    } else if (refusal?.code !== 'alreadyHandled') {
      (onError ?? showError)(describeError(error));
    }
  }

  function run(...args: Args): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    const timeoutId = setTimeout(() => setIsPending(true), motion.loadingDelayMs);
    void task(...args)
      .catch(handleError)
      .finally(() => {
        isRunningRef.current = false;
        clearTimeout(timeoutId);
        setIsPending(false);
      });
  }

  return { run, isPending };
}

export interface InlineAction<Args extends unknown[] = []> extends Action<Args> {
  errorMessage: string | undefined;
}

/** A `useAction` that holds its failure in `errorMessage` until the next run, with no toast. */
export function useInlineAction<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
): InlineAction<Args> {
  const [errorMessage, setErrorMessage] = useState<string>();
  const action = useAction(
    (...args: Args) => {
      setErrorMessage(undefined);
      return task(...args);
    },
    { onError: setErrorMessage },
  );
  return { ...action, errorMessage };
}
