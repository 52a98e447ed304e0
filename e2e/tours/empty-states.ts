import type { Tour } from './tour';

export const EMPTY_STATE_TOURS: Tour[] = [
  {
    name: 'member-empty',
    launchOptions: { sample: 'new' },
    async run(app, visitStop) {
      await visitStop('picker-new', 'Who’s here?');
      await app.tap('Elsa');
      await visitStop('member-home-empty', 'No tasks today');
      await app.tap('My activity');
      await visitStop('member-activity-empty', 'Nothing here yet');
      await app.goBack();
      await app.openTab('Timer');
      await visitStop('timer-empty', 'No minutes right now');
      await app.openTab('Rewards');
      await visitStop('member-rewards-empty', 'No rewards yet');
    },
  },
  {
    name: 'parent-empty',
    launchOptions: { sample: 'new' },
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.tap('Hide');
      await visitStop('dashboard-empty', 'Nothing to review');
      await app.tap('Log a task');
      await visitStop('log-task-empty', 'No tasks to log');
      await app.goBack();
      await app.openTab('Review');
      await visitStop('review-empty', 'All caught up');
      await app.openTab('History');
      await visitStop('history-empty', 'No history yet');
      await app.openTab('More');
      await app.tap('Photo storage');
      await visitStop('storage-empty', 'No photos stored');
      await app.goBack();
      await app.openTab('Plan');
      await visitStop('tasks-empty', 'No tasks yet');
      await app.selectOption('Rewards');
      await visitStop('rewards-empty', 'No rewards yet');
      await app.selectOption('Time rules');
      await visitStop('rules-initial', 'In use today');
      await app.tap(/Edit$/);
      await app.tap('Increase');
      await app.tap('Save rules');
      await visitStop('rules-allowance-offer', 'Start today?');
    },
  },
  {
    name: 'premium-empty',
    launchOptions: { sample: 'new' },
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.tap('Premium');
      await app.tap('Subscribe for');
      await app.tap('Continue');
      await app.tap('Calendar');
      await visitStop('calendar-empty', 'No exceptions planned');
      await app.goBack();
      await app.tap('Print chart');
      await visitStop('chart-empty', 'No tasks to print');
    },
  },
];
