import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

import type { z } from 'zod';

/**
 * Encryption at rest. A sealed value is: key id (4 bytes), nonce (12), tag (16), AES-256-GCM
 * ciphertext.
 */
export interface Sealer {
  sealBytes(plain: Uint8Array): Buffer;
  /** Throws if the value was altered or its key is unknown. */
  openBytes(sealed: Buffer): Buffer;
  /** Seals the fields of `value` that the schema names, as one value. */
  seal<Value>(schema: z.ZodType<Value>, value: NoInfer<Value>): Buffer;
  open<Value>(schema: z.ZodType<Value>, sealed: Buffer): Value;
  hasKey(keyId: Buffer): boolean;
  /** A keyed hash, for a value so short or so guessable that a plain hash would give it away. */
  hash(value: string | Uint8Array): Buffer;
  /** The value's hash under every key, to find one stored before a key was added. */
  possibleHashes(value: string | Uint8Array): Buffer[];
}

const CIPHER = 'aes-256-gcm';
export const KEY_ID_END = 4;
const NONCE_END = KEY_ID_END + 12;
const TAG_END = NONCE_END + 16;

function hmac(key: Buffer, value: string | Uint8Array): Buffer {
  return createHmac('sha256', key).update(value).digest();
}

function idOf(key: Buffer): Buffer {
  return hmac(key, 'key id').subarray(0, KEY_ID_END);
}

function hashUnder(key: Buffer, value: string | Uint8Array): Buffer {
  return hmac(hmac(key, 'hashing key'), value);
}

/** The first key seals. All of them open. */
export function createSealer(keys: readonly [Buffer, ...Buffer[]]): Sealer {
  const [currentKey] = keys;
  const currentId = idOf(currentKey);
  const keysById = new Map(keys.map((key) => [idOf(key).readUInt32BE(), key]));

  function sealBytes(plain: Uint8Array): Buffer {
    const nonce = randomBytes(NONCE_END - KEY_ID_END);
    const cipher = createCipheriv(CIPHER, currentKey, nonce);
    const body = [cipher.update(plain), cipher.final()];
    return Buffer.concat([currentId, nonce, cipher.getAuthTag(), ...body]);
  }

  function openBytes(sealed: Buffer): Buffer {
    const key = keysById.get(sealed.readUInt32BE());
    if (!key) throw new Error('A value was sealed with a key that SEALING_KEYS lacks');
    const decipher = createDecipheriv(CIPHER, key, sealed.subarray(KEY_ID_END, NONCE_END), {
      authTagLength: TAG_END - NONCE_END,
    });
    decipher.setAuthTag(sealed.subarray(NONCE_END, TAG_END));
    const plain = decipher.update(sealed.subarray(TAG_END));
    // In this mode the last step adds no bytes. It checks the tag.
    decipher.final();
    return plain;
  }

  return {
    sealBytes,
    openBytes,
    seal: (schema, value) => sealBytes(Buffer.from(JSON.stringify(schema.parse(value)))),
    open: (schema, sealed) => schema.parse(JSON.parse(openBytes(sealed).toString())),
    hasKey: (keyId) => keysById.has(keyId.readUInt32BE()),
    hash: (value) => hashUnder(currentKey, value),
    possibleHashes: (value) => keys.map((key) => hashUnder(key, value)),
  };
}
