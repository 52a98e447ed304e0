import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from '@/core/services';
import { ServicesContext } from '@/state/services';

import { reportUncaughtErrors } from './uncaught-errors';

const routes = require.context('../../../app', true, /\.tsx?$/);

/** Starts the app on `services`. Each entry point calls it once. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  reportUncaughtErrors(services);

  registerRootComponent(function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
