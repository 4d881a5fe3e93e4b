import { getLockoutDurationMs, getRemainingLockoutMs } from '../lockout';

const HOUR_MS = 3_600_000;
const LOCKOUT = { failedAttempts: 5, lockoutStart: { elapsedMs: HOUR_MS, bootCount: 3 } };

it.each([
  [4, 0],
  [5, 30],
  [6, 60],
  [9, 480],
  [10, 600],
  [5000, 600],
])('delays the next attempt after %i failures by %i s', (failedAttempts, expectedSeconds) => {
  expect(getLockoutDurationMs(failedAttempts)).toBe(expectedSeconds * 1000);
});

it.each([
  [0, 30_000],
  [29_999, 1],
  [30_000, 0],
  [HOUR_MS, 0],
])('%i ms into a 30 s lockout leaves %i ms', (servedMs, expectedMs) => {
  const now = { elapsedMs: HOUR_MS + servedMs, bootCount: 3 };

  expect(getRemainingLockoutMs(LOCKOUT, now)).toBe(expectedMs);
});

it('counts the delay from the boot after a reboot', () => {
  expect(getRemainingLockoutMs(LOCKOUT, { elapsedMs: 20_000, bootCount: 4 })).toBe(10_000);
});

it('recognizes a reboot on a device that does not count boots', () => {
  expect(getRemainingLockoutMs(LOCKOUT, { elapsedMs: 20_000, bootCount: 3 })).toBe(10_000);
});
