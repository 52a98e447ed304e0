import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { reportCrash } from '@/core/telemetry/crash-report';
import { useServices } from '@/state/services';

import { AppTheme } from './app-theme';
import { MessageScreen } from './message-screen';

/** Replaces the app after an error during rendering. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const services = useServices();
  useEffect(() => reportCrash(services, error), [services, error]);

  return (
    <AppTheme>
      <MessageScreen
        illustration="error"
        title="Something went wrong"
        message="Everything you saved is safe, and any running timer is still counting."
        action={{ label: 'Open again', onPress: () => void retry() }}
      />
    </AppTheme>
  );
}
