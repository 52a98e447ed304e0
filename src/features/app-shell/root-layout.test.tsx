import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { startTimer } from '@/core/timer/timer-commands';
import { createDeferred, failStatements } from '@test/fault-injection';
import { flushUpdates, press } from '@test/interactions';
import {
  navigate,
  renderApp,
  renderMemberHome,
  renderParentMode,
  waitInBackground,
} from '@test/render-app';
import { createTestFamily } from '@test/test-family';
import type { TestServices } from '@test/test-services';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const LIST_QUERIES = /from "(Task|Reward|Report)"/;

async function executeSql({ sqlStorage }: TestServices, sql: string) {
  return (await sqlStorage.openConnection()).execute(sql);
}

describe('launch', () => {
  it('keeps the splash screen until the data is ready', async () => {
    const { services } = await createTestFamily();
    const connection = await services.sqlStorage.openConnection();
    const opening = createDeferred<typeof connection>();
    jest.spyOn(services.sqlStorage, 'openConnection').mockReturnValueOnce(opening.promise);
    jest.mocked(hideSplashScreen).mockClear();

    await renderApp(services);
    expect(hideSplashScreen).not.toHaveBeenCalled();

    opening.resolve(connection);
    await flushUpdates();
    expect(hideSplashScreen).toHaveBeenCalled();
    expect(screen.getByText('Maya')).toBeOnTheScreen();
  });

  it.each([
    ['the database fails to open', /PRAGMA/],
    ['the profiles fail to load', /from "Streak"/],
  ])('offers a retry and keeps the data when %s', async (_name, failingStatements) => {
    const { services } = await createTestFamily();
    const removeFault = failStatements(services, failingStatements);

    await renderApp(services);
    expect(screen.getByText('Your data didn’t open')).toBeOnTheScreen();

    removeFault();
    await press('Try again');
    expect(screen.getByText('Maya')).toBeOnTheScreen();
  });

  it('marks the balances as out of date until a failed rollover succeeds', async () => {
    const family = await createTestFamily();
    await family.setDefaultRules({ allowanceMin: 30 });
    family.services.clock.advance({ days: 1 });
    const removeFault = failStatements(family.services, /update "Balance"/);

    await renderMemberHome(family);
    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
    removeFault();
    await press('Refresh');

    expect(screen.getByLabelText('Screen time today, 30 min')).toBeOnTheScreen();
    expect(screen.queryByText(/may be out of date/)).toBeNull();
  });

  it('removes the flags and notifications that an interrupted erase left', async () => {
    const family = await createTestFamily();
    const { services } = family;
    await family.addMinutes({ todayMin: 10 });
    await family.runCommand(startTimer, family.profileId, 10);
    await services.keyValueStorage.setItem('reportDraft', '{}');
    await family.core.eraseDatabase();

    await renderApp(services);

    expect(services.keyValueStorage.items.size).toBe(0);
    expect(services.notifications.listScheduled()).toEqual([]);
  });

  it('asks for an update and offers no erase when the database is newer', async () => {
    const { services } = await createTestFamily();
    await executeSql(services, 'PRAGMA user_version = 999');

    await renderApp(services);

    expect(screen.getByText('Time for an update')).toBeOnTheScreen();
    expect(screen.queryByText('It still doesn’t open')).toBeNull();
    expect(await executeSql(services, 'PRAGMA user_version')).toEqual([[999]]);
  });
});

describe('error boundary', () => {
  async function crashProfilePicker() {
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const { services } = await createTestFamily();
    await executeSql(services, "UPDATE Profile SET colour = 'unknown'");
    await renderApp(services);
    consoleError.mockRestore();
    return services;
  }

  it('reports a rendering error without its message', async () => {
    const services = await crashProfilePicker();

    expect(services.telemetry.crashes).toEqual([
      {
        errorClass: 'TypeError',
        errorCode: null,
        stackFrames: expect.not.arrayContaining([expect.stringMatching(/\/|Cannot read/)]),
        appVersion: '1.0.0',
        platform: services.deviceInfo.platform,
      },
    ]);
  });

  it('opens the app again', async () => {
    const services = await crashProfilePicker();
    await executeSql(services, "UPDATE Profile SET colour = 'blue'");

    await press('Open again');

    expect(screen.getByText('Maya')).toBeOnTheScreen();
  });
});

describe('a failing query', () => {
  async function listPathsWithoutErrorState(paths: string[]) {
    const failedPaths = [];
    for (const path of paths) {
      await navigate(path);
      if (screen.queryAllByText('This didn’t load').length === 0) {
        failedPaths.push(path);
      }
    }
    return failedPaths;
  }

  it('gives an error state on each member screen', async () => {
    const family = await createTestFamily();
    const home = `/member/${family.profileId}`;
    const paths = [home, `${home}/rewards`, `${home}/report?taskId=${await family.addTask()}`];
    failStatements(family.services, LIST_QUERIES);
    await renderApp(family.services);

    expect(await listPathsWithoutErrorState(paths)).toEqual([]);
  });

  it('gives an error state on each parent screen', async () => {
    const family = await createTestFamily();
    const paths = [
      '/parent',
      '/parent/review',
      '/parent/plan/tasks',
      '/parent/plan/rewards',
      '/parent/task',
      '/parent/reward',
      '/parent/reward-ideas',
      '/parent/packs',
      '/parent/packs/morningRoutine',
      '/parent/log-task',
    ];
    failStatements(family.services, LIST_QUERIES);
    await renderParentMode(family);

    expect(await listPathsWithoutErrorState(paths)).toEqual([]);
  });

  it('is reported, and runs again on Try again', async () => {
    const family = await createTestFamily();
    await family.addReward({ name: 'Bake together' });
    const removeFault = failStatements(family.services, /from "Reward"/);
    await renderApp(family.services, `/member/${family.profileId}/rewards`);

    removeFault();
    await press('Try again');

    expect(screen.getByText('Bake together')).toBeOnTheScreen();
    expect(family.services.telemetry.crashes).not.toEqual([]);
  });

  it('marks the balances as out of date until they refresh', async () => {
    const family = await createTestFamily();
    await renderMemberHome(family);
    await family.addMinutes({ todayMin: 30 });
    const removeFault = failStatements(family.services, /from "Streak"/);

    await waitInBackground(family.services, { seconds: 1 });
    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();

    removeFault();
    await press('Refresh');
    expect(screen.getByLabelText('Screen time today, 30 min')).toBeOnTheScreen();
    expect(screen.queryByText(/may be out of date/)).toBeNull();
  });
});
