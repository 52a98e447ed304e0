import type { Page } from '@playwright/test';

import { DEFAULT_THEME_NAME, THEME_NAMES, type ThemeName } from '@/core/family/appearance';

import { getScreenshotPath } from './screenshot-path';
import type { AppDriver } from '../support/app-driver';
import { type Device, PHONE, SMALL_PHONE, TABLET } from '../support/devices';
import { test } from '../support/fixtures';
import { waitUntilStable } from '../support/wait-until-stable';
import { TOURS } from '../tours/catalogue';
import { runTour, type Tour } from '../tours/tour';

/** A shorter scroll distance reveals only padding. */
const MIN_SCROLL_DISTANCE_PX = 24;

interface Variant {
  name: string;
  device: Device;
  tours: Tour[];
  colorScheme?: 'dark';
  themeName?: ThemeName;
}

const MAIN_TOURS = TOURS.filter(({ isMain }) => isMain);
const THEME_TOURS = MAIN_TOURS.filter(({ launchOptions }) => launchOptions.sample === 'premium');
const PREMIUM_THEME_NAMES = THEME_NAMES.filter((name) => name !== DEFAULT_THEME_NAME);

const VARIANTS: Variant[] = [
  { name: 'light', device: PHONE, tours: TOURS },
  { name: 'dark', device: PHONE, tours: TOURS, colorScheme: 'dark' },
  { name: 'small', device: SMALL_PHONE, tours: MAIN_TOURS },
  { name: 'tablet', device: TABLET, tours: MAIN_TOURS },
  ...PREMIUM_THEME_NAMES.map((name) => ({
    name,
    device: PHONE,
    tours: THEME_TOURS,
    themeName: name,
  })),
];

async function selectTheme(app: AppDriver, themeName: ThemeName) {
  await app.unlockParentMode();
  await app.openTab('More');
  await app.tap('Appearance');
  await app.page.getByRole('radio', { name: themeName }).click();
  await app.page.getByRole('radio', { name: themeName, checked: true }).waitFor();
  await app.goBack();
  await app.lockParentMode();
}

/** Runs in the page. Returns the vertical scroller of the top sheet or the current screen. */
function findScroller(minDistance: number) {
  const topDialog = [...document.querySelectorAll('[role="dialog"]')].at(-1);
  return [...document.querySelectorAll('div')].findLast(
    (element) =>
      element.scrollHeight - element.clientHeight >= minDistance &&
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY) &&
      !element.closest('[aria-hidden="true"]') &&
      (!topDialog || element.contains(topDialog)),
  );
}

async function captureStop(page: Page, baseName: string) {
  const scroller = (await page.evaluateHandle(findScroller, MIN_SCROLL_DISTANCE_PX)).asElement();
  if (!scroller) {
    await page.screenshot({ path: getScreenshotPath(baseName) });
    return;
  }

  await scroller.evaluate((element) => (element.scrollTop = 0));
  await page.screenshot({ path: getScreenshotPath(baseName) });
  await scroller.evaluate((element) => (element.scrollTop = element.scrollHeight));
  await waitUntilStable(page);
  await page.screenshot({ path: getScreenshotPath(`${baseName}-end`) });
  await scroller.evaluate((element) => (element.scrollTop = 0));
}

for (const { name, device, tours, colorScheme = 'light', themeName } of VARIANTS) {
  test.describe(() => {
    test.use({ ...device, colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    for (const tour of tours) {
      // `--grep dark:` selects a variant, `--grep :paywall` a tour, and `--grep dark:paywall` both.
      test(`${name}:${tour.name}`, async ({ app, page }) => {
        await app.launch(tour.launchOptions);
        if (themeName) {
          await selectTheme(app, themeName);
        }
        await runTour(app, tour, (stopName) => captureStop(page, `${name}/${stopName}`));
      });
    }
  });
}
