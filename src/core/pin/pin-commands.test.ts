import { requireFamily } from '@/core/family/family-queries';
import { TEST_PIN, TEST_RECOVERY } from '@test/builders';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { changePin, changeRecovery, resetPin } from './pin-commands';
import { verifyPin, verifyRecoveryAnswer } from './verify-secret';

let family: TestFamily;

beforeEach(async () => {
  family = await createTestFamily();
});

function enterPin(pin: string) {
  return catchRefusal(family.runQuery(verifyPin, pin));
}

function enterAnswer(answer: string) {
  return catchRefusal(family.runQuery(verifyRecoveryAnswer, answer));
}

describe('changePin', () => {
  function runChange(currentPin: string, newPin: string) {
    return catchRefusal(family.runCommand(changePin, { currentPin, newPin }));
  }

  it('replaces the PIN and stores its length, leading zeros included', async () => {
    await runChange(TEST_PIN, '001357');

    expect(await enterPin(TEST_PIN)).toMatchObject({ code: 'wrongPin' });
    expect(await enterPin('001357')).toBeNull();
    expect(await family.runQuery(requireFamily)).toMatchObject({ pinLength: 6 });
  });

  it.each(['123', '1234567', '12a4', '1234\n'])('refuses the new PIN %j', async (newPin) => {
    expect(await runChange(TEST_PIN, newPin)).toMatchObject({ code: 'invalidInput' });
  });

  it('counts a wrong current PIN although its transaction rolls back', async () => {
    await runChange('0000', '1357');

    expect(await enterPin('1357')).toEqual({ code: 'wrongPin', remainingAttemptCount: 3 });
  });
});

describe('resetPin', () => {
  it('sets a new PIN and ends the lockout', async () => {
    await Promise.all(Array.from({ length: 5 }, () => enterPin('0000')));

    await family.runCommand(resetPin, { recoveryAnswer: TEST_RECOVERY.answer, newPin: '1357' });

    expect(await enterPin('1357')).toBeNull();
  });

  it('keeps the PIN after a wrong answer', async () => {
    const reset = family.runCommand(resetPin, { recoveryAnswer: 'Waiter', newPin: '1357' });

    expect(await catchRefusal(reset)).toMatchObject({ code: 'wrongRecoveryAnswer' });
    expect(await enterPin(TEST_PIN)).toBeNull();
  });
});

describe('changeRecovery', () => {
  function runChange(currentPin: string, answer: string) {
    const recovery = { question: 'Where did we meet?', answer };
    return catchRefusal(family.runCommand(changeRecovery, { currentPin, recovery }));
  }

  it('requires the current PIN', async () => {
    expect(await runChange('0000', 'Leeds')).toMatchObject({ code: 'wrongPin' });
  });

  it('makes the earlier answer wrong', async () => {
    await runChange(TEST_PIN, 'Leeds');

    expect(await enterAnswer(TEST_RECOVERY.answer)).toMatchObject({ code: 'wrongRecoveryAnswer' });
  });

  it.each([
    ['letter case', 'Hauptstraße', 'HAUPTSTRASSE'],
    ['extra spaces', 'New York', '  New   York '],
    ['Unicode form', 'Caf\u00e9', 'Cafe\u0301'],
    ['the kind of apostrophe', 'St Mary’s', "St Mary's"],
  ])('sets an answer that ignores %s', async (_, storedAnswer, enteredAnswer) => {
    await runChange(TEST_PIN, storedAnswer);

    expect(await enterAnswer(enteredAnswer)).toBeNull();
  });
});
