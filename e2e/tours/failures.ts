import { SKELETON, type Tour } from './tour';
import type { AppDriver } from '../support/app-driver';
import { INJECTED_FAULT_PREFIX } from '../support/runtime-violations';

/** Makes the next screen that formats a date throw while it renders. */
async function injectDateFormatFault(app: AppDriver) {
  await app.page.evaluate((message) => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      get() {
        throw new Error(message);
      },
    });
  }, `${INJECTED_FAULT_PREFIX}: dateFormat`);
}

export const FAILURE_TOURS: Tour[] = [
  {
    name: 'database-recovery',
    launchOptions: { fault: 'databaseOpen' },
    async run(app, visitStop) {
      await visitStop('app-recovery', 'Your data didn’t open');
      await app.tap('It still doesn’t open');
      await visitStop('app-start-over', 'This is a job for a parent');
    },
  },
  {
    name: 'not-found',
    launchOptions: {},
    routes: ['/+not-found'],
    async run(app, visitStop) {
      await app.openUrl('/no-such-page');
      await visitStop('app-not-found', 'Nothing here');
    },
  },
  {
    name: 'render-error',
    launchOptions: { sample: 'new' },
    async run(app, visitStop) {
      await injectDateFormatFault(app);
      await app.tap('Elsa');
      await visitStop('app-crash', 'Something went wrong');
    },
  },
  {
    name: 'slow-queries',
    launchOptions: { sample: 'new' },
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.getText('Let’s get started').waitFor();
      await app.setFault('querySlow');
      await app.openTab('Plan');
      await visitStop('tasks-loading', SKELETON);
      await app.openTab('History');
      await visitStop('history-loading', SKELETON);
      await app.openTab('More');
      await app.tap('Photo storage');
      await visitStop('storage-loading', SKELETON);
      await app.goBack();
      await app.tap('Save a backup');
      await app.tap(/^Save a backup$/);
      await visitStop('backup-progress', 'Making your backup');
    },
  },
  {
    name: 'failed-queries',
    launchOptions: { sample: 'new' },
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.getText('Let’s get started').waitFor();
      await app.setFault('queryError');
      await app.tap('Calendar');
      await visitStop('calendar-error', 'This didn’t load');
      await app.goBack();
      await app.openTab('Plan');
      await visitStop('tasks-error', 'This didn’t load');
      await app.openTab('History');
      await visitStop('history-error', 'This didn’t load');
    },
  },
  {
    name: 'stale-data',
    launchOptions: { sample: 'new' },
    async run(app, visitStop) {
      await app.tap('Elsa');
      await app.setFault('queryError');
      await app.openTab('Rewards');
      await visitStop('member-rewards-error', 'This didn’t load');
      await app.advanceClock(24 * 60);
      await visitStop('app-stale-data', 'may be out of date');
    },
  },
];
