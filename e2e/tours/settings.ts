import type { Tour } from './tour';

export const SETTINGS_TOURS: Tour[] = [
  {
    name: 'settings',
    launchOptions: { sample: 'new' },
    routes: [
      '/parent/settings/family-name',
      '/parent/settings/pin',
      '/parent/settings/recovery',
      '/parent/settings/notifications',
    ],
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.openTab('More');
      await visitStop('settings-more-free', 'Growing since');
      await app.tap('Family name');
      await visitStop('settings-family-name', 'Rename your family');
      await app.goBack();
      await app.tap('Change PIN');
      await visitStop('settings-current-pin', 'Enter your current PIN');
      await app.enterPin();
      await visitStop('settings-new-pin', 'Choose a parent PIN');
      await app.goBack();
      await app.tap('Recovery question');
      await app.enterPin();
      await visitStop('settings-recovery', 'If you forget your PIN');
      await app.goBack();
      await app.tap('Notifications');
      await visitStop('settings-notifications', 'Alerts need your permission');
      await app.tap('Daily reminder', 'switch');
      await visitStop('settings-notifications-allowed', 'Alerts are allowed');
      await app.tap('Remind me at');
      await visitStop('settings-reminder-hour', 'Remind me at');
    },
  },
  {
    name: 'privacy',
    launchOptions: { sample: 'new' },
    routes: ['/parent/privacy', '/parent/terms', '/parent/settings/erase'],
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.openTab('More');
      await app.tap('Privacy statement');
      await visitStop('settings-privacy', 'It all stays on this device');
      await app.goBack();
      await app.tap('Terms of use');
      await visitStop('settings-terms', 'In plain words');
      await app.goBack();
      await app.tap('Erase all data');
      await app.enterPin();
      await visitStop('settings-erase', 'This can’t be undone');
      await app.goBack();
      await app.tap('Restore purchases');
      await visitStop('settings-no-purchase', 'no subscription to restore');
    },
  },
  {
    name: 'profiles',
    launchOptions: { sample: 'premium' },
    routes: ['/parent/profiles', '/parent/profile', '/parent/settings/appearance'],
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.openTab('More');
      await app.tap('Appearance');
      await visitStop('settings-appearance', 'Light or dark');
      await app.goBack();
      await app.tap('Premium');
      await visitStop('paywall-subscribed', 'Your family has Premium');
      await app.goBack();
      await app.tap('Profiles');
      await visitStop('profiles-list', 'Everyone has their own bank');
      await app.tap('Add a profile');
      await visitStop('profiles-new', 'New profile');
      await app.goBack();
      await app.tap('Sam');
      await visitStop('profiles-editor', 'Edit profile');
      await app.tap('Archive profile');
      await visitStop('profiles-archive', 'Archive Sam?');
      await app.tap(/^Archive$/);
      await visitStop('profiles-archived', 'Bring back');
    },
  },
];
