import path from 'node:path';

import { act, screen } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';
import { getMockContext, type MockContextConfig, renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { MS_PER_SEC } from '@/core/time/duration';
import { ServicesContext } from '@/state/services';

import { TEST_PIN } from './builders';
import type { Duration } from './fakes/fake-clock';
import { enterPin, flushUpdates, press } from './interactions';
import type { TestFamily } from './test-family';
import type { TestServices } from './test-services';

const APP_DIRECTORY = path.resolve(__dirname, '../app');

// Loading the routes now keeps their first transformation out of the first test's timeout.
const routes = getMockContext(APP_DIRECTORY);
const routesWithoutLinkFilter = Object.fromEntries(
  routes
    .keys()
    .filter((key) => !key.includes('+native-intent'))
    .map((key) => [key.replace(/^\.\/|\.tsx$/g, ''), routes(key)]),
);

const appStateListeners = new Set<(status: AppStateStatus) => void>();
beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Lists the path of every screen in the app directory. A dynamic segment has its name as its value. */
export function listRoutePaths() {
  return routes
    .keys()
    .filter((key) => !/\/[_+]/.test(key))
    .map((key) => key.replace(/^\.|\/\(\w+\)|[[\]]|(\/index)?\.tsx$/g, '') || '/');
}

async function renderRoutes(
  context: MockContextConfig,
  services: TestServices,
  initialUrl: string,
) {
  const app = renderRouter(context, {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushUpdates();
  return app;
}

/**
 * Launches the app with its real routes on `services`. `initialUrl` bypasses the filter for outside
 * links, so only the route guards decide whether it opens.
 */
export function renderApp(services: TestServices, initialUrl = '/') {
  return renderRoutes(routesWithoutLinkFilter, services, initialUrl);
}

/** Launches the app as a link from another app does. */
export function renderAppFromLink(services: TestServices, url: string) {
  return renderRoutes(APP_DIRECTORY, services, url);
}

/** Ends the app, as the system does, and launches it again. */
export async function restartApp(services: TestServices) {
  await setAppState('background');
  screen.unmount();
  await flushUpdates();
  AppState.currentState = 'active';
  return renderApp(services);
}

export async function navigate(href: Href) {
  act(() => router.navigate(href));
  await flushUpdates();
}

/** Goes from the Profile Picker to the dashboard. */
export async function unlockParentMode() {
  await press(/^Parent/);
  await enterPin(TEST_PIN);
}

/** Launches the app, enters the PIN and opens `href`. */
export async function renderParentMode(family: TestFamily, href?: Href) {
  const app = await renderApp(family.services, '/pin');
  await enterPin(TEST_PIN);
  if (href) {
    await navigate(href);
  }
  return app;
}

/** Launches the app and picks the profile called `name`. */
export async function renderMemberHome(family: TestFamily, name = 'Maya') {
  const app = await renderApp(family.services);
  await press(new RegExp(`^${name}`));
  return app;
}

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  act(() => appStateListeners.forEach((listener) => listener(status)));
  await flushUpdates();
}

/** Lets time pass while the app is open: the clock moves and the due timeouts run. */
export async function waitInForeground({ clock }: TestServices, duration: Duration) {
  const startTime = clock.getTime();
  clock.advance(duration);
  await act(async () => jest.advanceTimersByTime(clock.getTime() - startTime));
  await flushUpdates(MS_PER_SEC);
}

/** Lets time pass while the app is in the background, where timeouts do not run, and returns to it. */
export async function waitInBackground({ clock }: TestServices, duration: Duration) {
  await setAppState('background');
  clock.advance(duration);
  await setAppState('active');
}
