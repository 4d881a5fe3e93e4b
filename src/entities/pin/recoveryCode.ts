import type { KioskNative } from '../../shared/platform';

export const RECOVERY_CODE_LENGTH = 16;

/** The largest multiple of 10 that a byte can reach. Using larger bytes would favor low digits. */
const UNBIASED_BYTE_LIMIT = 250;

export async function generateRecoveryCode(kioskNative: KioskNative): Promise<string> {
  let digits = '';
  while (digits.length < RECOVERY_CODE_LENGTH) {
    const bytes = await kioskNative.getRandomBytes(RECOVERY_CODE_LENGTH);
    digits += bytes
      .filter(byte => byte < UNBIASED_BYTE_LIMIT)
      .map(byte => byte % 10)
      .join('');
  }
  return digits.slice(0, RECOVERY_CODE_LENGTH);
}

export function splitRecoveryCode(code: string): string[] {
  return code.match(/\d{4}/g) ?? [];
}

/** Accepts spaces and hyphens between digits. Returns null if the input cannot be a code. */
export function parseRecoveryCode(input: string): string | null {
  const code = input.replace(/[\s-]/g, '');
  return /^[0-9]+$/.test(code) && code.length === RECOVERY_CODE_LENGTH ? code : null;
}
