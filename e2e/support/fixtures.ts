import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './app-driver';
import { type DeviceOptions, PHONE } from './devices';
import { recordRuntimeViolations } from './runtime-violations';

/** A test that uses `app` also fails on a console error or a request to another origin. */
export const test = baseTest.extend<DeviceOptions & { app: AppDriver }>({
  safeAreaInsets: [PHONE.safeAreaInsets, { option: true }],

  app: async ({ page, baseURL, safeAreaInsets }, runTest) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    const violations = recordRuntimeViolations(page, baseURL);

    await runTest(new AppDriver(page));

    expect(violations).toEqual([]);
  },
});
