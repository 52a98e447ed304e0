import type { AppDriver } from '../support/app-driver';

/** Enters `pin` twice and a recovery answer, and leaves the recovery step unsubmitted. */
export async function createCredentials(app: AppDriver, pin: string): Promise<void> {
  await app.enterPin(pin);
  await app.tap('Continue');
  await app.enterPin(pin);
  await app.tap('Continue');
  await app.fillField('Your answer', 'Mrs Patel');
}
