import type { Tour } from './tour';

export const DASHBOARD_TOURS: Tour[] = [
  {
    name: 'transfers',
    launchOptions: { sample: 'premium' },
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.tap('Move Maya');
      await app.fillField('Minutes', '500');
      await visitStop('transfer-over-limit', /^Use \d+/);
      await app.selectOption('To reserved');
      await visitStop('transfer-to-reserved', 'Swap');
      await app.selectOption('Adjust');
      await visitStop('transfer-adjust', 'Reason');
      await app.tap('Add 10 min');
      await visitStop('transfer-adjust-error', 'Reason');
      await app.fillField('Reason', 'Helped Grandma');
      await app.tap('Add 10 min');
      await visitStop('transfer-undo-toast', 'Added 10 min');
    },
  },
  {
    name: 'review',
    launchOptions: { sample: 'premium' },
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.openTab('Review');
      await app.tap('View the photo');
      await app.getControl('Close the photo').waitFor();
      await visitStop('review-photo', 'Approve all');
      await app.tap('Close the photo');
      await app.tap('Approve part');
      await visitStop('review-partial', 'Comment');
      await app.closeSheet();
      await app.tap('Ask again');
      await visitStop('review-retry', 'What needs another try?');
      await app.tap('Send back');
      await visitStop('review-retry-error', 'What needs another try?');
      await app.closeSheet();
      await app.tap('Delete report');
      await visitStop('review-delete', 'Delete this report?');
      await app.closeSheet();
      await app.tap('Approve several');
      await visitStop('review-several', 'Approve together');
      await app.tap('Cancel');
      await app.tap(/film/i);
      await visitStop('review-reward', 'Mark as given');
    },
  },
  {
    name: 'review-answers',
    launchOptions: { sample: 'premium' },
    async run(app, visitStop) {
      await app.tap('Maya');
      await app.waitForCelebration();
      await app.tap('Switch profile');
      await app.unlockParentMode();
      await app.openTab('Review');
      await app.tap(/film/i);
      await app.tap('Mark as given');
      await app.getText('film night given').waitFor();
      await app.tap('Feed Biscuit');
      await visitStop('review-sent-back', 'Fresh water too');
      await app.closeSheet();
      await app.lockParentMode();
      await app.tap('Maya');
      await visitStop('member-reward-answer', 'It’s a yes!');
    },
  },
  {
    name: 'shortcuts',
    launchOptions: { sample: 'premium' },
    routes: ['/parent/log-task', '/parent/rest-days', '/parent/chart'],
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.tap('Log a task');
      await visitStop('log-task-list', 'Which task?');
      await app.tap('Read a chapter');
      await visitStop('log-task-sheet', 'It is recorded as done');
      await app.closeSheet();
      await app.goBack();
      await app.tap('Print chart');
      await visitStop('chart-preview', 'Print or share');
      await app.goBack();
      await app.tap('Rest days');
      await visitStop('rest-days-month', 'Unwell or away?');
      await app.tap(/\b11 January/);
      await app.tap(/\b13 January/);
      await visitStop('rest-days-selection', 'Mark 3 days');
      await app.tap('Mark 3 days');
      await visitStop('rest-days-marked', 'Rest days marked');
    },
  },
  {
    name: 'date-notice',
    launchOptions: { sample: 'new' },
    async run(app, visitStop) {
      await app.advanceClock(-5 * 24 * 60);
      await app.unlockParentMode();
      await visitStop('dashboard-date-notice', 'The date changed');
      await app.tap('Use today’s date');
      await visitStop('dashboard-date-confirm', 'Go back to');
    },
  },
];
