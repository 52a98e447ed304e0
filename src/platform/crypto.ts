import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { CryptoService } from '@/core/services/crypto';

export const crypto: CryptoService = {
  createUuid: randomUUID,
  // A version 4 UUID holds 122 bits from the system's secure random generator.
  createSalt: randomUUID,
  hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
