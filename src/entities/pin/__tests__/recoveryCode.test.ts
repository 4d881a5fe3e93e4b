import { createFakeDevice } from '../../../../dev/device';
import { TEST_RECOVERY_CODE } from '../../../../dev/testPins';
import type { KioskNative } from '../../../shared/platform';
import { generateRecoveryCode, parseRecoveryCode, splitRecoveryCode } from '../recoveryCode';

/** The random source returns `bytes` in order. */
function createKioskNative(bytes: number[]): KioskNative {
  return {
    ...createFakeDevice().dependencies.kioskNative,
    getRandomBytes: async byteCount => bytes.splice(0, byteCount),
  };
}

describe('generateRecoveryCode', () => {
  it('keeps leading zeros', async () => {
    const code = await generateRecoveryCode(createKioskNative(Array(16).fill(0)));

    expect(code).toBe('0'.repeat(16));
  });

  it('skips the bytes that would favor low digits and draws more', async () => {
    const bytes = [250, 251, 252, 253, 254, 255, ...Array(26).fill(249)];

    expect(await generateRecoveryCode(createKioskNative(bytes))).toBe('9'.repeat(16));
  });
});

describe('parseRecoveryCode', () => {
  it.each(['', ' ', '-', ' - ', '\u00A0', '\n'])('accepts the groups joined by %j', separator => {
    const input = ` ${splitRecoveryCode(TEST_RECOVERY_CODE).join(separator)} `;

    expect(parseRecoveryCode(input)).toBe(TEST_RECOVERY_CODE);
  });

  it.each([
    ['no digits', ' - '],
    ['15 digits', TEST_RECOVERY_CODE.slice(1)],
    ['17 digits', `${TEST_RECOVERY_CODE}0`],
    ['the letter O for a zero', TEST_RECOVERY_CODE.replace('0', 'O')],
  ])('rejects %s', (_name, input) => {
    expect(parseRecoveryCode(input)).toBeNull();
  });
});
