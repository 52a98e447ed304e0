import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';

import { AppStatusProvider } from '@/state/app-status';
import { CoreContext } from '@/state/core';
import { ParentModeProvider } from '@/state/parent-mode';
import { useRuntime } from '@/state/runtime';
import { useServices } from '@/state/services';
import { FONT_ASSETS } from '@/ui/theme/fonts';

import { AppFrame } from './app-frame';
import { RecoveryScreen } from './recovery-screen';

function Startup({ onRetry }: { onRetry: () => void }): ReactElement | null {
  const state = useRuntime(useServices());
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // Without its fonts the app is still usable in the system's.
  const isSettled = state.status !== 'starting' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isSettled) {
      hideSplashScreen();
    }
  }, [isSettled]);

  if (!isSettled) {
    return null;
  }
  if (state.status === 'failed') {
    return <RecoveryScreen error={state.error} onRetry={onRetry} />;
  }
  return (
    <CoreContext value={state.runtime.core}>
      <QueryClientProvider client={state.runtime.queryClient}>
        <AppStatusProvider initialStatus={state.runtime.initialStatus}>
          <ParentModeProvider>
            <AppFrame />
          </ParentModeProvider>
        </AppStatusProvider>
      </QueryClientProvider>
    </CoreContext>
  );
}

export function RootLayout(): ReactElement {
  const [attemptCount, setAttemptCount] = useState(1);
  return <Startup key={attemptCount} onRetry={() => setAttemptCount(attemptCount + 1)} />;
}
