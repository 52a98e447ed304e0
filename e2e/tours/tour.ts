import { expect, test } from '@playwright/test';

import { findRoute } from './routes';
import type { AppDriver, LaunchOptions, TextPattern } from '../support/app-driver';
import { waitUntilStable } from '../support/wait-until-stable';

/** Passed in place of a stop's text when the stop shows a loading skeleton. */
export const SKELETON = Symbol('skeleton');

/** Waits for `expectedContent`, then hands the screen to the audit or the screenshot run. */
type VisitStop = (name: string, expectedContent: TextPattern | typeof SKELETON) => Promise<void>;

export interface Tour {
  name: string;
  launchOptions: LaunchOptions;
  /** The routes that this tour covers. It fails unless it stops on each of them. */
  routes?: string[];
  /** Also captured on a small phone, on a tablet and, with the `premium` sample, in each theme. */
  isMain?: boolean;
  run(app: AppDriver, visitStop: VisitStop): Promise<void>;
}

/** Runs `tour` on a launched app and calls `onStop` at each stop, once the screen is stable. */
export async function runTour(
  app: AppDriver,
  tour: Tour,
  onStop: (stopName: string) => Promise<void>,
): Promise<void> {
  const { page } = app;
  const skeletons = page.getByRole('progressbar', { name: /^Loading/ });
  const visitedRoutes: string[] = [];

  await tour.run(app, (name, expectedContent) =>
    test.step(name, async () => {
      if (expectedContent === SKELETON) {
        await expect(skeletons.first()).toBeVisible();
      } else {
        await expect(app.getText(expectedContent)).toBeVisible();
        await expect(skeletons.first()).not.toBeInViewport();
      }
      await waitUntilStable(page);
      visitedRoutes.push(findRoute(new URL(page.url()).pathname));
      await onStop(name);
    }),
  );

  expect(visitedRoutes).toEqual(expect.arrayContaining(tour.routes ?? []));
}
