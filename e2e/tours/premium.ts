import { SKELETON, type Tour } from './tour';

export const PREMIUM_TOURS: Tour[] = [
  {
    name: 'paywall',
    launchOptions: { sample: 'new', billing: 'unreachable' },
    routes: ['/parent/paywall'],
    isMain: true,
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.tap('Premium');
      await visitStop('paywall-unavailable', 'Try again');
      await app.setBillingMode('slow');
      await app.tap('Try again');
      await visitStop('paywall-loading', SKELETON);
      await visitStop('paywall-offer', 'Subscribe for');
      await app.setBillingMode('pending');
      await app.tap('Subscribe for');
      await visitStop('paywall-pending', 'Waiting for approval');
      await app.approvePurchase();
      await visitStop('paywall-purchased', 'Welcome to Premium');
    },
  },
  {
    name: 'free-limits',
    launchOptions: { sample: 'free' },
    async run(app, visitStop) {
      await app.unlockParentMode();
      await visitStop('dashboard-free', '1 to review');
      await app.tap('Calendar');
      await visitStop('calendar-locked', 'Some days are different');
      await app.tap('See Premium');
      await visitStop('paywall-reason', 'Subscribe for');
      await app.goBack();
      await app.goBack();
      await app.tap('Print chart');
      await visitStop('chart-locked', 'A chart for the fridge');
      await app.goBack();
      await app.tap('Profiles');
      await app.tap('Add a profile');
      await visitStop('profiles-limit', 'Free includes');
      await app.goBack();
      await app.goBack();
      await app.tap('Time rules');
      await visitStop('rules-free', 'When days differ');
      await app.tap('Add rules');
      await visitStop('rules-add-locked', 'For school days');
      await app.closeSheet();
      await app.openTab('History');
      await visitStop('history-free', 'Most done tasks');
      await app.tap('Days:');
      await visitStop('history-period-locked', 'With Premium');
      await app.closeSheet();
      await app.openTab('More');
      await app.tap('Appearance');
      await visitStop('settings-appearance-locked', 'The locked themes');
    },
  },
  {
    name: 'downgrade',
    launchOptions: { sample: 'premium', refundPurchase: '' },
    async run(app, visitStop) {
      await app.getText('Theo').waitFor({ state: 'hidden' });
      await app.unlockParentMode();
      await visitStop('dashboard-read-only', 'Minutes are kept');
      await app.tap('Calendar');
      await visitStop('calendar-read-only', 'Kept from Premium');
      await app.tap(/Remove$/);
      await visitStop('calendar-remove', 'Remove exception?');
      await app.closeSheet();
      await app.goBack();
      await app.tap('Profiles');
      await visitStop('profiles-read-only', 'The others are read-only');
      await app.tap('Theo');
      await visitStop('profiles-editor-read-only', 'Read-only profile');
      await app.goBack();
      await app.goBack();
      await app.openTab('Review');
      await visitStop('review-read-only', 'from read-only profiles');
      await app.openTab('Plan');
      await visitStop('tasks-read-only', 'Read-only');
      await app.tap(/Read-only$/);
      await visitStop('tasks-editor-read-only', 'kept but read-only');
      await app.goBack();
      await app.tap('Add task');
      await visitStop('tasks-limit', 'Free includes');
      await app.goBack();
      await app.selectOption('Time rules');
      await visitStop('rules-read-only', 'Kept from Premium');
      await app.tap('Weekend rules');
      await visitStop('rules-sheet-read-only', 'kept but read-only');
    },
  },
];
