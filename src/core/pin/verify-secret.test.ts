import { TEST_PIN, TEST_RECOVERY } from '@test/builders';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { advanceLockout } from './attempts';
import { verifyPin, verifyRecoveryAnswer } from './verify-secret';

let family: TestFamily;

beforeEach(async () => {
  family = await createTestFamily();
});

describe.each([
  ['pin', verifyPin, TEST_PIN, 'wrongPin'],
  ['recoveryAnswer', verifyRecoveryAnswer, TEST_RECOVERY.answer, 'wrongRecoveryAnswer'],
] as const)('the %s check', (kind, verifySecret, correctSecret, code) => {
  function enterSecret(secret: string) {
    return catchRefusal(family.runQuery(verifySecret, secret));
  }

  function enterWrongSecrets(attemptCount: number) {
    return Promise.all(Array.from({ length: attemptCount }, () => enterSecret('0000')));
  }

  it('counts down four wrong attempts and locks for 60 s on the fifth', async () => {
    expect(await enterWrongSecrets(5)).toEqual([
      ...[4, 3, 2, 1].map((remainingAttemptCount) => ({ code, remainingAttemptCount })),
      { code: 'lockedOut', remainingSec: 60 },
    ]);
  });

  it('resets the count after the correct secret', async () => {
    await enterWrongSecrets(4);

    expect(await enterSecret(correctSecret)).toBeNull();
    expect(await enterSecret('0000')).toEqual({ code, remainingAttemptCount: 4 });
  });

  it('keeps the count across a restart', async () => {
    await enterWrongSecrets(4);

    await family.restart();

    expect(await enterSecret('0000')).toMatchObject({ code: 'lockedOut' });
  });

  describe('during a lockout', () => {
    beforeEach(() => enterWrongSecrets(5));

    it('refuses the correct secret, also after a restart', async () => {
      family.services.clock.advance({ seconds: 59 });
      await family.restart();

      expect(await enterSecret(correctSecret)).toEqual({ code: 'lockedOut', remainingSec: 1 });
    });

    it('gives five new attempts after 60 s, whatever was entered meanwhile', async () => {
      family.services.clock.advance({ seconds: 30 });
      await enterWrongSecrets(7);

      family.services.clock.advance({ seconds: 30 });

      expect(await enterSecret('0000')).toEqual({ code, remainingAttemptCount: 4 });
    });

    it('is not lengthened when the clock moves backwards', async () => {
      family.services.clock.advance({ seconds: 20 });
      await family.runQuery(advanceLockout, kind);

      family.services.clock.advance({ days: -1 });
      expect(await family.runQuery(advanceLockout, kind)).toBe(40);

      family.services.clock.advance({ seconds: 40 });
      expect(await enterSecret(correctSecret)).toBeNull();
    });
  });
});
