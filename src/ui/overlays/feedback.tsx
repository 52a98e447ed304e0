import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';

import type { LabelledAction } from '@/ui/components/link-button';
import { playHaptic } from '@/ui/motion/haptics';

import { Celebration, type CelebrationMessage } from './celebration';
import { Toast, type ToastMessage } from './toast';
import { useTimedMessage } from './use-timed-message';

const CELEBRATION_DURATION_MS = 2200;

interface Feedback {
  showSuccess: (text: string, action?: LabelledAction) => void;
  showError: (text: string) => void;
  hideToast: () => void;
  showCelebration: (message: CelebrationMessage) => void;
}

const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) {
    throw new Error('useFeedback must be called inside FeedbackProvider');
  }
  return feedback;
}

function getToastDurationMs({ tone, action }: ToastMessage): number {
  return action || tone === 'error' ? 7000 : 3000;
}

function getCelebrationDurationMs(): number {
  return CELEBRATION_DURATION_MS;
}

/** Shows one toast and one celebration at a time, above the screens and sheets. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const { current: toast, show: showToast, hide: hideToast } = useTimedMessage(getToastDurationMs);
  const {
    current: celebration,
    show: showCelebration,
    hide: hideCelebration,
  } = useTimedMessage<CelebrationMessage>(getCelebrationDurationMs);

  const feedback = useMemo<Feedback>(
    () => ({
      showSuccess: (text, action) => {
        playHaptic('success');
        showToast({ tone: 'success', text, action });
      },
      showError: (text) => {
        playHaptic('error');
        showToast({ tone: 'error', text });
      },
      hideToast,
      showCelebration: (message) => {
        playHaptic('success');
        showCelebration(message);
      },
    }),
    [showToast, hideToast, showCelebration],
  );

  return (
    <FeedbackContext value={feedback}>
      {children}
      {celebration && (
        <Celebration
          key={`celebration-${celebration.key}`}
          {...celebration.message}
          onHide={hideCelebration}
        />
      )}
      {toast && <Toast key={`toast-${toast.key}`} {...toast.message} onHide={hideToast} />}
    </FeedbackContext>
  );
}
