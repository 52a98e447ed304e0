import { expect } from '@playwright/test';

import { findLayoutViolations } from './layout-violations';
import { PHONE, SMALL_PHONE } from '../support/devices';
import { test } from '../support/fixtures';
import { waitUntilStable } from '../support/wait-until-stable';
import { TOURS } from '../tours/catalogue';
import { ROUTES } from '../tours/routes';
import { runTour } from '../tours/tour';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('the tours cover every route file', () => {
  const coveredRoutes = TOURS.flatMap(({ routes = [] }) => routes);

  expect(new Set(coveredRoutes)).toEqual(new Set(ROUTES));
});

for (const tour of TOURS) {
  test(`the ${tour.name} tour has no layout violation`, async ({ app, page }) => {
    await app.launch(tour.launchOptions);

    // Resizing at each stop avoids a second launch, which is the slowest part of a tour.
    await runTour(app, tour, async (stopName) => {
      for (const { viewport } of [SMALL_PHONE, PHONE]) {
        await page.setViewportSize(viewport);
        await waitUntilStable(page);
        expect
          .soft(await findLayoutViolations(page), `${stopName} at ${viewport.width}`)
          .toEqual([]);
      }
    });
  });
}
