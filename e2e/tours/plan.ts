import type { Tour } from './tour';

export const PLAN_TOURS: Tour[] = [
  {
    name: 'tasks',
    launchOptions: { sample: 'premium' },
    routes: ['/parent/packs', '/parent/packs/[packId]'],
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.openTab('Plan');
      await app.tap('Ready-made task packs');
      await visitStop('packs-list', 'They are all free');
      await app.tap(/added$/);
      await visitStop('packs-preview', 'Who is it for?');
      await app.goBack();
      await app.goBack();
      await app.tap('Feed Biscuit');
      await app.tap('When and who');
      await visitStop('tasks-editor-options', 'Time of day');
      await app.tap('Delete task');
      await visitStop('tasks-delete', 'Delete task?');
      await app.closeSheet();
      await app.goBack();
      await app.tap('Add task');
      await visitStop('tasks-new', 'New task');
      await app.tap('Change the picture');
      await visitStop('tasks-picture-picker', 'Choose a picture');
      await app.closeSheet();
      await app.tap('Save task');
      await visitStop('tasks-editor-error', 'New task');
    },
  },
  {
    name: 'rewards',
    launchOptions: { sample: 'premium' },
    routes: ['/parent/reward', '/parent/reward-ideas'],
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.tap('Rewards');
      await app.tap('Reward ideas');
      await visitStop('rewards-ideas', 'Add as many as you like');
      await app.goBack();
      await app.tap(/^Bake/);
      await visitStop('rewards-editor', 'Edit reward');
      await app.tap('Delete reward');
      await visitStop('rewards-delete', 'Delete reward?');
      await app.closeSheet();
      await app.goBack();
      await app.tap('Add reward');
      await visitStop('rewards-new', 'New reward');
      await app.tap('Save reward');
      await visitStop('rewards-editor-error', 'New reward');
    },
  },
  {
    name: 'rules',
    launchOptions: { sample: 'premium' },
    routes: ['/parent/rule-set'],
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.tap('Time rules');
      await app.tap(/Edit$/);
      await visitStop('rules-editor', 'Unused time at midnight');
      await app.goBack();
      await app.tap('School holidays');
      await visitStop('rules-editor-special', 'Every year');
      await app.tap('Delete rules');
      await visitStop('rules-delete', 'Delete rules?');
      await app.closeSheet();
      await app.goBack();
      await app.tap('Weekend days');
      await visitStop('rules-weekend-days', 'Which days are your weekend?');
      await app.closeSheet();
      await app.tap('Calendar');
      await app.tap(/\b20 January/);
      await app.tap(/\b22 January/);
      await visitStop('calendar-selection', 'Change these days');
      await app.tap('Change these days');
      await visitStop('calendar-exception', 'Which rules apply?');
      await app.closeSheet();
      await app.goBack();
      await app.tap('Add rules');
      await visitStop('rules-add', 'For school days');
      await app.tap('Rules for one child');
      await visitStop('rules-new-profile', 'Whose rules?');
      await app.goBack();
      await app.tap('Add rules');
      await app.tap('Special days');
      await app.tap('Add dates');
      await visitStop('rules-dates', 'No days chosen');
      await app.closeSheet();
      await app.tap('Save rules');
      await visitStop('rules-editor-error', 'New special days');
    },
  },
];
