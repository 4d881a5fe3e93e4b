import type { Type } from '@badrap/valita';

/**
 * Drops unknown fields, and returns null for invalid text. The cause is not reported, because it
 * can quote a hash or a salt.
 */
export function parseStoredJson<Value>(schema: Type<Value>, text: string): Value | null {
  try {
    return schema.parse(JSON.parse(text), { mode: 'strip' });
  } catch {
    return null;
  }
}
