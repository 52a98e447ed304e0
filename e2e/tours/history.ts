import type { Tour } from './tour';

export const HISTORY_TOURS: Tour[] = [
  {
    name: 'history-filters',
    launchOptions: { sample: 'premium' },
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.openTab('History');
      await app.tap('Most done tasks');
      await visitStop('history-top-tasks', 'Most done tasks');
      await app.tap('Export');
      await visitStop('history-export', /\d+ rows/);
      await app.closeSheet();
      await app.tap('Profile:');
      await visitStop('history-profile-filter', 'Whose history?');
      await app.closeSheet();
      await app.tap('Days:');
      await visitStop('history-period-filter', 'Which days?');
      await app.selectOption('Choose dates');
      await visitStop('history-dates', 'Show these days');
      await app.closeSheet();
      await app.tap('Type:');
      await visitStop('history-type-filter', 'Which activity?');
      await app.selectOption(/Added or taken by a parent/);
      await visitStop('history-no-matches', 'Nothing to show');
    },
  },
  {
    name: 'history-details',
    launchOptions: { sample: 'premium' },
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.openTab('Review');
      await app.tap('Approve all');
      await app.getText('I even did under the bed').waitFor({ state: 'hidden' });
      await app.openTab('History');
      await app.tap(/^Tidy my room.*Maya/);
      await visitStop('history-report', 'I even did under the bed');
      await app.tap('Remove photo');
      await visitStop('history-remove-photo', 'Remove this photo?');
    },
  },
];
