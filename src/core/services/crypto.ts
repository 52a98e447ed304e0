export interface CryptoService {
  createUuid(): string;
  /** Returns a cryptographically random salt. */
  createSalt(): string;
  /** Returns the SHA-256 digest of `text` in lowercase hexadecimal. */
  hashSha256(text: string): Promise<string>;
}
