import { createHash, randomBytes, randomInt } from 'node:crypto';

const TOKEN_BYTES = 32;

export function randomToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function randomCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** For secrets too long to guess. A short code takes the sealer's keyed hash instead. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}
