import type { Tour } from './tour';

export const MAIN_SCREEN_TOURS: Tour[] = [
  {
    name: 'member-main',
    launchOptions: { sample: 'premium' },
    routes: [
      '/',
      '/member/[profileId]',
      '/member/[profileId]/report',
      '/member/[profileId]/timer',
      '/member/[profileId]/rewards',
      '/member/[profileId]/activity',
    ],
    isMain: true,
    async run(app, visitStop) {
      await visitStop('picker-family', 'Who’s here?');
      await app.tap('Maya');
      await app.waitForCelebration();
      await visitStop('member-home', 'My tasks');
      await app.tap('Read a chapter');
      await visitStop('report-form', 'How many?');
      await app.goBack();
      await app.tap('My activity');
      await visitStop('member-activity', 'How yesterday went');
      await app.goBack();
      await app.openTab('Rewards');
      await visitStop('member-rewards', 'Pick a reward');
      await app.openTab('Timer');
      await visitStop('timer-chooser', 'Maya’s timer');
      await app.tap('30 min');
      await app.tap(/^Start$/);
      await app.getText('Ends at').waitFor();
      await app.advanceClock(11);
      await visitStop('timer-running', /^18:\d\d$/);
    },
  },
  {
    name: 'parent-main',
    launchOptions: { sample: 'premium' },
    routes: [
      '/pin',
      '/parent',
      '/parent/review',
      '/parent/plan/tasks',
      '/parent/plan/rewards',
      '/parent/plan/rules',
      '/parent/task',
      '/parent/calendar',
      '/parent/history',
      '/parent/more',
    ],
    isMain: true,
    async run(app, visitStop) {
      await app.tap('Parent');
      await visitStop('pin-entry', 'Parent PIN');
      await app.enterPin();
      await visitStop('dashboard-family', '3 to review');
      await app.tap('Move Maya');
      await visitStop('transfer-to-today', 'Swap');
      await app.closeSheet();
      await app.openTab('Review');
      await visitStop('review-report', 'Approve all');
      await app.openTab('Plan');
      await visitStop('tasks-list', 'Ready-made task packs');
      await app.tap('Read a chapter');
      await visitStop('tasks-editor', 'Daily limit');
      await app.goBack();
      await app.selectOption('Rewards');
      await visitStop('rewards-list', 'Reward ideas');
      await app.selectOption('Time rules');
      await visitStop('rules-list', 'In use today');
      await app.tap('Calendar');
      await visitStop('calendar-month', 'Exceptions');
      await app.goBack();
      await app.openTab('History');
      await visitStop('history-list', 'Most done tasks');
      await app.openTab('More');
      await visitStop('settings-more', 'Growing since');
    },
  },
];
