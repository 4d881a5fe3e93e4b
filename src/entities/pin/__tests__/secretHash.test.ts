import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { createFakeDevice } from '../../../../dev/device';
import { TEST_PRIVATE_PIN } from '../../../../dev/testPins';
import { createSecretHash, hashSecret, matchesSecret } from '../secretHash';

const { kioskNative } = createFakeDevice().dependencies;

it("equals Node's SHA-256 of the salt followed by the secret", () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[0-9a-f]{32}$/),
      fc.stringMatching(/^[0-9]{4,16}$/),
      (salt, secret) => {
        const expectedHash = createHash('sha256').update(`${salt}${secret}`).digest('hex');
        expect(hashSecret(salt, secret).hash).toBe(expectedHash);
      },
    ),
    { seed: 1 },
  );
});

it('gives the same PIN a different hash each time', async () => {
  const first = await createSecretHash(kioskNative, TEST_PRIVATE_PIN);
  const second = await createSecretHash(kioskNative, TEST_PRIVATE_PIN);

  expect(second.hash).not.toBe(first.hash);
});

it("does not match characters whose low bytes equal the PIN's digits", async () => {
  const record = await createSecretHash(kioskNative, TEST_PRIVATE_PIN);
  const input = TEST_PRIVATE_PIN.replace(/\d/g, digit =>
    String.fromCharCode(digit.charCodeAt(0) + 256),
  );

  expect(matchesSecret(record, input)).toBe(false);
});
