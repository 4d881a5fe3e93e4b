import * as v from '@badrap/valita';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { KioskNative } from '../../shared/platform';

const SALT_BYTE_COUNT = 16;

export const secretHashSchema = v.object({
  salt: v.string().assert(salt => /^[0-9a-f]{32}$/.test(salt)),
  hash: v.string().assert(hash => /^[0-9a-f]{64}$/.test(hash)),
});

export type SecretHash = v.Infer<typeof secretHashSchema>;

/** SHA-256 of salt plus secret. A salt is hex and a secret is digits, so each character is a byte. */
export function hashSecret(salt: string, secret: string): SecretHash {
  const bytes = Uint8Array.from([...(salt + secret)].map(character => character.charCodeAt(0)));
  return { salt, hash: bytesToHex(sha256(bytes)) };
}

export async function createSecretHash(
  kioskNative: KioskNative,
  secret: string,
): Promise<SecretHash> {
  const saltBytes = await kioskNative.getRandomBytes(SALT_BYTE_COUNT);
  return hashSecret(bytesToHex(Uint8Array.from(saltBytes)), secret);
}

export function matchesSecret({ salt, hash }: SecretHash, secret: string): boolean {
  return /^[0-9]+$/.test(secret) && hashSecret(salt, secret).hash === hash;
}
