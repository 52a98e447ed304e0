import type { Tour } from './tour';

export const LARGE_FAMILY_TOURS: Tour[] = [
  {
    name: 'member-large',
    launchOptions: { sample: 'large' },
    isMain: true,
    async run(app, visitStop) {
      await visitStop('picker-large', 'Who’s here?');
      await app.tap('Maximiliana');
      await visitStop('member-home-large', 'My tasks');
      await app.tap(/^Clear out.*I did it$/);
      await visitStop('report-large', 'How many?');
      await app.goBack();
      await app.tap('My activity');
      await visitStop('member-activity-large', 'How yesterday went');
      await app.goBack();
      await app.openTab('Rewards');
      await visitStop('member-rewards-large', 'Pick a reward');
      await app.openTab('Timer');
      await visitStop('timer-chooser-large', '’s timer');
      await app.tap(/^Start$/);
      await visitStop('timer-running-large', 'Ends at');
    },
  },
  {
    name: 'parent-large',
    launchOptions: { sample: 'large' },
    isMain: true,
    async run(app, visitStop) {
      await app.unlockParentMode();
      await visitStop('dashboard-large', '1 to review');
      await app.tap('Move Maximiliana');
      await visitStop('transfer-large', 'Swap');
      await app.selectOption('Adjust');
      await visitStop('transfer-adjust-large', 'Reason');
      await app.closeSheet();
      await app.tap('Print chart');
      await visitStop('chart-large', 'don’t fit');
      await app.goBack();
      await app.tap('Rest days');
      await app.selectOption('Everyone');
      await visitStop('rest-days-large', 'Unwell or away?');
      await app.goBack();
      await app.openTab('Review');
      await visitStop('review-large', 'Approve all');
      await app.openTab('Plan');
      await visitStop('tasks-large', 'Ready-made task packs');
      await app.selectOption('Rewards');
      await visitStop('rewards-large', 'Reward ideas');
      await app.openTab('History');
      await visitStop('history-large', 'Most done tasks');
      await app.tap(/Carried over from the paper/);
      await visitStop('history-adjustment-large', 'Reason');
      await app.closeSheet();
      await app.openTab('More');
      await visitStop('settings-more-large', 'Growing since');
      await app.tap('Profiles');
      await visitStop('profiles-large', 'Everyone has their own bank');
    },
  },
];
