import { createHash } from 'node:crypto';

import { createTestServices } from '@test/test-services';

import { hashCredentials } from './hash-credentials';

const CREDENTIALS = { pin: '2468', recovery: { question: 'Which number?', answer: '2468' } };

const { crypto } = createTestServices();

it('hashes the salt plus the PIN with SHA-256', async () => {
  const { pinHash, pinSalt } = await hashCredentials(crypto, CREDENTIALS);

  expect(pinHash).toBe(createHash('sha256').update(`${pinSalt}2468`).digest('hex'));
});

it('gives the recovery answer its own salt', async () => {
  const columns = await hashCredentials(crypto, CREDENTIALS);

  expect(columns.recoverySalt).not.toBe(columns.pinSalt);
  expect(columns.recoveryHash).not.toBe(columns.pinHash);
});
