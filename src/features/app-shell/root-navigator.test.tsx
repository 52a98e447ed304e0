import { screen } from '@testing-library/react-native';

import { press } from '@test/interactions';
import {
  listRoutePaths,
  navigate,
  renderApp,
  renderAppFromLink,
  renderParentMode,
} from '@test/render-app';
import { createTestFamily } from '@test/test-family';
import { createTestServices } from '@test/test-services';

import { redirectSystemPath } from './system-links';

const PARENT_PATHS = listRoutePaths().filter((path) => path.startsWith('/parent'));

function isProfilePickerOpen() {
  return screen.queryByText('Who’s here?') !== null;
}

describe('parent routes', () => {
  it('are listed from the app directory', () => {
    expect(PARENT_PATHS).toEqual(
      expect.arrayContaining(['/parent', '/parent/plan/tasks', '/parent/packs/packId']),
    );
  });

  it('are closed to a launch URL', async () => {
    const { services } = await createTestFamily();
    const closedPaths = [];

    for (const path of PARENT_PATHS) {
      const app = await renderApp(services, path);
      if (isProfilePickerOpen()) {
        closedPaths.push(path);
      }
      app.unmount();
    }

    expect(closedPaths).toEqual(PARENT_PATHS);
  });

  it('are closed to navigation after Lock', async () => {
    await renderParentMode(await createTestFamily());
    await press('Lock');
    const closedPaths = [];

    for (const path of PARENT_PATHS) {
      await navigate(path);
      if (isProfilePickerOpen()) {
        closedPaths.push(path);
      }
    }

    expect(closedPaths).toEqual(PARENT_PATHS);
  });

  it('are closed before onboarding', async () => {
    await renderApp(createTestServices(), '/parent/review');

    expect(screen.getByRole('button', { name: 'Set up our family' })).toBeOnTheScreen();
  });
});

describe('the router', () => {
  it('closes onboarding once a family exists', async () => {
    await renderApp((await createTestFamily()).services, '/onboarding/restore');

    expect(isProfilePickerOpen()).toBe(true);
  });

  it('leads from an unknown path to the Profile Picker', async () => {
    await renderApp((await createTestFamily()).services, '/unknown');

    await press('Go to the start');

    expect(isProfilePickerOpen()).toBe(true);
  });

  it('leads from an unknown path to the dashboard in Parent Mode', async () => {
    const app = await renderParentMode(await createTestFamily(), '/unknown');

    await press('Go to the start');

    expect(app.getPathname()).toBe('/parent');
  });
});

describe('a link from another app', () => {
  it('launches the app at its start', async () => {
    const { services, profileId } = await createTestFamily();

    await renderAppFromLink(services, `/member/${profileId}/timer`);

    expect(isProfilePickerOpen()).toBe(true);
  });

  it('causes no navigation in a running app', () => {
    expect(redirectSystemPath({ initial: false })).toBeNull();
  });
});
