import { expect } from '@playwright/test';

import type { Tour } from './tour';
import { SAMPLE_PHOTO } from '../support/input-files';

export const MEMBER_TOURS: Tour[] = [
  {
    name: 'member-reports',
    launchOptions: { sample: 'premium', deny: 'camera,gallery' },
    async run(app, visitStop) {
      await app.tap('Maya');
      await app.waitForCelebration();
      await app.tap('Tidy my room');
      await visitStop('report-withdraw', 'Sent this by mistake?');
      await app.closeSheet();
      await app.tap('Feed Biscuit');
      await visitStop('report-retry', 'A parent says');
      await app.goBack();
      await app.tap('Read a chapter');
      await app.tap('Take a photo');
      await visitStop('report-camera-denied', 'The camera is off');
      await app.tap('Choose one');
      await visitStop('report-gallery-denied', 'Photos are off');
      await app.fillField('How many?', '0');
      await app.tap('Send');
      await visitStop('report-error', /^Send$/);
      await app.goBack();
      await visitStop('report-discard', 'Leave without saving?');
      await app.closeSheet();
      await app.fillField('How many?', '2');
      await app.tap('Send');
      await visitStop('report-sent', 'Sent!');
    },
  },
  {
    name: 'member-rewards',
    launchOptions: { sample: 'premium' },
    async run(app, visitStop) {
      await app.tap('Maya');
      await app.waitForCelebration();
      await app.openTab('Rewards');
      await app.tap('Saving for');
      await visitStop('member-reward-goal', 'Stop saving for this');
      await app.closeSheet();
      await app.tap(/set aside/);
      await visitStop('member-reward-withdraw', 'Changed your mind?');
      await app.tap('Take it back');
      await visitStop('member-reward-withdrawn', 'back in your bank');
      await app.tap(/^(?!Saving).* to go$/);
      await visitStop('member-reward-unaffordable', 'Save for this');
      await app.closeSheet();
      await app.tap(/Ask for it$/);
      await visitStop('member-reward-affordable', 'Ask a parent');
      await app.tap('Ask a parent');
      await visitStop('member-reward-asked', 'Asked!');
    },
  },
  {
    name: 'member-single',
    launchOptions: { sample: 'free' },
    isMain: true,
    async run(app, visitStop) {
      await visitStop('picker-single', 'Who’s here?');
      await app.tap('Elsa');
      await app.waitForCelebration();
      await visitStop('member-home-free', 'My tasks');
      await app.tap(/I did it$/);
      await app.chooseFile('Choose one', SAMPLE_PHOTO);
      await app.getControl('Remove the photo').waitFor();
      await app.fillField('Note', 'I did it before breakfast.');
      await visitStop('report-photo', 'Tell a parent');
    },
  },
  {
    name: 'member-all-done',
    launchOptions: { sample: 'new' },
    async run(app, visitStop) {
      await app.tap('Elsa');
      await app.tap('Switch profile');
      await app.unlockParentMode();
      await app.openTab('Plan');
      await app.tap('Add task');
      await app.fillField('Task name', 'Water the plants');
      await app.tap('Save task');
      await app.lockParentMode();
      await app.tap('Elsa');
      await app.tap('Water the plants');
      await app.tap('Send for');
      await app.tap('Switch profile');
      await app.unlockParentMode();
      await app.openTab('Review');
      await app.tap('Approve all');
      await visitStop('review-approved', 'All caught up');
      await app.lockParentMode();
      await app.tap('Elsa');
      await visitStop('member-minutes-arrived', 'Minutes for you!');
      await app.getText('Minutes for you!').waitFor({ state: 'hidden' });
      await visitStop('member-all-done', 'All done for today!');
      await app.advanceClock(24 * 60);
      await visitStop('member-new-day', 'It’s a new day');
    },
  },
  {
    name: 'timer-states',
    launchOptions: { sample: 'premium', deny: 'exactAlarms' },
    async run(app, visitStop) {
      await app.tap('Maya');
      await app.waitForCelebration();
      await app.openTab('Timer');
      await app.fillField('Minutes', '999');
      await visitStop('timer-error', 'Maya’s timer');
      await app.tap('15 min');
      await app.tap(/^Start$/);
      await visitStop('timer-alerts-late', 'Alerts may be late');
      await app.tap('Pause');
      await visitStop('timer-paused', 'Resume');
      await app.openTab('My day');
      await visitStop('member-home-timer-paused', 'Paused ·');
      await app.openTab('Timer');
      // The button ignores a tap that follows Pause within the double-tap interval.
      await expect(async () => {
        await app.tap('Resume');
        await app.getText('Ends at').waitFor();
      }).toPass();
      await app.advanceClock(15);
      await visitStop('timer-notification', 'Time’s up, Maya');
      await app.getText('Time’s up, Maya').click();
      await visitStop('timer-ended', 'That was your 15 minutes');
    },
  },
  {
    name: 'alerts-denied',
    launchOptions: { sample: 'premium', deny: 'notifications' },
    async run(app, visitStop) {
      await app.tap('Theo');
      await visitStop('member-home-timer-running', 'Timer on');
      await app.openTab('Timer');
      await visitStop('timer-alerts-denied', 'Alerts are off');
      await app.openTab('My day');
      await app.tap('Switch profile');
      await app.unlockParentMode();
      await app.openTab('More');
      await app.tap('Notifications');
      await visitStop('settings-notifications-denied', 'Alerts are off');
    },
  },
];
