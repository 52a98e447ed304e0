import { existsSync } from 'node:fs';

import { test } from './support/fixtures';
import { getSampleStatePath } from './support/sample-state-path';
import { TOURS } from './tours/catalogue';

const sampleNames = new Set(TOURS.flatMap(({ launchOptions }) => launchOptions.sample ?? []));

for (const sample of sampleNames) {
  test(`save the storage state of the ${sample} sample`, async ({ app, page, context }) => {
    const statePath = getSampleStatePath(sample);
    test.skip(existsSync(statePath), 'The state is already saved for this build');

    // The fault stops the app from opening, and so from changing, the sample once it is built.
    await app.openUrl('/', { sample, fault: 'databaseOpen' });
    await page.goto('about:blank');
    await context.storageState({ path: statePath, indexedDB: true, opfs: true });
  });
}
