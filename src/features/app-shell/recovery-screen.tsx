import { type ReactElement, useEffect, useState } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { PinColumns } from '@/core/pin/hash-credentials';
import { readStoredPin } from '@/core/pin/stored-pin';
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

/** Shown when the database cannot be opened. Erasing needs the PIN whenever it is readable. */
export function RecoveryScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const services = useServices();
  const [startOver, setStartOver] = useState<{ storedPin: PinColumns | null }>();
  const needsUpdate = getRefusal(error)?.code === 'databaseTooNew';
  useEffect(() => reportCrash(services, error), [services, error]);

  return (
    <AppTheme>
      <KeyboardProvider preload={false}>
        <FeedbackProvider>
          {startOver ? (
            <StartOverScreen
              storedPin={startOver.storedPin}
              onErased={onRetry}
              onCancel={() => setStartOver(undefined)}
            />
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
                  onPress={() =>
                    void readStoredPin(services).then((storedPin) => setStartOver({ storedPin }))
                  }
                />
              )}
            </MessageScreen>
          )}
        </FeedbackProvider>
      </KeyboardProvider>
    </AppTheme>
  );
}
