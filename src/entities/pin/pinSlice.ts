import * as v from '@badrap/valita';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { nonNegativeIntegerSchema } from '../../shared/lib';
import type { MonotonicTime } from '../../shared/platform';
import { getLockoutDurationMs } from './lockout';
import { secretHashSchema, type SecretHash } from './secretHash';

export const pinStateSchema = v.object({
  /** While true the PIN is the default and the keychain is not consulted. */
  isDefaultPin: v.boolean(),
  failedAttempts: nonNegativeIntegerSchema,
  /** Epoch ms, informational. `lockoutStart` decides when the lockout ends. */
  lockoutUntil: v.number().nullable(),
  lockoutStart: v.object({ elapsedMs: v.number(), bootCount: v.number() }).nullable(),
  recoveryCode: secretHashSchema.nullable(),
});

export type PinState = v.Infer<typeof pinStateSchema>;

const initialState: PinState = {
  isDefaultPin: true,
  failedAttempts: 0,
  lockoutUntil: null,
  lockoutStart: null,
  recoveryCode: null,
};

export const pinSlice = createSlice({
  name: 'pin',
  initialState,
  reducers: {
    recordFailedAttempt(pin, action: PayloadAction<{ epochMs: number; now: MonotonicTime }>) {
      pin.failedAttempts += 1;
      const durationMs = getLockoutDurationMs(pin.failedAttempts);
      if (durationMs > 0) {
        pin.lockoutUntil = action.payload.epochMs + durationMs;
        pin.lockoutStart = action.payload.now;
      }
    },
    endLockout(pin) {
      pin.lockoutUntil = null;
      pin.lockoutStart = null;
    },
    resetFailedAttempts(pin) {
      pin.failedAttempts = 0;
    },
    setIsDefaultPin(pin, action: PayloadAction<boolean>) {
      pin.isDefaultPin = action.payload;
    },
    setRecoveryCode(pin, action: PayloadAction<SecretHash | null>) {
      pin.recoveryCode = action.payload;
    },
  },
});

export const {
  recordFailedAttempt,
  endLockout,
  resetFailedAttempts,
  setIsDefaultPin,
  setRecoveryCode,
} = pinSlice.actions;

export function selectIsDefaultPin(state: RootState): boolean {
  return state.pin.isDefaultPin;
}

export function selectHasRecoveryCode(state: RootState): boolean {
  return state.pin.recoveryCode !== null;
}
