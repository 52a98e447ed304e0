import { type ReactElement, useEffect, useState } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { getRefusal } from '@/core/refusal';
import { reportCrash } from '@/core/telemetry/crash-report';
import { describeError } from '@/features/common/error-messages';
import { useServices } from '@/state/services';
import { Button } from '@/ui/components/button';
import { FeedbackProvider } from '@/ui/overlays/feedback';

import { AppTheme } from './app-theme';
import { MessageScreen } from './message-screen';
import { StartOverScreen } from './start-over-screen';

const OPEN_FAILED_MESSAGE =
  'Nothing has been deleted. Check that the device has free space, or restart it, then try again.';

/** Shown when the database cannot be opened. The data is erased only on a typed confirmation. */
export function RecoveryScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const services = useServices();
  const [isStartingOver, setIsStartingOver] = useState(false);
  const needsUpdate = getRefusal(error)?.code === 'databaseTooNew';
  useEffect(() => reportCrash(services, error), [services, error]);

  return (
    <AppTheme>
      <KeyboardProvider preload={false}>
        <FeedbackProvider>
          {isStartingOver ? (
            <StartOverScreen onErased={onRetry} onCancel={() => setIsStartingOver(false)} />
          ) : (
            <MessageScreen
              illustration="error"
              title={needsUpdate ? 'Time for an update' : 'Your data didn’t open'}
              message={needsUpdate ? describeError(error) : OPEN_FAILED_MESSAGE}
              action={{ label: 'Try again', onPress: onRetry }}
            >
              {!needsUpdate && (
                <Button
                  label="It still doesn’t open"
                  variant="plain"
                  size="small"
                  onPress={() => setIsStartingOver(true)}
                />
              )}
            </MessageScreen>
          )}
        </FeedbackProvider>
      </KeyboardProvider>
    </AppTheme>
  );
}
