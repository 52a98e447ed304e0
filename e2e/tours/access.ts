import { SAMPLE_CREDENTIALS } from '@dev/samples/credentials';

import type { Tour } from './tour';

export const ACCESS_TOURS: Tour[] = [
  {
    name: 'onboarding',
    launchOptions: {},
    routes: ['/onboarding', '/onboarding/setup'],
    isMain: true,
    async run(app, visitStop) {
      await visitStop('onboarding-welcome', 'Set up our family');
      await app.tap('Set up our family');
      await visitStop('onboarding-pin', 'Choose a parent PIN');
      await app.enterPin();
      await app.tap('Continue');
      await app.enterPin('9999');
      await visitStop('onboarding-pin-repeat', 'Enter it once more');
      await app.tap('Continue');
      await visitStop('onboarding-pin-mismatch', 'didn’t match');
      await app.enterPin();
      await app.tap('Continue');
      await app.enterPin();
      await app.tap('Continue');
      await visitStop('onboarding-recovery', 'If you forget your PIN');
      await app.selectOption('Write my own');
      await app.tap('Continue');
      await visitStop('onboarding-recovery-errors', 'Your question');
      await app.fillField('Your question', 'Where did we meet?');
      await app.fillField('Your answer', 'Lisbon');
      await app.tap('Continue');
      await visitStop('onboarding-family-name', 'Name your family');
      await app.fillField('Family name', 'The Parkers');
      await app.tap('Continue');
      await visitStop('onboarding-profile', 'Who’s earning minutes?');
      await app.tap('Finish');
      await visitStop('onboarding-profile-error', 'Who’s earning minutes?');
      await app.fillField('Name', 'Robin');
      await app.tap('Finish');
      await visitStop('dashboard-checklist', 'Let’s get started');
    },
  },
  {
    name: 'pin-recovery',
    launchOptions: { sample: 'new' },
    routes: ['/pin/recover'],
    async run(app, visitStop) {
      await app.tap('Parent');
      await app.enterPin('0000');
      await visitStop('pin-wrong', 'Wrong PIN');
      for (let attemptCount = 1; attemptCount < 5; attemptCount += 1) {
        await app.getControl('0 digits entered', 'img').waitFor();
        await app.enterPin('0000');
      }
      await visitStop('pin-locked-out', 'Too many tries');
      await app.tap('Forgot PIN?');
      await visitStop('pin-recovery', 'Give the answer you saved');
      await app.fillField('Your answer', 'Basil');
      await app.tap('Continue');
      await visitStop('pin-recovery-wrong', 'That isn’t the answer');
      await app.fillField('Your answer', SAMPLE_CREDENTIALS.recovery.answer);
      await app.tap('Continue');
      await visitStop('pin-reset', 'Choose a parent PIN');
    },
  },
];
