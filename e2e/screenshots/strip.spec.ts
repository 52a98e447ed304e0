import { expect } from '@playwright/test';

import { getScreenshotPath } from './screenshot-path';
import { test } from '../support/fixtures';
import { MAIN_SCREEN_TOURS } from '../tours/main-screens';
import { runTour } from '../tours/tour';

const STOP_NAMES = [
  'picker-family',
  'member-home',
  'review-report',
  'timer-running',
  'history-list',
];
const MAX_FILE_SIZE_BYTES = 600_000;

// The strip is as wide as a README's column, so the 2× scale matches a high-density display.
const STYLE = `
  body { margin: 0; }
  main { display: flex; gap: 16px; width: max-content; padding: 28px; background: #dde8dc; }
  img { width: 180px; border-radius: 20px; box-shadow: 0 0 0 1px rgb(20 50 35 / 12%); }
`;

test.use({ deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } });

test('strip', async ({ app, page, context }) => {
  test.slow();
  const imagesByStop = new Map<string, string>();
  for (const tour of MAIN_SCREEN_TOURS) {
    await app.launch(tour.launchOptions);
    await runTour(app, tour, async (stopName) => {
      if (STOP_NAMES.includes(stopName)) {
        imagesByStop.set(stopName, (await page.screenshot()).toString('base64'));
      }
    });
  }
  expect(new Set(imagesByStop.keys())).toEqual(new Set(STOP_NAMES));

  const images = STOP_NAMES.map(
    (name) => `<img src="data:image/png;base64,${imagesByStop.get(name)}">`,
  );
  const stripPage = await context.newPage();
  await stripPage.setContent(`<style>${STYLE}</style><main>${images.join('')}</main>`);
  const strip = await stripPage.getByRole('main').screenshot({ path: getScreenshotPath('strip') });

  expect(strip.byteLength).toBeLessThan(MAX_FILE_SIZE_BYTES);
});
